import type { Text } from '@goldsilver/domain/format';
import { MAX_PRICE, metals } from '@goldsilver/domain/money';
import { type Parsed, parseDate, parseGrams, parseRial, toLatinDigits } from '@goldsilver/domain/typing';
import { z } from 'zod';

const MAX_TYPED_LENGTH = 200;
const PERCENT_PLACES = 4;

/** Options for a zod `refine` whose failure is told in the caller's language. */
export function saying(text: Text, field?: string): z.core.$ZodCustomParams {
  return { error: text.en, params: { text }, ...(field && { path: [field] }) };
}

/** A field that people type, read by the same domain parser that the app uses. */
export function typed<Value>(parse: (text: string) => Parsed<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .max(MAX_TYPED_LENGTH)
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      context.addIssue({ code: 'custom', message: parsed.text.en, params: { text: parsed.text } });
      return z.NEVER;
    });
}

/** `HH:mm` in Tehran. */
const time = z
  .string()
  .transform((text) => toLatinDigits(text).trim().padStart(5, '0'))
  .refine(
    (text) => /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(text),
    saying({ en: 'Enter a time such as 08:00.', fa: 'ساعت را مانند ۰۸:۰۰ وارد کنید.' }),
  );

const aboveZero = saying({ en: 'Enter an amount above zero.', fa: 'مقداری بیشتر از صفر وارد کنید.' });

/** Fields of requests and settings. Amounts come out as bigint: grams as milligrams, and a percentage as parts per million. */
export const field = {
  id: z.guid().toLowerCase(),
  metal: z.enum(metals),
  rial: typed(parseRial).refine((rial) => rial > 0n, aboveZero),
  rialOrZero: typed(parseRial),
  grams: typed(parseGrams).refine((milligrams) => milligrams > 0n, aboveZero),
  gramsOrZero: typed(parseGrams),
  price: z.int().positive().max(Number(MAX_PRICE)).transform(BigInt),
  percent: z
    .string()
    .transform((text) => toLatinDigits(text).trim().replace(/[٫/]/, '.'))
    .refine(
      (text) => /^(100|\d{1,2}(\.\d{1,4})?)$/.test(text),
      saying({ en: 'Enter a percentage from 0 to 100.', fa: 'درصدی بین ۰ تا ۱۰۰ وارد کنید.' }),
    )
    .transform((text) => BigInt(Math.round(Number(text) * 10 ** PERCENT_PLACES))),
  day: typed(parseDate),
  time,
  /** Several times in one text, put in order. */
  times: z
    .string()
    .max(1_000)
    .transform((text) => text.split(/[\s,،]+/).filter(Boolean))
    .pipe(z.array(time).min(1))
    .transform((times) => times.sort()),
  instant: z.iso.datetime({ offset: true }).transform((text) => new Date(text)),
  /** Free text, trimmed and not empty. */
  text: (maxLength: number): z.ZodString =>
    z
      .string()
      .trim()
      .min(1)
      .max(maxLength)
      .refine(
        (text) => text.isWellFormed() && !/[^\P{Cc}\t\n\r]/u.test(text),
        saying({
          en: 'The text has a character that cannot be shown.',
          fa: 'متن شامل نویسه‌ای است که قابل نمایش نیست.',
        }),
      ),
};

export const idParams = z.object({ id: field.id });

/** Fields of answers, which are plain JSON: a feature's `…View` function spells a row this way. */
export const wire = {
  id: z.string().meta({ format: 'uuid' }),
  metal: field.metal,
  rial: z.string().meta({ description: 'Whole rials', examples: ['955000'] }),
  grams: z.string().meta({ description: 'Grams, to three decimals', examples: ['1.000'] }),
  price: z.int().meta({ description: 'Rials for one gram', examples: [9_000_000] }),
  percent: z.string().meta({ description: 'A percentage', examples: ['10.00'] }),
  instant: z.string().meta({ format: 'date-time' }),
  day: z.string().meta({ format: 'date', description: "A Gregorian date on Tehran's calendar day" }),
  text: z.object({ fa: z.string(), en: z.string() }),
};

/** The answers of a route that has nothing to say but that it worked. */
export const done = { 200: z.object({}) };

export const reasonBody = z.object({ reason: field.text(500) });

/** When each state was reached. */
export const timelineSchema = z.record(z.string(), wire.instant);
export type Timeline = Record<string, string>;

export function reached(timeline: Timeline, state: string, now: Date): Timeline {
  return { ...timeline, [state]: now.toISOString() };
}
