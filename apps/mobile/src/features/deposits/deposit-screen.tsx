import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useGet } from '~/api/hooks';
import { Button, Loaded, Receipt, Screen, useFormat, useId } from '~/ui';

export function DepositScreen(): ReactNode {
  const { t } = useLingui();
  const { money } = useFormat();
  const query = useGet('/deposits/{id}', { path: { id: useId() }, refetchInterval: 3_000 });
  const settled = query.data?.status === 'settled';
  const outcomes = {
    settled: { tone: 'good', title: t`The money is in your wallet` },
    pending: {
      tone: 'waiting',
      title: t`Waiting for the bank`,
      note: t`If you paid, it will arrive by itself. There is no need to pay again.`,
    },
    failed: {
      tone: 'bad',
      title: t`The payment was not completed`,
      note: t`Your wallet is unchanged. If your card was charged, the bank returns it.`,
    },
  } as const;
  const mismatch = { note: t`The amount or the card was not the one expected, so our staff are looking at it.` };
  return (
    <Screen
      title={t`Deposit`}
      footer={
        <Button
          label={settled ? t`Buy gold or silver` : t`Wallet`}
          to={settled ? '/trade' : '/wallet'}
          testID="after-deposit"
        />
      }
    >
      <Loaded query={query}>
        {(deposit) => (
          <Receipt
            {...deposit}
            {...outcomes[deposit.status]}
            {...(deposit.inReview && mismatch)}
            headline={[t({ message: 'Amount', context: 'money' }), money(deposit.amountRial), 'deposit-amount']}
            facts={[]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
