import { DELIVERY_FEE, freeMetal, freeRial, isUnshipped, record, removeMetal } from './account.ts';
import { grams, type Metal } from './arithmetic.ts';
import type { Account, Delivery, Ruling, World } from './world.ts';

export const DELIVERY_MINIMUM_MG = { gold: 500n, silver: 2_500n };

export type DeliveryStep =
  | { state: 'preparing' | 'cancelled' }
  | { state: 'shipped'; packedMg: bigint }
  | { state: 'delivered'; codeIsRight: boolean };

export function requestDelivery(world: World, account: Account, metal: Metal, mg: bigint): Ruling {
  return {
    refusals: {
      below_minimum: mg < DELIVERY_MINIMUM_MG[metal],
      insufficient_metal: mg > freeMetal(account, metal),
      insufficient_funds: DELIVERY_FEE > freeRial(account),
    },
    apply(id) {
      const price = world.quotes[metal].sell;
      const row = record(account, { type: 'delivery', status: 'pending', rial: DELIVERY_FEE, metal, mg, price });
      const delivery: Delivery = { id, metal, mg, state: 'requested', row };
      account.deliveries.push(delivery);
      return deliveryView(delivery);
    },
  };
}

export function moveDelivery(world: World, account: Account, delivery: Delivery, step: DeliveryStep): Ruling {
  const before = { preparing: 'requested', shipped: 'preparing', delivered: 'shipped' };
  return {
    refusals: {
      already_decided: step.state === 'cancelled' ? !isUnshipped(delivery) : delivery.state !== before[step.state],
      invalid_request: step.state === 'shipped' && step.packedMg > delivery.mg,
      wrong_handover_code: step.state === 'delivered' && !step.codeIsRight,
    },
    apply() {
      world.note(
        step.state === 'shipped' && step.packedMg < delivery.mg ? 'delivery shipped in part' : `delivery ${step.state}`,
      );
      delivery.state = step.state;
      if (step.state === 'cancelled') delivery.row.status = 'failed';
      if (step.state === 'shipped') {
        delivery.mg = step.packedMg;
        Object.assign(delivery.row, { status: 'settled', mg: step.packedMg });
        removeMetal(account, delivery.metal, step.packedMg);
        account.rial -= DELIVERY_FEE;
      }
      return { id: delivery.id, state: delivery.state };
    },
  };
}

export function deliveryView({ id, state, metal, mg }: Delivery): object {
  return { id, state, metal, grams: grams(mg), feeRial: String(DELIVERY_FEE) };
}
