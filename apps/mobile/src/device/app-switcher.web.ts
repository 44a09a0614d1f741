/** A page has no say in the picture that the system takes of it. */
export async function hideInAppSwitcher(): Promise<void> {}
