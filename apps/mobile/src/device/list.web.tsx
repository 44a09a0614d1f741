import { lazy } from 'react';

/** The first screen has no long list, so a browser fetches this when it first needs one. */
export const List = lazy(() => import('./browser-list'));
