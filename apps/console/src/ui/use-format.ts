import { formatDateTime, formatDay, formatDecimal, type Language, type Text } from '@goldsilver/domain/format';
import { useSession } from '~/api/client';

interface Format {
  language: Language;
  /** Rials, grams or a count, grouped. The console always counts in rials. */
  figure(value: string | number | bigint): string;
  day(day: string): string;
  moment(instant: string): string;
  text(words: Text): string;
}

export function useFormat(): Format {
  const language = useSession((session) => session.language);
  return {
    language,
    figure: (value) => formatDecimal(String(value), language),
    day: (day) => formatDay(day, language),
    moment: (instant) => formatDateTime(new Date(instant), language),
    text: (words) => words[language],
  };
}
