/** A browser sends the caret to the end of a rewritten field. This puts it back after the same digit. */
export function keepCaret({ target }: { target: unknown }): void {
  const input = target as HTMLInputElement;
  const digitsBefore = (place: number): number => input.value.slice(0, place).replace(/[,٬ ]/g, '').length;
  const digits = digitsBefore(input.selectionEnd ?? input.value.length);
  queueMicrotask(() => {
    let caret = digits;
    while (caret < input.value.length && digitsBefore(caret) < digits) caret++;
    input.setSelectionRange(caret, caret);
  });
}
