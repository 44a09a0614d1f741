import { spellJalali } from '@goldsilver/domain/calendar';
import { formatDigits } from '@goldsilver/domain/format';
import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { ActionIcon, Popover, TextInput, type TextInputProps } from '@mantine/core';
import { CalendarDays } from 'lucide-react';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { useFormat } from './use-format';

const Calendar = lazy(() => import('./calendar'));

/** A date typed in either calendar, or picked. `onChange` gives a Gregorian day, or '' while there is none. */
export function DayInput({
  value,
  onChange,
  ...props
}: Omit<TextInputProps, 'value' | 'onChange'> & { value: string | undefined; onChange(day: string): void }): ReactNode {
  const { t } = useLingui();
  const { language } = useFormat();
  const [draft, setDraft] = useState<string>();
  const [picking, setPicking] = useState(false);
  const text = draft ?? (value && language === 'fa' ? formatDigits(spellJalali(value), language) : (value ?? ''));
  const parsed = parseDate(text);

  function type(next: string): void {
    const day = parseDate(next);
    setDraft(next);
    onChange(day.ok ? day.value : '');
  }

  const picker = (
    <Popover opened={picking} onChange={setPicking} withinPortal={false} floatingStrategy="fixed" position="bottom-end">
      <Popover.Target>
        <ActionIcon
          variant="subtle"
          color="gray"
          aria-label={t`Calendar`}
          onClick={() => setPicking(!picking)}
          data-testid="calendar"
        >
          <CalendarDays size={16} />
        </ActionIcon>
      </Popover.Target>
      <Popover.Dropdown c="var(--mantine-color-text)">
        <Suspense>
          <Calendar
            day={value}
            onPick={(day) => {
              setDraft(undefined);
              setPicking(false);
              onChange(day);
            }}
          />
        </Suspense>
      </Popover.Dropdown>
    </Popover>
  );
  return (
    <TextInput
      {...props}
      value={text}
      onChange={({ target }) => type(target.value)}
      onBlur={() => parsed.ok && setDraft(undefined)}
      autoComplete="off"
      error={props.error ?? (text.length >= 8 && !parsed.ok && parsed.text[language])}
      rightSection={picker}
      rightSectionPointerEvents="all"
    />
  );
}
