import '@daypicker/react/style.css';
import { DayPicker as JalaliPicker } from '@daypicker/persian';
import { DayPicker } from '@daypicker/react';
import type { ReactNode } from 'react';
import { useFormat } from './use-format';

export default function Calendar({ day, onPick }: { day?: string; onPick(day: string): void }): ReactNode {
  const Picker = useFormat().language === 'fa' ? JalaliPicker : DayPicker;
  // The picker's days are the browser's local midnights.
  const selected = day ? new Date(`${day}T00:00`) : undefined;
  return (
    <Picker
      mode="single"
      required
      selected={selected}
      defaultMonth={selected}
      onSelect={(date: Date) =>
        onPick(new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10))
      }
    />
  );
}
