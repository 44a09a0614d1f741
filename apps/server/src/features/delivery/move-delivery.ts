import { formatGrams, metalName, type Text } from '@goldsilver/domain/format';
import { parseCode } from '@goldsilver/domain/identifiers';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { z } from 'zod';
import { defineCommand, line } from '../../ledger/index.ts';
import { field, reached, typed } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { sameText } from '../../platform/keyring.ts';
import { alreadyDecided, invalidRequest, type Refusal, refuse } from '../../platform/refusal.ts';
import { loadFreeze } from '../identity/index.ts';
import { findBarsNamedIn, releaseFromCustody } from '../vault/index.ts';
import type { Delivery } from './tables.ts';

export const moveRequest = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['preparing', 'cancelled']) }),
  z.object({
    state: z.literal('shipped'),
    grams: field.grams.meta({ description: 'What was packed, at the held fineness' }),
    serials: field.text(2_000),
    shipmentCode: field.text(60),
  }),
  z.object({ state: z.literal('delivered'), code: typed(parseCode) }),
]);
type Move = z.output<typeof moveRequest>;

const steps: Record<Move['state'], { from: Delivery['state'][]; title: Text }> = {
  preparing: {
    from: ['requested'],
    title: { en: 'Your delivery is being prepared', fa: 'مرسولهٔ شما در حال آماده‌سازی است' },
  },
  shipped: { from: ['preparing'], title: { en: 'Your delivery is on its way', fa: 'مرسولهٔ شما ارسال شد' } },
  delivered: { from: ['shipped'], title: { en: 'Your metal was handed over', fa: 'مرسولهٔ شما تحویل شد' } },
  cancelled: {
    from: ['requested', 'preparing'],
    title: { en: 'Your delivery was cancelled', fa: 'تحویل فیزیکی لغو شد' },
  },
};

/** Its answer is only the state, since an operator must never see the hand-over code. */
export const moveDelivery = defineCommand<
  { id: string; userId: string; move: Move },
  [Delivery, Refusal | undefined, string[]],
  Pick<Delivery, 'id' | 'state'>
>({
  name: 'delivery.move',
  guard: 'signed-in',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) =>
    Promise.all([
      getOwned(db, 'deliveries', input.id, input.userId),
      loadFreeze(db, input.userId),
      input.move.state === 'shipped' ? findBarsNamedIn(db, input.move.serials) : [],
    ]),
  decide({ id, userId, move }, decision) {
    const { changes, now } = decision;
    const [delivery, frozen, serials] = decision.loaded;
    const { metal, fee_rial } = delivery;
    const { state } = move;
    if (!steps[state].from.includes(delivery.state)) return alreadyDecided();
    if (state === 'shipped' && frozen) return frozen;
    if (move.state === 'delivered' && !sameText(move.code, delivery.handover_code))
      return refuse(422, 'wrong_handover_code', { en: 'That is not the hand-over code.', fa: 'کد تحویل نادرست است.' });
    if (move.state === 'shipped' && move.grams > delivery.milligrams) {
      return invalidRequest('grams', {
        en: `At most ${formatGrams(delivery.milligrams, 'en')} was asked for.`,
        fa: `حداکثر ${formatGrams(delivery.milligrams, 'fa')} درخواست شده است.`,
      });
    }

    // Whatever was not packed goes back to the customer with the rest of the lock.
    if (state === 'shipped' || state === 'cancelled') {
      changes.unlock(userId, metal, delivery.milligrams);
      changes.unlock(userId, 'rial', fee_rial);
      changes.conclude(id, state === 'shipped' ? 'settled' : 'failed');
    }
    const milligrams = move.state === 'shipped' ? move.grams : delivery.milligrams;
    if (move.state === 'shipped') {
      releaseFromCustody(decision, 'delivery', {
        userId,
        metal,
        milligrams,
        serials,
        receipt: trackingNumber(id),
      });
      changes.post('delivery_fee', [line.wallet(userId, -fee_rial), line.dealer('fees', 'rial', fee_rial)]);
      changes.update('deliveries', { id }, { milligrams, serials: move.serials, shipment_code: move.shipmentCode });
      changes.update('transactions', { id }, { milligrams });
    }
    changes.update('deliveries', { id }, { state, timeline: reached(delivery.timeline, state, now) });
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal}`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')}`,
    };
    changes.notify({
      userId,
      kind: 'delivery',
      title: steps[state].title,
      body,
      link: `/deliveries/${id}`,
      sms: state === 'shipped',
    });
    changes.audit = { before: { id, state: delivery.state }, after: move.state === 'delivered' ? { state } : move };
    return { id, state };
  },
});
