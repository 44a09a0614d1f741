import { unitNames } from '@goldsilver/domain/format';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useOnline } from '~/api/hooks';
import { confirm } from '~/features/confirm/confirmation';
import { useFirstSteps } from '~/features/home/first-steps';
import { useNextStep } from '~/features/identity/next-step';
import { MetalChoice } from '~/features/prices/metal-choice';
import { useQuote } from '~/features/prices/use-quote';
import { AmountField, Banner, Button, Choices, Facts, IconButton, Screen, Stack, useFormat } from '~/ui';
import { orderConfirmation } from './order-confirmation';
import { type OrderType, useOrderForm } from './use-order-form';

export function TradeScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const params = useLocalSearchParams();
  const [metal, side] = [
    params.metal === 'silver' ? 'silver' : 'gold',
    params.side === 'sell' ? 'sell' : 'buy',
  ] as const;
  const [chosenType, setType] = useState<OrderType>('market');
  const type = chosenType === 'stop' && side === 'buy' ? 'market' : chosenType;
  const { amount, ownPrice, draft, free, objection, switchUnit, takePercent } = useOrderForm(metal, side, type);
  const [{ price, notLive }, online, step] = [useQuote(metal), useOnline(), useNextStep('verified')];
  const halt = price?.halts.find((candidate) => candidate.side === side)?.notice[format.language];
  const blocked =
    !online ||
    !draft ||
    free === undefined ||
    Boolean(step ?? objection ?? halt ?? (type === 'market' ? notLive : undefined));
  const review = (): unknown => !blocked && confirm(orderConfirmation(draft, format, () => amount.set(undefined)));

  const [unit, other] = (
    amount.kind === 'grams' ? (['gram', format.unit] as const) : ([format.unit, 'gram'] as const)
  ).map((name) => unitNames[name][format.language]);
  const firstStep = useFirstSteps();
  const action = (step ?? (side === 'buy' && free === 0n && firstStep?.name !== 'buy' ? firstStep : undefined))?.action;
  const footer =
    action && online ? (
      <Button {...action} testID="next-step" />
    ) : (
      <Button
        label={side === 'buy' ? t`Confirm purchase` : t`Confirm sale`}
        disabled={blocked}
        onPress={review}
        testID="review"
      />
    );
  return (
    <Screen
      tab
      title={t`Trade`}
      footer={footer}
      tools={<IconButton icon="list" label={t`Orders`} to="/orders" testID="open-orders" />}
    >
      {step ? (
        <Banner tone="waiting" icon={step.icon} testID={`step-${step.name}`}>{`${step.title}. ${step.text}`}</Banner>
      ) : null}
      {(halt ?? notLive) ? (
        <Banner tone="waiting" testID="not-live">
          {halt ?? notLive}
        </Banner>
      ) : null}
      <Stack gap="s">
        <Choices
          label={t`Buy or sell`}
          testID="side"
          value={side}
          onChange={(next) => router.setParams({ side: next })}
          options={{ buy: t`Buy`, sell: t`Sell` }}
        />
        <MetalChoice
          value={metal}
          onChange={(next) => {
            ownPrice.set(undefined);
            router.setParams({ metal: next });
          }}
        />
        <Choices
          label={t`Kind of order`}
          testID="type"
          value={type}
          onChange={setType}
          options={{ market: t`Market`, limit: t`Limit`, ...(side === 'sell' && { stop: t`Stop-loss` }) }}
        />
      </Stack>
      {type === 'market' ? null : (
        <AmountField
          amount={ownPrice}
          large={false}
          label={type === 'limit' ? t`Your price for a gram` : t`Sell if a gram falls to`}
          testID="own-price"
        />
      )}
      {type === 'stop' ? (
        <Banner
          tone="waiting"
          icon="warning"
          testID="stop-warning"
        >{t`A stop can fill below its price: when the market jumps past it, you get the price that there is.`}</Banner>
      ) : null}
      <Stack gap="s">
        <AmountField
          amount={amount}
          label={t`Amount`}
          error={objection}
          onSubmitEditing={review}
          testID="amount"
          end={
            <Button
              kind="quiet"
              icon="swap"
              label={unit ?? ''}
              hint={t`Type the amount in ${other} instead`}
              onPress={switchUnit}
              testID="switch-unit"
            />
          }
        />
        {free ? (
          <Choices
            label={t`Share of your balance`}
            testID="share"
            value={undefined}
            onChange={(percent) => takePercent(BigInt(percent))}
            options={{ '25': t`25%`, '50': t`50%`, '75': t`75%`, '100': t`All` }}
          />
        ) : null}
      </Stack>
      <Facts
        facts={[
          [t`Price of a gram now`, price && format.money(price[side]), 'trade-price'],
          [t`Weight`, draft && amount.kind === 'money' && format.grams(draft.milligrams), 'trade-grams'],
          [t`Commission`, draft && format.money(draft.figures.commissionRial), 'trade-commission'],
          [side === 'buy' ? t`You pay` : t`You receive`, draft && format.money(draft.figures.totalRial), 'trade-total'],
          [
            t`Available`,
            free !== undefined && (side === 'buy' ? format.money(free) : format.grams(free)),
            'trade-available',
          ],
        ]}
      />
      {price?.marketClosed ? (
        <Banner>{t`The wholesale market is shut, so the gap between buy and sell is wider than usual.`}</Banner>
      ) : null}
      {side === 'buy' && !step && !action && (objection || free === 0n) ? (
        <Button kind="quiet" label={t`Deposit`} to="/deposit" testID="trade-deposit" />
      ) : null}
    </Screen>
  );
}
