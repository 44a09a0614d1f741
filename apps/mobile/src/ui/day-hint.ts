import { spellJalali, tehranDay } from '@goldsilver/domain/calendar';
import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from './use-format';

/** Says a typed date back in words, so that a slip shows. Eight digits are enough, which any number pad can type. */
export function useDayHint(example: string = tehranDay(new Date())): (text: string) => string {
  const { t } = useLingui();
  const { day, digits } = useFormat();
  const [gregorian = '', jalali = ''] = [example, spellJalali(example)].map((spelt) =>
    digits(spelt.replace(/\D/g, '')),
  );
  return (text) => {
    const parsed = parseDate(text);
    return parsed.ok ? day(parsed.value) : t`Year, month and day, such as ${gregorian} or ${jalali}`;
  };
}
