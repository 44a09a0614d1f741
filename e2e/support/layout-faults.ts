/** Runs in the page. Finds each word or figure that is split over two lines, or that reaches outside what holds it. */
export function layoutFaults(): string[] {
  const faults: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    if (!text.parentElement?.checkVisibility({ opacityProperty: true })) continue;
    for (const { 0: word, index } of text.textContent?.matchAll(/[^\s\u2066-\u2069/-]+/g) ?? []) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top));
      const { left, right } = range.getBoundingClientRect();
      if (lines.size > 1) faults.push(`"${word}" is split`);
      for (let box: Element | null = text.parentElement; box && lines.size === 1; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        if (edges.width > 0 && (left < edges.left - 1 || right > edges.right + 1)) faults.push(`"${word}" is cut`);
      }
    }
  }
  for (const input of document.querySelectorAll<HTMLInputElement>('input[dir="ltr"]'))
    if (input.scrollWidth > input.clientWidth + 1) faults.push(`"${input.value}" does not fit its field`);
  return [...new Set(faults)];
}
