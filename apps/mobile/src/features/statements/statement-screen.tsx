import { addJalaliMonths, spellJalali, tehranDay } from '@goldsilver/domain/calendar';
import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { api } from '~/api/client';
import { useOnline, useSave } from '~/api/hooks';
import { saveFile } from '~/device/platform';
import { Button, Failure, FormField, Screen, Shares, Text, useDayHint, useFormat } from '~/ui';

export function StatementScreen(): ReactNode {
  const { t } = useLingui();
  const [{ language, digits }, hint, offline, today] = [useFormat(), useDayHint(), !useOnline(), tehranDay(new Date())];
  const spell = (day: string): string => (language === 'fa' ? digits(spellJalali(day)) : day);
  const { control, handleSubmit } = useForm({
    defaultValues: { from: spell(addJalaliMonths(today, -1)), to: spell(today) },
  });
  const save = useSave(async (query: { from: string; to: string; format: string }) =>
    saveFile(`statement.${query.format}`, await api.send('get', '/statement', { query })),
  );
  const download = (format: string): (() => unknown) => handleSubmit((period) => save.mutate({ ...period, format }));
  const footer = (
    <Shares>
      <Button
        label={t`To print`}
        disabled={offline || save.isPending}
        onPress={download('html')}
        testID="statement-page"
      />
      <Button
        kind="plain"
        label={t`Excel`}
        disabled={offline || save.isPending}
        onPress={download('xlsx')}
        testID="statement-xlsx"
      />
    </Shares>
  );
  return (
    <Screen title={t`Statement`} footer={footer}>
      <Text>{t`Every movement in the period, with the opening and closing balances.`}</Text>
      <FormField control={control} name="from" label={t`From`} parse={parseDate} hint={hint} numeric />
      <FormField control={control} name="to" label={t`To`} parse={parseDate} hint={hint} numeric />
      <Failure error={save.error} />
    </Screen>
  );
}
