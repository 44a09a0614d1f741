import {
  formatDecimal,
  formatDigits,
  formatGrams,
  formatNumber,
  formatRial,
  gramsFigure,
  type Language,
  type Text,
} from '@goldsilver/domain/format';
import type { Setting } from '../../platform/settings.ts';

const PPM_IN_A_PERCENT = 10_000;

const choiceNames: Record<string, Text> = {
  true: { en: 'On', fa: 'فعال' },
  false: { en: 'Off', fa: 'غیرفعال' },
  console: { en: 'Typed in the console', fa: 'ثبت دستی' },
  push: { en: 'Sent by our own system', fa: 'سامانهٔ داخلی' },
  brsapi: { en: 'BrsApi', fa: 'BrsApi' },
  navasan: { en: 'Navasan', fa: 'نوسان' },
};

function spell({ kind, key }: Setting, value: unknown, language: Language): string {
  switch (kind) {
    case 'rial':
      return formatRial(value as bigint, language);
    case 'grams':
      // A count of units is read to three decimals, like grams.
      return (key.endsWith('Units') ? gramsFigure : formatGrams)(value as bigint, language);
    case 'percent':
      return formatDecimal(String(Number(value) / PPM_IN_A_PERCENT), language) + (language === 'fa' ? ' درصد' : '%');
    case 'integer':
      return formatNumber(value as number, language);
    case 'text':
      if (Array.isArray(value)) return formatDigits(value.join(language === 'fa' ? '، ' : ', '), language);
      return String(value) || { en: 'Not set', fa: 'تعیین‌نشده' }[language];
    default:
      return choiceNames[String(value)]?.[language] ?? formatDigits(String(value), language);
  }
}

/** A value as the server understands it, with its unit, however it was typed. An old one may no longer be allowed. */
export function spellSetting(setting: Setting, typed: unknown): Text {
  const read = setting.schema.safeParse(typed);
  const inLanguage = (language: Language): string =>
    read.success ? spell(setting, read.data, language) : String(typed);
  return { en: inLanguage('en'), fa: inLanguage('fa') };
}
