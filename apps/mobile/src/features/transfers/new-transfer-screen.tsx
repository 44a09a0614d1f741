import { toGrams } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { useGet, useOnline } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/hold-notice';
import { useMetalAmount } from '~/features/portfolio/metal-amount';
import { HaltNotice } from '~/features/prices/halt-notice';
import { Button, Empty, Field, Screen, useFormat } from '~/ui';

export function NewTransferScreen(): ReactNode {
  const { t } = useLingui();
  const [format, online, { metal, milligrams, control }] = [useFormat(), useOnline(), useMetalAmount()];
  const [recipientCode, setRecipientCode] = useState('');
  const enabled = useGet('/transfers/rules').data?.enabled ?? true;

  function review(): void {
    if (!milligrams) return;
    const [grams, name, code] = [format.grams(milligrams), format.metal(metal), format.code(recipientCode.trim())];
    confirm({
      title: t`Transfer`,
      sentence: t`${grams} of ${name} goes to ${code}, and cannot be called back.`,
      receiptPath: '/transfers',
      send: (proof) => api.post('/transfers', { ...proof, body: { metal, grams: toGrams(milligrams), recipientCode } }),
      onDone: () => setRecipientCode(''),
    });
  }

  if (!enabled)
    return (
      <Screen title={t`Transfer`}>
        <Empty
          icon="send"
          title={t`Transfers are not offered at present`}
          text={t`You can still sell your metal or take delivery of it.`}
        />
      </Screen>
    );
  return (
    <Screen
      title={t`Transfer`}
      footer={
        <Button
          label={t`Continue`}
          disabled={!online || !milligrams || !recipientCode.trim()}
          onPress={review}
          testID="review"
        />
      }
    >
      <HaltNotice scope="transfers" />
      <HoldNotice />
      {control}
      <Field
        numeric
        inputMode="text"
        autoCapitalize="none"
        maxLength={64}
        label={t`Recipient's code`}
        hint={t`Their code at the asset-transfer service`}
        value={recipientCode}
        onChangeText={setRecipientCode}
        testID="recipient"
      />
    </Screen>
  );
}
