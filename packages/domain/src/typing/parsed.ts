import type { Text } from '../format/index.ts';

/** What a person typed, understood; or the reason that it could not be. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; code: string; text: Text };

export function understood<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function unreadable(code: string, en: string, fa: string): Parsed<never> {
  return { ok: false, code, text: { en, fa } };
}
