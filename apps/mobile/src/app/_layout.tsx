export { ErrorBoundary } from '~/shell/fault-screens';
export { RootLayout as default } from '~/shell/root-layout';

/** A screen opened by a link has the tabs under it, so that Back leads Home. */
export const unstable_settings = { anchor: '(tabs)' };
