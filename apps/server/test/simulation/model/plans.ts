import { metalFor, metals } from './arithmetic.ts';
import { type Day, dayOf, isoDay, monthsAfter } from './calendar.ts';
import { isTrading, marketTerms } from './prices.ts';
import { MINIMUM_MG, placeOrder } from './trading.ts';
import { type Account, type Plan, type Ruling, reasonsOf, type World } from './world.ts';

export const planActions = ['pause', 'resume', 'skip', 'cancel'] as const;

/** The plan's first day that is `day` or later. */
function firstFrom({ every, startsOn }: Plan, day: Day): Day {
  if (every === 'week') return startsOn + 7 * Math.ceil((day - startsOn) / 7);
  let months = Math.floor((day - startsOn) / 31);
  while (monthsAfter(startsOn, months) < day) months++;
  return monthsAfter(startsOn, months);
}

export function startPlan(world: World, account: Account, asked: Pick<Plan, 'metal' | 'rial' | 'every'>): Ruling {
  return {
    refusals: { below_minimum: metalFor(asked.rial, marketTerms(world, asked.metal, 'buy')) < MINIMUM_MG },
    apply(id) {
      const today = dayOf(world.now);
      const plan: Plan = { ...asked, id, account, startsOn: today, nextOn: today, state: 'active', lastResult: null };
      world.plans.push(plan);
      return planView(plan);
    },
  };
}

export function changePlan(world: World, plan: Plan, action: (typeof planActions)[number]): Ruling {
  const today = dayOf(world.now);
  return {
    refusals: { already_decided: plan.state === 'cancelled' },
    apply() {
      if (action === 'skip') plan.nextOn = firstFrom(plan, Math.max(today, plan.nextOn) + 1);
      else {
        if (action === 'resume' && plan.state === 'paused') plan.nextOn = firstFrom(plan, Math.max(today, plan.nextOn));
        plan.state = ({ pause: 'paused', resume: 'active', cancel: 'cancelled' } as const)[action];
      }
      return planView(plan);
    },
  };
}

/** A plan that is due buys once, however many periods have passed. It waits for a price or for metal, but not for money. */
export function runPlans(world: World): void {
  const today = dayOf(world.now);
  for (const metal of metals.filter((candidate) => isTrading(world, candidate)))
    for (const plan of world.plans) {
      if (plan.metal !== metal || plan.state !== 'active' || plan.nextOn > today) continue;
      const purchase = placeOrder(world, plan.account, {
        metal,
        side: 'buy',
        type: 'market',
        amount: { rial: plan.rial },
      });
      const reasons = reasonsOf(purchase);
      if (reasons.join() === 'vault_short') continue;
      if (reasons.length === 0) purchase.apply('');
      plan.lastResult = reasons.length === 0 ? 'bought' : 'short';
      plan.nextOn = firstFrom(plan, today + 1);
      world.note(`plan ${plan.lastResult}`);
    }
}

export function planView({ id, state, nextOn, lastResult }: Plan): object {
  return { id, state, nextOn: isoDay(nextOn), lastResult };
}
