/** A phone's field places its own caret when its text is rewritten. */
export function keepCaret(_change: { target: unknown }): void {}
