import { freeMetal } from '../model/account.ts';
import { grams, metals } from '../model/arithmetic.ts';
import { followTransfers, receiveTransfers, startTransfer } from '../model/transfers.ts';
import { UNKNOWN_RECIPIENT } from '../outside.ts';
import { countCommand, type Deck, type Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

const send: Step = async (run, customer) => {
  const { dice, world, outside } = run;
  const metal = dice.oneOf(metals);
  const mg = dice.upTo(freeMetal(customer.account, metal));
  const started = await sendCommand(run, 'transfer', {
    as: customer,
    path: '/transfers',
    needs: 'pin',
    body: { metal, grams: grams(mg), recipientCode: dice.chance(30) ? UNKNOWN_RECIPIENT : 'FRIEND' },
    ruling: startTransfer(world, customer.account, metal, mg),
  });
  if (started) followTransfers(world, outside.told);
};

/** The provider goes on listing the last one that was credited, as well as those that wait for the vault. */
const receive: Step = async (run, { account, phone }) => {
  const { dice, world, outside } = run;
  const metal = dice.oneOf(metals);
  const mg = dice.between(1n, metal === 'gold' ? 6_000n : 300_000n);
  const isListed = (externalRef: string): boolean => !world.arrivals[Number(externalRef)]?.credited;
  outside.incoming = outside.incoming.filter(
    ({ externalRef }, index, all) => isListed(externalRef) || index === all.length - 1,
  );
  outside.incoming.push({ externalRef: String(world.arrivals.length), phone, metal, milligrams: mg });
  world.arrivals.push({ account, metal, mg, credited: false });
  run.trail.push(`transfer in: ${grams(mg)} g of ${metal}`);
  await run.dealer.runJob('transfers.receive');
  receiveTransfers(world);
  countCommand(run, 'transfer in', world.arrivals.at(-1)?.credited ? 'credited' : 'waits for the vault');
};

export const transferSteps: Deck = [
  [6, send],
  [3, receive],
];
