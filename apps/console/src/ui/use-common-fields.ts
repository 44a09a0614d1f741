import type { Metal } from '@goldsilver/domain/money';
import { useLingui } from '@lingui/react/macro';

interface CommonFields {
  reason: { label: string; kind: 'long' };
  metal: { label: string; choices: Record<Metal, string> };
  grams: { label: string; kind: 'code' };
  purity: { label: string; kind: 'whole'; hint: string };
  amount: { label: string; kind: 'rial' };
  date: { label: string; kind: 'day' };
}

export function useMetalNames(): Record<Metal, string> {
  const { t } = useLingui();
  return { gold: t`Gold`, silver: t`Silver` };
}

export function useCommonFields(): CommonFields {
  const { t } = useLingui();
  return {
    reason: { label: t`Reason`, kind: 'long' },
    metal: { label: t`Metal`, choices: useMetalNames() },
    grams: { label: t`Grams`, kind: 'code' },
    purity: { label: t`Purity`, kind: 'whole', hint: t`In parts per thousand, such as 750.` },
    amount: { label: t`Amount (rials)`, kind: 'rial' },
    date: { label: t`Date`, kind: 'day' },
  };
}
