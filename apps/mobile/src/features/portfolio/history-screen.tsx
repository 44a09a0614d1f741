import { parseDate } from '@goldsilver/domain/typing';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { usePages } from '~/api/hooks';
import { Button, Choices, Empty, FormField, IconButton, PagedList, Screen, Sheet, useDayHint } from '~/ui';
import { type Transaction, TransactionRow, useTypeNames } from './transaction-row';

interface Filters {
  type?: Transaction['type'];
  from?: string;
  to?: string;
}

function drawRow(transaction: Transaction): ReactNode {
  return <TransactionRow transaction={transaction} />;
}

function FilterSheet({ filters, onChange }: { filters: Filters; onChange(filters: Filters): void }): ReactNode {
  const { t } = useLingui();
  const { control, handleSubmit } = useForm<Filters>({ defaultValues: filters });
  const [type, setType] = useState<Transaction['type'] | 'all'>(filters.type ?? 'all');
  const hint = useDayHint();
  return (
    <Sheet title={t`Filter`} onClose={() => onChange(filters)}>
      <Choices
        chips
        label={t`Type`}
        testID="type"
        value={type}
        onChange={setType}
        options={{ all: t`All`, ...useTypeNames() }}
      />
      <FormField control={control} name="from" label={t`From`} parse={parseDate} hint={hint} numeric optional />
      <FormField control={control} name="to" label={t`To`} parse={parseDate} hint={hint} numeric optional />
      <Button
        label={t`Show`}
        onPress={handleSubmit(({ from, to }) => onChange({ from, to, type: type === 'all' ? undefined : type }))}
        testID="apply-filter"
      />
    </Sheet>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useLingui();
  const [filters, setFilters] = useState<Filters>({});
  const [filtering, setFiltering] = useState(false);
  const filtered = Object.values(filters).some(Boolean);
  return (
    <Screen
      title={t`History`}
      scrolls={false}
      tools={
        <IconButton
          icon="filter"
          label={t`Filter`}
          marked={filtered}
          onPress={() => setFiltering(true)}
          testID="filter"
        />
      }
    >
      <PagedList
        pages={usePages('/transactions', { query: filters })}
        header={
          filtered && (
            <Button
              kind="quiet"
              icon="close"
              label={t`Clear the filter`}
              onPress={() => setFilters({})}
              testID="clear-filter"
            />
          )
        }
        empty={
          <Empty
            icon="history"
            title={t`Nothing here yet`}
            text={t`Every deposit, trade and withdrawal is listed here.`}
          />
        }
      >
        {drawRow}
      </PagedList>
      {filtering ? (
        <FilterSheet
          filters={filters}
          onChange={(next) => {
            setFilters(next);
            setFiltering(false);
          }}
        />
      ) : null}
    </Screen>
  );
}
