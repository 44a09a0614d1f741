import type { Metal } from '../money/index.ts';

export const languages = ['fa', 'en'] as const;
export type Language = (typeof languages)[number];

/** Words in both languages, so that a missing translation does not compile. */
export type Text = Record<Language, string>;

const metalNames: Record<Metal, Text> = { gold: { en: 'gold', fa: 'طلا' }, silver: { en: 'silver', fa: 'نقره' } };

export function metalName(metal: Metal, language: Language): string {
  return metalNames[metal][language];
}

/** Keeps a code, a phone number or a signed figure in its own order inside right-to-left text. */
export function leftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
