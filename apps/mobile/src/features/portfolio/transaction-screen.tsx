import { formatPercent } from '@goldsilver/domain/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Button, type Fact, Loaded, Receipt, Screen, useFormat, useId } from '~/ui';
import { type Transaction, useTypeNames } from './transaction-row';

const receipts: Partial<Record<Transaction['type'], string>> = {
  buy: '/orders',
  sell: '/orders',
  deposit: '/deposits',
  withdraw: '/withdrawals',
  transferOut: '/transfers',
  facility: '/facilities',
  instalment: '/facilities',
  storePurchase: '/store-orders',
  delivery: '/deliveries',
};

export function TransactionScreen(): ReactNode {
  const { t } = useLingui();
  const [format, names] = [useFormat(), useTypeNames()];
  const query = useGet('/transactions/{id}', { path: { id: useId() } });
  const source = query.data?.sourceId && receipts[query.data.type];
  const weightOf = ({ grams, metal }: Transaction): Fact => [t`Weight`, grams && metal && format.weight(grams, metal)];
  return (
    <Screen
      title={t`Receipt`}
      footer={
        source && (
          <Button kind="plain" label={t`More details`} to={`${source}/${query.data?.sourceId}`} testID="details" />
        )
      }
    >
      <Loaded query={query}>
        {(row) => (
          <Receipt
            {...row}
            title={names[row.type]}
            note={{ pending: t`Pending`, settled: t`Completed`, failed: t`Not completed` }[row.status]}
            tone={({ pending: 'waiting', settled: 'good', failed: 'plain' } as const)[row.status]}
            headline={
              row.amountRial
                ? [t({ message: 'Amount', context: 'money' }), format.money(row.amountRial)]
                : weightOf(row)
            }
            facts={[
              ...(row.amountRial ? [weightOf(row)] : []),
              [t`Price of a gram`, row.price !== null && format.money(row.price)],
              [t`Commission`, row.commissionRial && format.money(row.commissionRial)],
              [t`Price change since`, row.changePercent && formatPercent(row.changePercent, format.language)],
            ]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
