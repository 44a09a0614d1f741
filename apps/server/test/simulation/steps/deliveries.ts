import { address } from '../../api.ts';
import { freeMetal, isUnshipped } from '../model/account.ts';
import { grams, metals } from '../model/arithmetic.ts';
import { DELIVERY_MINIMUM_MG, type DeliveryStep, moveDelivery, requestDelivery } from '../model/deliveries.ts';
import { type Deck, read, type Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

const request: Step = async (run, customer) => {
  const { dice, world } = run;
  const metal = dice.oneOf(metals);
  if (freeMetal(customer.account, metal) < DELIVERY_MINIMUM_MG[metal] && dice.chance(70)) return;
  const mg = dice.chance(25)
    ? DELIVERY_MINIMUM_MG[metal] - dice.between(0n, 1n)
    : dice.upTo(freeMetal(customer.account, metal));
  await sendCommand(run, 'delivery', {
    as: customer,
    path: '/deliveries',
    needs: 'pin',
    body: { metal, grams: grams(mg), address },
    ruling: requestDelivery(world, customer.account, metal, mg),
  });
};

const cancel: Step = async (run, customer) => {
  const delivery = run.dice.mostly(customer.account.deliveries, isUnshipped);
  if (!delivery) return;
  const ruling = moveDelivery(run.world, customer.account, delivery, { state: 'cancelled' });
  await sendCommand(run, 'cancel delivery', {
    as: customer,
    path: `/deliveries/${delivery.id}/cancel`,
    needs: 'id',
    ruling,
  });
};

const fulfil: Step = async (run, customer) => {
  const { dice, world } = run;
  const delivery = dice.mostly(
    customer.account.deliveries,
    ({ state }) => state !== 'delivered' && state !== 'cancelled',
  );
  if (!delivery) return;
  const move = (step: DeliveryStep, fields: object = {}): Promise<boolean> =>
    sendCommand(run, 'fulfil delivery', {
      as: run.operators[0],
      path: `/operator/deliveries/${delivery.id}/state`,
      needs: 'id',
      // Each try of a code counts against a limit, a replay too.
      live: step.state === 'delivered',
      body: { state: step.state, ...fields },
      ruling: moveDelivery(world, customer.account, delivery, step),
    });

  if (delivery.state === 'shipped' && dice.chance(85)) {
    const { handoverCode: code } = await read(run, customer, `/deliveries/${delivery.id}`);
    if (dice.chance(20))
      await move({ state: 'delivered', codeIsRight: false }, { code: code === '123456' ? '654321' : '123456' });
    await move({ state: 'delivered', codeIsRight: true }, { code });
  } else if (delivery.state === 'requested' && dice.chance(90)) await move({ state: 'preparing' });
  else if (dice.chance(10)) await move({ state: 'cancelled' });
  else {
    const packedMg = dice.chance(50) ? delivery.mg : dice.upTo(delivery.mg);
    await move(
      { state: 'shipped', packedMg },
      { grams: grams(packedMg), serials: `S-${run.commandsRun}`, shipmentCode: 'P-1' },
    );
  }
};

export const deliverySteps: Deck = [
  [8, request],
  [3, cancel],
  [10, fulfil],
];
