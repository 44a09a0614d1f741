import type { Metal, Milligrams } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { usePortfolio } from '~/api/hooks';
import { MetalChoice } from '~/features/prices/metal-choice';
import { AmountField, useAmount, useFormat } from '~/ui';
import { freeGrams } from './free-balance';

/** Some of the customer's own metal. `milligrams` is set only while it is an amount that they can send. */
export function useMetalAmount(minimums?: Record<Metal, Milligrams>): {
  metal: Metal;
  milligrams: Milligrams | undefined;
  control: ReactNode;
} {
  const { t } = useLingui();
  const format = useFormat();
  const [metal, setMetal] = useState<Metal>('gold');
  const [amount, portfolio] = [useAmount('grams'), usePortfolio().data];
  const [free, least] = [portfolio ? freeGrams(portfolio, metal) : 0n, minimums?.[metal] ?? 0n];
  const [available, minimum] = [format.grams(free), format.grams(least)];
  const tooLittle = amount.value && amount.value < least && t`The minimum is ${minimum}.`;
  const error =
    tooLittle || (amount.value && amount.value > free && t`That is more than you have available.`) || undefined;
  const hint = least ? t`Available: ${available}. Minimum: ${minimum}.` : t`Available: ${available}`;
  const control = (
    <>
      <MetalChoice value={metal} onChange={setMetal} />
      <AmountField amount={amount} label={t`Weight`} hint={hint} error={error} testID="amount" />
    </>
  );
  return { metal, milligrams: error ? undefined : amount.value, control };
}
