import type { Schemas } from '@goldsilver/client';
import { useLingui } from '@lingui/react/macro';
import type { Tone } from '~/ui';

export function useShipmentWords(): Record<Schemas['StoreOrder' | 'Delivery']['state'], { title: string; tone: Tone }> {
  const { t } = useLingui();
  return {
    paid: { title: t`Paid`, tone: 'good' },
    requested: { title: t`Requested`, tone: 'waiting' },
    packed: { title: t`Packed`, tone: 'waiting' },
    preparing: { title: t`Being prepared`, tone: 'waiting' },
    shipped: { title: t`Shipped`, tone: 'waiting' },
    delivered: { title: t`Delivered`, tone: 'good' },
    cancelled: { title: t`Cancelled`, tone: 'plain' },
  };
}
