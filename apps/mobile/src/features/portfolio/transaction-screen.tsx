import { formatPercent } from '@goldsilver/domain/format';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Button, Loaded, Receipt, Screen, useFormat, useId } from '~/ui';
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
            facts={[
              [t`Amount of money`, row.amountRial && format.money(row.amountRial)],
              [t`Weight`, row.grams && row.metal && `${format.grams(row.grams)} ${format.metal(row.metal)}`],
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
