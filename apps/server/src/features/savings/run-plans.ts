import { tehranDay } from '@goldsilver/domain/calendar';
import { formatGrams, formatRial, metalName } from '@goldsilver/domain/format';
import { fromGrams, metals } from '@goldsilver/domain/money';
import { defineCommand, systemCaller } from '../../ledger/index.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Job } from '../../platform/jobs.ts';
import { alreadyDecided, ignoreRefusal, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { loadMarket, tradablePrice } from '../prices/index.ts';
import { type Desk, decideMarketOrder, loadDesk } from '../trading/index.ts';
import { dayAfter } from './plans.ts';
import type { Plan } from './tables.ts';

/** Refusals that use the period up. Any other, such as a stale price, is waited out. */
const MISSED = ['insufficient_funds', 'below_minimum'];

/** The purchase and the plan's next day commit together, so a period buys once. After downtime it buys once, not once for each period. */
const runPlan = defineCommand<{ id: string; userId: string }, Desk & { plan: Plan }, null>({
  name: 'savings.runPlan',
  guard: 'spend',
  customers: ({ userId }) => [userId],
  load: async (db, [{ input, userId }], moment) => ({
    plan: await getOwned(db, 'savings_plans', input.id),
    ...(await loadDesk(db, [userId], [], moment)),
  }),
  decide({ id, userId }, decision) {
    const {
      loaded: { plan },
      changes,
      now,
    } = decision;
    const { metal, amount_rial } = plan;
    if (plan.state !== 'active' || plan.next_on > tehranDay(now)) return alreadyDecided();
    const order = decideMarketOrder({ metal, side: 'buy', type: 'market', amountRial: amount_rial }, decision);
    if (order instanceof Refusal && !MISSED.includes(order.code)) return order;

    changes.update(
      'savings_plans',
      { id },
      { next_on: dayAfter(plan, tehranDay(now)), last_result: order instanceof Refusal ? 'short' : 'bought' },
    );
    if (order instanceof Refusal) {
      changes.notify({
        userId,
        kind: 'savings',
        title: { en: 'Your savings plan could not buy', fa: 'خرید خودکار این دوره انجام نشد' },
        body: order.text,
        link: '/plans',
        sms: true,
      });
      return null;
    }
    const milligrams = fromGrams(order.grams);
    const body = {
      en: `${formatGrams(milligrams, 'en')} of ${metal}, for up to ${formatRial(amount_rial, 'en')}.`,
      fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')}، با سقف ${formatRial(amount_rial, 'fa')}.`,
    };
    changes.notify({
      userId,
      kind: 'savings',
      title: { en: 'Your savings plan bought', fa: 'خرید خودکار انجام شد' },
      body,
      link: `/orders/${order.id}`,
    });
    return null;
  },
});

/** A plan is in no hurry, so it also waits out the wider spread of a shut market. A frozen account's plans wait too. */
export const runPlans: Job<Services> = {
  name: 'savings.runPlans',
  everySeconds: 60,
  async run({ db, clock, settings, runner }) {
    for (const metal of metals) {
      const [market, now] = [await loadMarket(db), clock.now()];
      if (market[metal]?.closed_since || tradablePrice(market, metal, 'buy', { now, settings }) instanceof Refusal)
        continue;
      const due = db
        .selectFrom('savings_plans')
        .innerJoin('users', 'users.id', 'user_id')
        .select(['savings_plans.id', 'user_id as userId'])
        .where('state', '=', 'active')
        .where('next_on', '<=', tehranDay(now))
        .where('metal', '=', metal)
        .where('frozen_at', 'is', null)
        .orderBy('savings_plans.id');
      for (const plan of await due.execute()) await runner.run(runPlan, plan, systemCaller()).catch(ignoreRefusal);
    }
  },
};
