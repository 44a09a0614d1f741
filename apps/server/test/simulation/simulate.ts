import { audit, glance } from './compare-reads.ts';
import type { Counts, Step } from './run.ts';
import { setUp } from './set-up.ts';
import { approvalSteps } from './steps/approvals.ts';
import { clockSteps } from './steps/clock.ts';
import { deliverySteps } from './steps/deliveries.ts';
import { depositSteps } from './steps/deposits.ts';
import { facilitySteps } from './steps/facilities.ts';
import { planSteps } from './steps/plans.ts';
import { priceSteps } from './steps/prices.ts';
import { replaySteps } from './steps/replays.ts';
import { storeSteps } from './steps/store.ts';
import { tradingSteps } from './steps/trading.ts';
import { transferSteps } from './steps/transfers.ts';
import { withdrawalSteps } from './steps/withdrawals.ts';

export const COMMANDS_PER_SEED = 5_000;
const AUDIT_EVERY = 1_000;
const AUDIT_ROWS = 20;
const TRAIL_LINES = 16;

const deck: Step[] = [
  tradingSteps,
  priceSteps,
  clockSteps,
  depositSteps,
  withdrawalSteps,
  transferSteps,
  facilitySteps,
  storeSteps,
  deliverySteps,
  planSteps,
  approvalSteps,
  replaySteps,
]
  .flat()
  .flatMap(([weight, step]) => Array(weight).fill(step));

/** Runs at least `commands` on a new dealer in an empty database, and throws at the first difference from the model. */
export async function simulate(seed: number, commands: number, databaseUrl: string | undefined): Promise<Counts> {
  const run = await setUp(seed, databaseUrl);
  try {
    while (run.commandsRun < commands) {
      const [customer, before] = [run.dice.oneOf(run.customers), run.commandsRun];
      await run.dice.oneOf(deck)(run, customer);
      if (run.commandsRun === before) continue;
      await glance(run, customer);
      if (run.commandsRun < commands && run.commandsRun % AUDIT_EVERY < before % AUDIT_EVERY)
        await audit(run, AUDIT_ROWS);
    }
    await audit(run, Number.POSITIVE_INFINITY);
    return run.counts;
  } catch (error) {
    const place = `Seed ${seed} failed after command ${run.commandsRun}, at ${new Date(run.world.now).toISOString()}`;
    const trail = run.trail.slice(-TRAIL_LINES).join('\n');
    throw new Error(`${place}. To replay it: npm run soak -- ${seed}\n${trail}\n${(error as Error).message}`, {
      cause: error,
    });
  } finally {
    await run.dealer.close();
  }
}
