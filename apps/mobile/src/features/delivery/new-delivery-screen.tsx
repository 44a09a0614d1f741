import { fromGrams, toGrams } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { api } from '~/api/client';
import { useGet, useOnline } from '~/api/hooks';
import { useAddress } from '~/features/addresses/use-address';
import { confirm } from '~/features/confirm/confirmation';
import { HoldNotice } from '~/features/identity/hold-notice';
import { useMetalAmount } from '~/features/portfolio/metal-amount';
import { HaltNotice } from '~/features/prices/halt-notice';
import { useShipmentWords } from '~/features/store/shipment-words';
import { Badge, Button, Facts, Hint, inOwnOrder, Row, Screen, Section, useFormat } from '~/ui';

export function NewDeliveryScreen(): ReactNode {
  const { t } = useLingui();
  const [format, online, address, words] = [useFormat(), useOnline(), useAddress(), useShipmentWords()];
  const [rules, deliveries] = [useGet('/deliveries/rules').data, useGet('/deliveries').data?.items ?? []];
  const { metal, milligrams, control } = useMetalAmount(
    rules && { gold: fromGrams(rules.minimumGrams.gold), silver: fromGrams(rules.minimumGrams.silver) },
  );

  const review = (): void =>
    address.withAddress((to) => {
      if (!milligrams || !rules) return;
      const [grams, name, city, fee] = [
        format.grams(milligrams),
        format.metal(metal),
        inOwnOrder(to.city),
        format.money(rules.feeRial),
      ];
      confirm({
        title: t`Physical delivery`,
        sentence: t`We send ${grams} of your ${name} to ${city}, for a fee of ${fee}.`,
        amountRial: BigInt(rules.feeRial),
        receiptPath: '/deliveries',
        send: (proof) =>
          api.post('/deliveries', { ...proof, body: { metal, grams: toGrams(milligrams), address: to } }),
      });
    });

  return (
    <Screen
      title={t`Physical delivery`}
      footer={
        <Button label={t`Continue`} disabled={!online || !milligrams || !rules} onPress={review} testID="review" />
      }
    >
      <HaltNotice scope="delivery" />
      <HoldNotice />
      {deliveries.length > 0 ? (
        <Section>
          {deliveries.map((row) => (
            <Row
              key={row.id}
              label={format.weight(row.grams, row.metal)}
              hint={format.moment(row.createdAt)}
              value={<Badge label={words[row.state].title} tone={words[row.state].tone} />}
              to={`/deliveries/${row.id}`}
              testID="delivery"
            />
          ))}
        </Section>
      ) : null}
      {control}
      {rules ? <Facts facts={[[t`Delivery fee`, format.money(rules.feeRial), 'fee']]} /> : null}
      <Hint>{t`Metal travels as standard bars. Whatever does not fit a bar stays in your account.`}</Hint>
      {address.control}
    </Screen>
  );
}
