import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline, useSave } from '~/api/hooks';
import { MetalChoice } from '~/features/prices/metal-choice';
import { useQuote } from '~/features/prices/use-quote';
import {
  AmountField,
  Button,
  Facts,
  Failure,
  Hallmark,
  Hint,
  IconButton,
  Loaded,
  Row,
  Screen,
  Section,
  space,
  useAmount,
  useFormat,
} from '~/ui';

export function AlertsScreen(): ReactNode {
  const { t } = useLingui();
  const [format, amount, online] = [useFormat(), useAmount('money'), useOnline()];
  const [metal, setMetal] = useState<Metal>('gold');
  const [alerts, { price }] = [useGet('/alerts', { refetchInterval: POLL_MS }), useQuote(metal)];
  const add = useSave(
    () => api.post('/alerts', { body: { metal, price: Number(amount.value) } }),
    () => amount.set(undefined),
  );
  const remove = useSave((id: string) => api.delete('/alerts/{id}', { path: { id } }));
  return (
    <Screen
      title={t`Price alerts`}
      footer={
        <Button
          label={t`Tell me`}
          disabled={!online || !amount.value}
          busy={add.isPending}
          onPress={add.mutate}
          testID="submit"
        />
      }
    >
      <MetalChoice value={metal} onChange={setMetal} />
      <AmountField
        amount={amount}
        label={t`When a gram sells for`}
        hint={t`We send one SMS when the price gets there.`}
        testID="amount"
      />
      <Failure error={add.error ?? remove.error} />
      {price ? <Facts facts={[[t`Price of a gram now`, format.money(price.sell)]]} /> : null}
      <Loaded query={alerts}>
        {({ items }) =>
          items.length > 0 ? (
            <Section title={t`Waiting`}>
              {items.map((alert) => (
                <Row
                  key={alert.id}
                  start={<Hallmark metal={alert.metal} />}
                  label={format.money(alert.price)}
                  hint={alert.direction === 'above' ? t`Or above` : t`Or below`}
                  value={
                    <View style={{ marginHorizontal: -space.s }}>
                      <IconButton
                        icon="close"
                        label={t`Remove`}
                        onPress={() => remove.mutate(alert.id)}
                        testID="remove-alert"
                      />
                    </View>
                  }
                  testID="alert"
                />
              ))}
            </Section>
          ) : (
            <Hint centre testID="empty">{t`You have no alerts waiting.`}</Hint>
          )
        }
      </Loaded>
    </Screen>
  );
}
