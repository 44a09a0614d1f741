import { tehranDay } from '@goldsilver/domain/calendar';
import {
  formatDay,
  formatDecimal,
  formatTime,
  type Language,
  type Text,
  withoutTrailingZeros,
} from '@goldsilver/domain/format';
import { useSession } from '~/api/client';

interface Format {
  language: Language;
  /** Rials, grams or a count, grouped. */
  figure(value: string | number | bigint): string;
  day(day: string): string;
  moment(instant: string): string;
  text(words: Text): string;
}

export function useFormat(): Format {
  const language = useSession((session) => session.language);
  return {
    language,
    figure: (value) => formatDecimal(withoutTrailingZeros(String(value)), language),
    day: (day) => formatDay(day, language),
    moment(instant) {
      const at = new Date(instant);
      return `${formatDay(tehranDay(at), language)}${language === 'fa' ? '،' : ','} ${formatTime(at, language)}`;
    },
    text: (words) => words[language],
  };
}
