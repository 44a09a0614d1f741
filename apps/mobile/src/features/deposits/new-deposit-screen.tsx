import { isUnknownOutcome } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { api } from '~/api/client';
import { useOnline } from '~/api/hooks';
import { newRequestId } from '~/api/request-id';
import { depositReturn, openGateway } from '~/device/platform';
import { useCardChoice } from '~/features/cards/card-choice';
import { HaltNotice } from '~/features/prices/halt-notice';
import { AmountField, Button, Failure, Hint, Screen, useAmount } from '~/ui';

export function NewDepositScreen(): ReactNode {
  const { t } = useLingui();
  const [amount, online] = [useAmount('money'), useOnline()];
  const { card, control } = useCardChoice(t`Pay with`);
  const unanswered = useRef<string>(undefined);
  const pay = useMutation({
    async mutationFn() {
      unanswered.current ??= newRequestId();
      const { id, redirectUrl } = await api.post('/deposits', {
        requestId: unanswered.current,
        body: { amountRial: String(amount.value), cardId: card?.id ?? '', returnTo: depositReturn },
      });
      await openGateway(redirectUrl);
      router.dismissTo(`/deposits/${id}`);
    },
    onSettled(_result, error) {
      if (!error || !isUnknownOutcome(error)) unanswered.current = undefined;
    },
  });
  const typed = {
    ...amount,
    type: (text: string) => {
      unanswered.current = undefined;
      amount.type(text);
    },
  };
  return (
    <Screen
      title={t`Deposit`}
      footer={
        <Button
          label={t`Go to the bank's page`}
          disabled={!online || !amount.value || !card}
          busy={pay.isPending}
          onPress={pay.mutate}
          testID="submit"
        />
      }
    >
      <HaltNotice scope="deposits" />
      <AmountField amount={typed} label={t({ message: 'Amount', context: 'money' })} autoFocus testID="amount" />
      <Failure error={pay.error} />
      {control}
      {card ? <Hint>{t`Pay with this same card. A payment from another card is not credited.`}</Hint> : null}
    </Screen>
  );
}
