import { randomInt } from 'node:crypto';
import { formatGrams, metalName } from '@goldsilver/domain/format';
import { divideUp, type Metal, MILLIGRAMS_PER_GRAM, type Milligrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { belowMinimum, type Changes, defineCommand } from '../../ledger/index.ts';
import { field, reached } from '../../platform/api/fields.ts';
import type { Refusal } from '../../platform/refusal.ts';
import type { Settings } from '../../platform/settings.ts';
import { addressRequest, loadAddressSaver } from '../addresses/index.ts';
import { loadMarket, loadServiceHalt, type Market } from '../prices/index.ts';
import { type DeliveryView, deliveryView } from './delivery-view.ts';
import { deliveryFee, goldMinimum, silverMinimumUnits, silverUnit } from './settings.ts';
import type { Delivery } from './tables.ts';

export const deliveryRequest = z.object({ metal: field.metal, grams: field.grams, address: addressRequest });

/** Gold's minimum is in grams; silver's is in units whose weight the operator confirms. */
export function minimumDelivery(metal: Metal, settings: Settings): Milligrams {
  return metal === 'gold'
    ? settings.get(goldMinimum)
    : divideUp(settings.get(silverMinimumUnits) * settings.get(silverUnit), MILLIGRAMS_PER_GRAM);
}

export const requestDelivery = defineCommand<
  z.output<typeof deliveryRequest>,
  [Refusal | undefined, Market, (changes: Changes) => void],
  DeliveryView
>({
  name: 'delivery.request',
  guard: 'send',
  load: (db, [{ input, userId }]) =>
    Promise.all([loadServiceHalt(db, 'delivery'), loadMarket(db), loadAddressSaver(db, userId, input.address)]),
  decide(
    { metal, grams: milligrams, address },
    { userId, loaded: [halted, market, saveAddress], changes, settings, now },
  ) {
    const [minimum, fee] = [minimumDelivery(metal, settings), settings.get(deliveryFee)];
    if (milligrams < minimum) return belowMinimum(minimum);
    const refusal = halted ?? changes.shortOf(userId, metal, milligrams) ?? changes.shortOf(userId, 'rial', fee);
    if (refusal) return refusal;

    const shared = { id: changes.newId(), user_id: userId, metal, milligrams };
    const handover_code = String(randomInt(1_000_000)).padStart(6, '0');
    const delivery: Delivery = {
      ...shared,
      fee_rial: fee,
      address,
      state: 'requested',
      handover_code,
      serials: null,
      shipment_code: null,
      timeline: reached({}, 'requested', now),
      created_at: now,
    };
    changes.lock(userId, metal, milligrams);
    changes.lock(userId, 'rial', fee);
    changes.insert('deliveries', delivery);
    changes.record({ ...shared, type: 'delivery', status: 'pending', amount_rial: fee, price: market[metal]?.sell });
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal} will be sent to ${address.city}.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')} به ${address.city} ارسال می‌شود.`,
    };
    changes.notify({
      userId,
      kind: 'delivery',
      title: { en: 'Delivery requested', fa: 'درخواست تحویل فیزیکی ثبت شد' },
      body,
      link: `/deliveries/${shared.id}`,
      sms: true,
    });
    saveAddress(changes);
    return deliveryView(delivery);
  },
});
