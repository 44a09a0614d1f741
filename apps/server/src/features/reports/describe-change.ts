import {
  formatDateTime,
  formatDay,
  formatDecimal,
  formatGrams,
  formatRial,
  type Language,
  type Text,
} from '@goldsilver/domain/format';
import { fromGrams } from '@goldsilver/domain/money';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { type FieldKind, fields, unshown } from './audit-fields.ts';
import { words } from './audit-words.ts';

const MOST_ITEMS = 100;
/** The actions whose `id` is that of something with a tracking number. */
const TRACKED = /^(store\.move|delivery|deposits|facility|transfers)\b/;
const ORDER = [...fields.keys()];

const spellers: Record<FieldKind, (stored: string, language: Language) => string> = {
  text: (stored) => stored,
  word: (stored, language) => words.get(stored)?.[language] ?? stored,
  rial: (stored, language) => formatRial(BigInt(stored), language),
  // Grams are stored with their three decimals, and milligrams bare.
  grams: (stored, language) => formatGrams(stored.includes('.') ? fromGrams(stored) : BigInt(stored), language),
  count: (stored, language) => formatDecimal(stored, language),
  day: formatDay,
  instant: (stored, language) => formatDateTime(new Date(stored), language),
  tracking: trackingNumber,
};

/** What an audit row stored as its before or after, with one fact to a line. */
export function describeChange(action: string, stored: unknown, language: Language): string {
  const comma = language === 'fa' ? '، ' : ', ';

  function factsOf(record: Record<string, unknown>): string[] {
    // A proposal's summary says its kind, and is the same sentence in both languages.
    const facts = record.summary ? { ...record, kind: null, summary: (record.summary as Text)[language] } : record;
    return Object.entries(facts)
      .filter(([key, value]) => value !== null && !unshown.has(key) && (key !== 'id' || TRACKED.test(action)))
      .sort(([a], [b]) => ORDER.indexOf(a) - ORDER.indexOf(b))
      .map(([key, value]) => {
        const field = fields.get(key);
        return `${field?.label[language] ?? key}: ${partsOf(value, field?.kind ?? 'text').join(comma)}`;
      });
  }

  function partsOf(value: unknown, kind: FieldKind): string[] {
    if (value === null) return [];
    if (typeof value !== 'object') return [spellers[kind](String(value), language)];
    if (!Array.isArray(value)) return factsOf(value as Record<string, unknown>);
    if (value.length === 1) return partsOf(value[0], kind);
    const more = formatDecimal(String(value.length - MOST_ITEMS), language);
    return [
      ...value.slice(0, MOST_ITEMS).map((item) => partsOf(item, kind).join(comma)),
      ...(value.length > MOST_ITEMS ? [{ en: `and ${more} more`, fa: `و ${more} مورد دیگر` }[language]] : []),
    ];
  }

  return partsOf(stored, action === 'calendar.add' ? 'day' : 'text').join('\n');
}
