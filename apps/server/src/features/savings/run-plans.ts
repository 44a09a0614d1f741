import { tehranDay } from '@goldsilver/domain/calendar';
import { formatGrams, formatRial, metalName } from '@goldsilver/domain/format';
import { fromGrams, metals } from '@goldsilver/domain/money';
import { sql } from 'kysely';
import { defineCommand, systemCaller } from '../../ledger/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Notice } from '../../platform/outbox.ts';
import { Refusal } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { loadMarket, tradablePrice } from '../prices/index.ts';
import { type Desk, decideMarketOrder, loadDesk, type OrderView } from '../trading/index.ts';
import { dayAfter } from './plans.ts';
import type { Plan } from './tables.ts';

/** Refusals that use the period up. Any other, such as a stale price, is waited out. */
const MISSED = ['insufficient_funds', 'below_minimum'];

/** Plans in one commit: a month's first day can have a hundred thousand. */
const CHUNK = 200;

function outcomeNotice({ user_id: userId, metal, amount_rial }: Plan, order: OrderView | Refusal): Notice {
  if (order instanceof Refusal) {
    const title = { en: 'Your savings plan could not buy', fa: 'خرید خودکار این دوره انجام نشد' };
    return { userId, kind: 'savings', title, body: order.text, link: '/plans', sms: true };
  }
  const milligrams = fromGrams(order.grams);
  const body = {
    en: `${formatGrams(milligrams, 'en')} of ${metal}, for up to ${formatRial(amount_rial, 'en')}.`,
    fa: `${formatGrams(milligrams, 'fa')} ${metalName(metal, 'fa')}، با سقف ${formatRial(amount_rial, 'fa')}.`,
  };
  const title = { en: 'Your savings plan bought', fa: 'خرید خودکار انجام شد' };
  return { userId, kind: 'savings', title, body, link: `/orders/${order.id}` };
}

/** The purchase and the plan's next day commit together, so a period buys once. After downtime it buys once, not once for each period. */
const buyForPlans = defineCommand<Pick<Plan, 'id' | 'user_id'>[], Desk & { plans: Plan[] }, null>({
  name: 'savings.buyForPlans',
  guard: 'spend',
  customers: (due) => due.map(({ user_id }) => user_id),
  async load(db, [{ input: due }], moment) {
    const [{ rows }, desk] = await Promise.all([
      sql<Plan>`select * from savings_plans where id = any(${due.map(({ id }) => id)}) order by id`.execute(db),
      loadDesk(
        db,
        due.map(({ user_id }) => user_id),
        [],
        moment,
      ),
    ]);
    return { ...desk, plans: rows };
  },
  decide(_due, decision) {
    const { loaded, changes, now } = decision;
    const today = tehranDay(now);
    for (const plan of loaded.plans.filter(({ state, next_on }) => state === 'active' && next_on <= today)) {
      const order = decideMarketOrder(
        { metal: plan.metal, side: 'buy', type: 'market', amountRial: plan.amount_rial },
        { ...decision, userId: plan.user_id },
      );
      if (order instanceof Refusal && !MISSED.includes(order.code)) continue;
      const last_result = order instanceof Refusal ? 'short' : 'bought';
      changes.update('savings_plans', { id: plan.id }, { next_on: dayAfter(plan, today), last_result });
      changes.notify(outcomeNotice(plan, order));
    }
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
      const due = await db
        .selectFrom('savings_plans')
        .innerJoin('users', 'users.id', 'user_id')
        .select(['savings_plans.id', 'user_id'])
        .where('state', '=', 'active')
        .where('next_on', '<=', tehranDay(now))
        .where('metal', '=', metal)
        .where('frozen_at', 'is', null)
        .orderBy('savings_plans.id')
        .execute();
      for (let first = 0; first < due.length; first += CHUNK)
        await runner.run(buyForPlans, due.slice(first, first + CHUNK), systemCaller());
    }
  },
};
