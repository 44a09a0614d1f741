import { freeRial, owedOn } from '../model/account.ts';
import { least, metals } from '../model/arithmetic.ts';
import { startOf } from '../model/calendar.ts';
import {
  approveFacility,
  facilityLimit,
  GRACE_DAYS,
  isOpen,
  payFacility,
  rejectFacility,
  requestFacility,
  sellCollateral,
} from '../model/facilities.ts';
import { MAX_WITHDRAWAL } from '../model/withdrawals.ts';
import type { Deck, Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';
import { jumpTo } from './clock.ts';
import { withdraw } from './withdrawals.ts';

const request: Step = async (run, customer) => {
  const { dice, world } = run;
  const { account } = customer;
  if (account.facilities.some(isOpen) && dice.chance(85)) return;
  const [metal, months] = [dice.oneOf(metals), dice.oneOf([3, 3, 6, 12])];
  const principal = dice.upTo(facilityLimit(world, account));
  await sendCommand(run, 'facility request', {
    as: customer,
    path: '/facilities',
    needs: 'pin',
    body: { metal, principalRial: String(principal), termMonths: months },
    ruling: requestFacility(world, account, { metal, principal, months }),
  });
};

/** Empties the wallet, and stays away until the last moment of grace or the first of default. */
const abscond: Step = async (run, customer) => {
  const { dice, world } = run;
  const facility = customer.account.facilities.find(({ state }) => state === 'active');
  const due = facility?.instalments.find(({ owed }) => owed)?.due;
  if (!due) return;
  const rial = least(freeRial(customer.account), MAX_WITHDRAWAL);
  if (rial) await withdraw(run, customer, rial);
  await jumpTo(run, Math.max(world.now, startOf(due + GRACE_DAYS + 1) - dice.oneOf([0, 0, 1])), 'to the end of grace');
};

const decide: Step = async (run, customer) => {
  const { dice, world } = run;
  const facility = dice.mostly(customer.account.facilities, ({ state }) => state === 'requested');
  if (!facility) return;
  const [as, path] = [run.operators[0], `/facilities/${facility.id}`];
  if (dice.chance(70)) {
    const ruling = approveFacility(world, customer.account, facility);
    const isApproved = await sendCommand(run, 'approve facility', {
      as,
      path: `/operator${path}/approve`,
      needs: 'id',
      ruling,
    });
    if (isApproved && dice.chance(25)) await abscond(run, customer);
  } else {
    const by = dice.oneOf([
      { as, path: `/operator${path}/reject`, body: { reason: 'Not now' } },
      { as: customer, path: `${path}/cancel` },
    ]);
    await sendCommand(run, 'reject facility', { ...by, needs: 'id', ruling: rejectFacility(world, facility) });
  }
};

const pay: Step = async (run, customer) => {
  const facility = run.dice.mostly(customer.account.facilities, (candidate) => owedOn(candidate) > 0n);
  if (!facility) return;
  const all = run.dice.chance(20);
  await sendCommand(run, 'pay facility', {
    as: customer,
    path: `/facilities/${facility.id}/pay`,
    needs: 'pin',
    body: { all },
    ruling: payFacility(run.world, customer.account, facility, all),
  });
};

const sell: Step = async (run, { account }) => {
  const facility = run.dice.mostly(account.facilities, ({ state, lockedMg }) => state === 'defaulted' && lockedMg > 0n);
  if (!facility) return;
  await sendCommand(run, 'default sale', {
    as: run.operators[0],
    path: `/operator/facilities/${facility.id}/sell`,
    needs: 'id',
    ruling: sellCollateral(run.world, account, facility),
  });
};

export const facilitySteps: Deck = [
  [1, abscond],
  [10, request],
  [12, decide],
  [4, pay],
  [14, sell],
];
