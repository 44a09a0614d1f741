import { toGrams } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { useGet, useOnline } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/gate';
import { useMetalAmount } from '~/features/portfolio/metal-amount';
import { HaltNotice } from '~/features/prices/halt-notice';
import { Button, Empty, Field, Loaded, Receipt, Screen, useFormat, useId } from '~/ui';

export function TransferScreen(): ReactNode {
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

export function TransferResultScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const outcomes = {
    pending: {
      tone: 'waiting',
      title: t`On its way`,
      note: t`The metal is set aside until the transfer service answers.`,
    },
    done: { tone: 'good', title: t`Transferred`, note: null },
    failed: { tone: 'bad', title: t`Not transferred`, note: t`The metal is still yours, and free to use.` },
  } as const;
  return (
    <Screen title={t`Transfer`}>
      <Loaded query={useGet('/transfers/{id}', { path: { id: useId() }, refetchInterval: 2_000 })}>
        {(row) => (
          <Receipt
            {...row}
            {...outcomes[row.state]}
            facts={[
              [t`Weight`, `${format.grams(row.grams)} ${format.metal(row.metal)}`],
              [t`Recipient's code`, row.recipientCode && format.code(row.recipientCode)],
              [t`Reason`, row.note],
            ]}
          />
        )}
      </Loaded>
    </Screen>
  );
}
