import { addDays, addJalaliMonths, type Day, daysBetween, tehranDay } from '@goldsilver/domain/calendar';
import { milligramsFor } from '@goldsilver/domain/money';
import { z } from 'zod';
import { belowMinimum, defineCommand } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import { alreadyDecided } from '../../platform/refusal.ts';
import { loadMarket, type Market } from '../prices/index.ts';
import { commissionRate, minimumOrder } from '../trading/index.ts';
import { type PlanView, planView } from './plan-view.ts';
import { MAX_EACH, tooMany } from './refusals.ts';
import { type Plan, planPeriods } from './tables.ts';

export const planRequest = z.object({ metal: field.metal, amountRial: field.rial, every: z.enum(planPeriods) });
export const planActions = ['pause', 'resume', 'skip', 'cancel'] as const;

/** Counted from the start, so that a plan begun on the 31st returns to it after a shorter month. */
export function dayAfter({ every, starts_on }: Plan, day: Day): Day {
  const longestPeriod = every === 'week' ? 7 : 31;
  for (let period = Math.max(0, Math.floor(daysBetween(starts_on, day) / longestPeriod)); ; period++) {
    const due = every === 'week' ? addDays(starts_on, 7 * period) : addJalaliMonths(starts_on, period);
    if (due > day) return due;
  }
}

/** The PIN given here is the consent to every later purchase. The first is made today. */
export const startPlan = defineCommand<z.output<typeof planRequest>, [unknown[], Market], PlanView>({
  name: 'savings.startPlan',
  guard: 'spend',
  load: (db, [{ userId }]) =>
    Promise.all([
      db
        .selectFrom('savings_plans')
        .select('id')
        .where('user_id', '=', userId)
        .where('state', '<>', 'cancelled')
        .execute(),
      loadMarket(db),
    ]),
  decide({ metal, amountRial, every }, { userId, loaded: [plans, market], changes, settings, now }) {
    if (plans.length >= MAX_EACH) return tooMany();
    const price = market[metal]?.buy;
    if (
      price &&
      milligramsFor(amountRial, { side: 'buy', price, commissionPpm: settings.get(commissionRate) }) <
        settings.get(minimumOrder)
    )
      return belowMinimum(settings.get(minimumOrder));
    const plan: Plan = {
      id: changes.newId(),
      user_id: userId,
      metal,
      amount_rial: amountRial,
      every,
      starts_on: tehranDay(now),
      next_on: tehranDay(now),
      state: 'active',
      last_result: null,
    };
    changes.insert('savings_plans', plan);
    changes.enqueue('savings.runPlans');
    return planView(plan);
  },
});

export const changePlan = defineCommand<{ id: string; action: (typeof planActions)[number] }, Plan, PlanView>({
  name: 'savings.changePlan',
  guard: 'signed-in',
  load: (db, [{ input, userId }]) => getOwned(db, 'savings_plans', input.id, userId),
  decide({ id, action }, { loaded: plan, changes, now }) {
    if (plan.state === 'cancelled') return alreadyDecided();
    const today = tehranDay(now);
    const change = (
      {
        pause: { state: 'paused' },
        cancel: { state: 'cancelled' },
        skip: { next_on: dayAfter(plan, addDays(today, Math.max(0, daysBetween(today, plan.next_on)))) },
        // The periods that passed while it was paused are not made up.
        resume: {
          state: 'active',
          next_on: plan.state === 'paused' && plan.next_on < today ? dayAfter(plan, addDays(today, -1)) : plan.next_on,
        },
      } as const
    )[action];
    changes.update('savings_plans', { id }, change);
    return planView({ ...plan, ...change });
  },
});
