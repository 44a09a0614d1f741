import { formatRial } from '@goldsilver/domain/format';
import type { Rial } from '@goldsilver/domain/money';
import { type Refusal, refuse } from '../platform/refusal.ts';

/** The refusal for an amount outside its inclusive limits. */
export function outsideLimits(amount: Rial, minimum: Rial, maximum: Rial): Refusal | undefined {
  if (amount < minimum)
    return refuse(
      422,
      'below_minimum',
      { en: `The minimum is ${formatRial(minimum, 'en')}.`, fa: `حداقل مبلغ ${formatRial(minimum, 'fa')} است.` },
      { minimumRial: String(minimum) },
    );
  if (amount > maximum)
    return refuse(
      422,
      'above_maximum',
      { en: `The maximum is ${formatRial(maximum, 'en')}.`, fa: `حداکثر مبلغ ${formatRial(maximum, 'fa')} است.` },
      { maximumRial: String(maximum) },
    );
  return undefined;
}
