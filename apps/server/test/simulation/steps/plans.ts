import { metals, rialsFor } from '../model/arithmetic.ts';
import { changePlan, planActions, runPlans, startPlan } from '../model/plans.ts';
import { marketTerms } from '../model/prices.ts';
import { MINIMUM_MG } from '../model/trading.ts';
import type { Plan } from '../model/world.ts';
import type { Deck, Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

const MOST_EACH = 2;
const isLive = ({ state }: Plan): boolean => state !== 'cancelled';

const start: Step = async (run, customer) => {
  const { dice, world } = run;
  if (world.plans.filter((plan) => plan.account === customer.account && isLive(plan)).length >= MOST_EACH) return;
  const [metal, every] = [dice.oneOf(metals), dice.oneOf(['week', 'month'] as const)];
  const smallest = rialsFor(MINIMUM_MG, marketTerms(world, metal, 'buy'));
  const rial = dice.chance(25) ? smallest - dice.between(0n, 1n) : dice.between(smallest, run.usualPrices.gold);
  const started = await sendCommand(run, 'start plan', {
    as: customer,
    path: '/plans',
    needs: 'pin',
    body: { metal, amountRial: String(rial), every },
    ruling: startPlan(world, customer.account, { metal, rial, every }),
  });
  if (started) runPlans(world);
};

const change: Step = async (run, customer) => {
  const { dice, world } = run;
  const plan = dice.mostly(
    world.plans.filter(({ account }) => account === customer.account),
    isLive,
  );
  if (!plan) return;
  const action = dice.oneOf(planActions);
  const ruling = changePlan(world, plan, action);
  await sendCommand(run, 'change plan', { as: customer, path: `/plans/${plan.id}/${action}`, needs: 'id', ruling });
};

export const planSteps: Deck = [
  [2, start],
  [5, change],
];
