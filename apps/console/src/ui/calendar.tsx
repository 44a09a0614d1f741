import '@daypicker/react/style.css';
import { DayPicker as JalaliPicker } from '@daypicker/persian';
import { DayPicker } from '@daypicker/react';
import type { ReactNode } from 'react';
import { useFormat } from './use-format';

export default function Calendar({ onPick }: { onPick(day: string): void }): ReactNode {
  const Picker = useFormat().language === 'fa' ? JalaliPicker : DayPicker;
  // The picker gives the browser's local midnight.
  return (
    <Picker
      onDayClick={(date) =>
        onPick(new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10))
      }
    />
  );
}
