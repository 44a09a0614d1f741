import { smaller } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline, usePortfolio } from '~/api/hooks';
import { useCardChoice } from '~/features/cards/card-choice';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/hold-notice';
import { freeRial } from '~/features/portfolio/free-balance';
import { HaltNotice } from '~/features/prices/halt-notice';
import { AmountField, Button, Facts, Screen, useAmount, useFormat } from '~/ui';

export function NewWithdrawalScreen(): ReactNode {
  const { t } = useLingui();
  const [format, amount, online, portfolio] = [useFormat(), useAmount('money'), useOnline(), usePortfolio().data];
  const rules = useGet('/withdrawals/rules', { refetchInterval: POLL_MS }).data;
  const { card, control } = useCardChoice(t`To the account of`);
  const free = portfolio ? freeRial(portfolio) : 0n;
  const most = rules ? smaller(free, BigInt(rules.maximumRial)) : free;
  const limit = format.money(most);
  const error = amount.value && amount.value > most ? t`You can withdraw up to ${limit} now.` : undefined;

  function review(): void {
    if (!amount.value || !card || !rules) return;
    const [total, bank, cycle, body] = [
      format.money(amount.value),
      card.bankName,
      format.moment(rules.cycleAt),
      { amountRial: String(amount.value), cardId: card.id },
    ];
    confirm({
      title: t`Withdraw`,
      sentence: t`${total} goes to your ${bank} account with the Paya cycle of ${cycle}.`,
      amountRial: amount.value,
      receiptPath: '/withdrawals',
      send: (proof) => api.post('/withdrawals', { ...proof, body }),
      onDone: () => amount.set(undefined),
    });
  }

  return (
    <Screen
      title={t`Withdraw`}
      footer={
        <Button
          label={t`Continue`}
          disabled={!online || !amount.value || !card || !rules || Boolean(error)}
          onPress={review}
          testID="review"
        />
      }
    >
      <HaltNotice scope="withdrawals" />
      <HoldNotice />
      <AmountField
        amount={amount}
        label={t({ message: 'Amount', context: 'money' })}
        error={error}
        autoFocus
        testID="amount"
      />
      <Button kind="quiet" label={t`Withdraw all`} onPress={() => amount.set(most)} testID="all" />
      <Facts
        facts={[
          [t`Available`, format.money(free)],
          [t`Next Paya cycle`, rules && format.moment(rules.cycleAt), 'next-cycle'],
        ]}
      />
      {control}
    </Screen>
  );
}
