import type { Schemas } from '@goldsilver/client';
import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { api } from '~/api/client';
import { POLL_MS, useGet, useOnline } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { MetalChoice } from '~/features/prices/metal-choice';
import {
  AmountField,
  Badge,
  Button,
  Choices,
  Hallmark,
  Heading,
  Hint,
  Loaded,
  Row,
  Screen,
  Section,
  Shares,
  useAmount,
  useFormat,
} from '~/ui';

function PlanSection({ plan }: { plan: Schemas['Plan'] }): ReactNode {
  const { t } = useLingui();
  const [format, offline] = [useFormat(), !useOnline()];
  const [total, day, paused] = [format.money(plan.amountRial), format.day(plan.nextOn), plan.state === 'paused'];
  const button = (action: 'pause' | 'resume' | 'skip' | 'cancel', label: string, sentence: string): ReactNode => (
    <Button
      kind="quiet"
      label={label}
      disabled={offline}
      testID={`plan-${action}`}
      onPress={() =>
        confirm({
          title: label,
          sentence,
          needsPin: false,
          send: (proof) => api.post('/plans/{id}/{action}', { path: { id: plan.id, action }, ...proof }),
        })
      }
    />
  );
  return (
    <Section testID="plan">
      <Row
        start={<Hallmark metal={plan.metal} />}
        label={plan.every === 'week' ? t`${total} each week` : t`${total} each month`}
        hint={paused ? t`Paused` : t`Next: ${day}`}
        value={plan.lastResult === 'short' && <Badge tone="bad" label={t`Wallet was short`} />}
      />
      <Shares>
        {paused
          ? button('resume', t`Resume`, t`The plan buys again from its next day.`)
          : button('pause', t`Pause`, t`The plan buys nothing until you resume it.`)}
        {paused ? null : button('skip', t`Skip one`, t`The purchase of ${day} is skipped.`)}
        {button('cancel', t`Remove`, t`The plan ends, and what it bought stays yours.`)}
      </Shares>
    </Section>
  );
}

export function PlansScreen(): ReactNode {
  const { t } = useLingui();
  const [format, amount, online] = [useFormat(), useAmount('money'), useOnline()];
  const [metal, setMetal] = useState<Metal>('gold');
  const [every, setEvery] = useState<'week' | 'month'>('month');
  const plans = useGet('/plans', { query: { limit: 200 }, refetchInterval: POLL_MS });

  function review(): void {
    const [total, name] = [format.money(amount.value ?? 0n), format.metal(metal)];
    confirm({
      title: t`Savings plans`,
      sentence:
        every === 'week'
          ? t`Today and then each week, we buy ${total} of ${name} from your wallet.`
          : t`Today and then each month, we buy ${total} of ${name} from your wallet.`,
      amountRial: amount.value,
      send: (proof) => api.post('/plans', { ...proof, body: { metal, every, amountRial: String(amount.value) } }),
      onDone: () => amount.set(undefined),
    });
  }

  return (
    <Screen
      title={t`Savings plans`}
      footer={<Button label={t`Start the plan`} disabled={!online || !amount.value} onPress={review} testID="review" />}
    >
      <Loaded query={plans}>
        {({ items }) => (
          <>
            {items
              .filter(({ state }) => state !== 'cancelled')
              .map((plan) => (
                <PlanSection key={plan.id} plan={plan} />
              ))}
            <Heading>{t`A new plan`}</Heading>
            <MetalChoice value={metal} onChange={setMetal} />
            <Choices
              label={t`Period`}
              testID="every"
              value={every}
              onChange={setEvery}
              options={{ week: t`Weekly`, month: t`Monthly` }}
            />
            <AmountField amount={amount} label={t`Each time`} testID="amount" />
            <Hint>{t`Commission is included. If the wallet is short, that turn is missed and we tell you.`}</Hint>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
