/** A phone has the whole app already, and its store brings new releases. */
export async function keepOfflineCopy(): Promise<void> {}
