import { formatDecimal, formatDigits, type Language } from '@goldsilver/domain/format';
import { toLatinDigits } from '@goldsilver/domain/typing';

export function ungrouped(text: string): string {
  return text.replace(/[,٬]/g, '');
}

function insertion(before: string, after: string): string {
  const most = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < most && before[head] === after[head]) head++;
  while (head + tail < most && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  return after.slice(head, after.length - tail);
}

/**
 * Sets an amount in thousands again after digits are added or removed. A paste with marks of its own is left for the
 * domain to read or refuse: dropping the comma of "1500,00" would make it a hundred times more.
 */
export function groupTyped(shown: string, edited: string, language: Language): string {
  const latin = toLatinDigits(edited);
  if (/\D/.test(insertion(toLatinDigits(shown), latin))) return edited;
  return formatDigits(
    ungrouped(latin).replace(/^[1-9]\d*/, (whole) => formatDecimal(whole, language)),
    language,
  );
}
