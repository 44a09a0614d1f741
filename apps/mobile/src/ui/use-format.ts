import {
  formatDateTime,
  formatDay,
  formatDigits,
  formatGrams,
  formatMoney,
  type Language,
  leftToRight,
  type MoneyUnit,
  metalName,
} from '@goldsilver/domain/format';
import { fromGrams, type Metal } from '@goldsilver/domain/money';
import { usePreferences } from '~/state/preferences';

export interface Format {
  language: Language;
  unit: MoneyUnit;
  money(rial: bigint | string | number, signed?: boolean): string;
  /** Milligrams, or the API's spelling of grams. */
  grams(weight: bigint | string): string;
  /** Grams, and the metal's name. */
  weight(weight: bigint | string, metal: Metal): string;
  digits(text: string | number): string;
  /** A phone, card or tracking number, which reads left to right in both languages. */
  code(text: string): string;
  day(day: string): string;
  moment(instant: string): string;
  metal(metal: Metal): string;
}

/** A long code in groups, which are easier to read aloud and give it places to wrap. */
export function inGroups(code: string, size: number): string {
  return code.replace(new RegExp(`(.{${size}})(?=.)`, 'g'), '$1 ');
}

function formatFor(language: Language, unit: MoneyUnit): Format {
  const grams: Format['grams'] = (weight) =>
    formatGrams(typeof weight === 'string' ? fromGrams(weight) : weight, language);
  return {
    language,
    unit,
    money: (rial, signed) => formatMoney(BigInt(rial), language, unit, signed),
    grams,
    weight: (weight, metal) => `${grams(weight)} ${metalName(metal, language)}`,
    digits: (text) => formatDigits(text, language),
    code: (text) => (language === 'fa' ? leftToRight(/[a-z]/i.test(text) ? text : formatDigits(text, language)) : text),
    day: (day) => formatDay(day, language),
    moment: (instant) => formatDateTime(new Date(instant), language),
    metal: (metal) => metalName(metal, language),
  };
}

const formats: Record<Language, Record<MoneyUnit, Format>> = {
  fa: { rial: formatFor('fa', 'rial'), toman: formatFor('fa', 'toman') },
  en: { rial: formatFor('en', 'rial'), toman: formatFor('en', 'toman') },
};

/** Figures in the customer's language and unit. */
export function useFormat(): Format {
  return usePreferences(({ language, unit }) => formats[language][unit]);
}
