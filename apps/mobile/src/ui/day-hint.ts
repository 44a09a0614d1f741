import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { useFormat } from './use-format';

/** Says a typed date back in words, so that a slip shows. Eight digits are enough, which any number pad can type. */
export function useDayHint(): (text: string) => string {
  const { t } = useLingui();
  const { day } = useFormat();
  return (text) => {
    const parsed = parseDate(text);
    return parsed.ok ? day(parsed.value) : t`Year, month and day, such as 19810803 or 13600512`;
  };
}
