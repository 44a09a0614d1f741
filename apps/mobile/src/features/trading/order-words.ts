import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import { type Tone, useFormat } from '~/ui';

type Order = Schemas['Order'];

export function useOrderWords(): (order: Order) => { title: string; status: string; tone: Tone } {
  const { t } = useLingui();
  const format = useFormat();
  const statuses: Record<Order['status'], [string, Tone]> = {
    open: [t`Open`, 'waiting'],
    partial: [t`Partly filled`, 'waiting'],
    filled: [t`Filled`, 'good'],
    cancelled: [t`Cancelled`, 'plain'],
    rejected: [t`Rejected`, 'bad'],
  };
  return (order) => {
    const [grams, name, [status, tone]] = [
      format.grams(order.grams),
      format.metal(order.metal),
      statuses[order.status],
    ];
    return { status, tone, title: order.side === 'buy' ? t`Buy ${grams} of ${name}` : t`Sell ${grams} of ${name}` };
  };
}
