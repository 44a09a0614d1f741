import { metals } from '../model/arithmetic.ts';
import { DAY_MS, dayOf, MINUTE_MS, nextPayaCycle, startOf } from '../model/calendar.ts';
import { sweepDeposits } from '../model/deposits.ts';
import { collectInstalments } from '../model/facilities.ts';
import { runPlans } from '../model/plans.ts';
import { STALE_AFTER_MS } from '../model/prices.ts';
import { CANCEL_WITHIN_MS } from '../model/store.ts';
import { fillCrossedOrders } from '../model/trading.ts';
import { followTransfers, receiveTransfers } from '../model/transfers.ts';
import { buildBatch } from '../model/withdrawals.ts';
import { countCommand, type Deck, type Run, type Step } from '../run.ts';
import { offerPrice } from './prices.ts';

/** The recurring jobs that move value, each with what the model expects of it. */
const jobs: Record<string, (run: Run) => unknown> = {
  'trading.fillCrossedOrders': ({ world }) => fillCrossedOrders(world),
  'deposits.sweep': ({ world, outside }) => outside.lines.gateway === 'up' && sweepDeposits(world),
  'withdrawals.buildBatches': ({ world }) => buildBatch(world),
  'transfers.follow': ({ world, outside }) => followTransfers(world, outside.told),
  'transfers.receive': ({ world }) => receiveTransfers(world),
  'facility.collect': ({ world }) => collectInstalments(world),
  'savings.runPlans': ({ world }) => runPlans(world),
};

/** Moments at which a rule changes its answer. */
function nextEdge({ dice, world }: Run): number {
  const { storeOrders, facilities } = dice.oneOf(world.accounts);
  const due = facilities.at(-1)?.instalments.find(({ owed }) => owed)?.due;
  const edges = [
    world.quotes.gold.at + STALE_AFTER_MS,
    nextPayaCycle(world.now, world.holidays),
    startOf(dayOf(world.now) + 1),
    (storeOrders.at(-1)?.placedAt ?? 0) + CANCEL_WITHIN_MS,
    ...(due ? [startOf(due)] : []),
  ];
  return dice.oneOf(edges.filter((edge) => edge > world.now)) + dice.below(3) - 1;
}

const jumps: Record<string, (run: Run) => number> = {
  seconds: ({ dice, world }) => world.now + dice.below(MINUTE_MS),
  hours: ({ dice, world }) => world.now + dice.below(DAY_MS),
  weeks: ({ dice, world }) => world.now + dice.below(75 * DAY_MS),
  'to an edge': nextEdge,
};

/** Time passes as it does while the server is down: each job then runs once, or on two servers at once. */
export async function jumpTo(run: Run, instant: number, kind: string): Promise<void> {
  const { dice, world, dealer, outside } = run;

  const before = world.now;
  world.now = instant;
  for (const provider of ['gateway', 'transfers'] as const)
    outside.lines[provider] = dice.chance(75) ? 'up' : dice.oneOf(['deaf', 'mute'] as const);
  run.trail.push(`clock: ${new Date(world.now).toISOString()} ${JSON.stringify(outside.lines)}`);
  countCommand(run, 'clock jump', kind);

  if (world.now - before > STALE_AFTER_MS && dice.chance(70))
    for (const metal of metals) await offerPrice(run, metal, 20n);
  const twice = dice.oneOf(Object.keys(jobs));
  for (const [name, expected] of Object.entries(jobs)) {
    const servers = name === twice ? [dealer, dealer] : [dealer];
    await Promise.all(servers.map(({ runJob }) => runJob(name)));
    for (const _server of servers) expected(run);
  }
}

const jump: Step = (run) => {
  const [kind, target] = run.dice.oneOf(Object.entries(jumps));
  return jumpTo(run, target(run), kind);
};

export const clockSteps: Deck = [[4, jump]];
