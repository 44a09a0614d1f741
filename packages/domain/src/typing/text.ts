const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Also drops the invisible direction marks that come along with a paste. */
export function toLatinDigits(text: string): string {
  // Persian and Arabic digits each sit at the start of a block of sixteen.
  return text.replace(DIRECTION_MARKS, '').replace(/[۰-۹٠-٩]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** A code or number as Latin characters, without the spaces and dashes that people group it by. */
export function compact(text: string): string {
  return toLatinDigits(text).replace(/[\s\u200c\u2010-\u2015\u2212()_.-]/g, '');
}

/** The same however a serial number's or product code's digits, letter case and spaces are typed. */
export function codeKey(code: string): string {
  return toLatinDigits(code).replace(/\s/g, '').toUpperCase();
}

/** The same however a payment's reference is typed, dashes and dots included. */
export function referenceKey(reference: string): string {
  return codeKey(compact(reference));
}

/** Persian letters for Arabic ones, and single spaces. Half-spaces stay. */
export function normaliseName(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(/[يى]/g, 'ی')
    .replace(/ك/g, 'ک')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The same for every way of typing the same words. */
export function searchKey(text: string): string {
  return toLatinDigits(normaliseName(text))
    .toLowerCase()
    .replace(/آ/g, 'ا')
    .replace(/[\s\u200c\u0640\u064b-\u0654_-]/g, '');
}
