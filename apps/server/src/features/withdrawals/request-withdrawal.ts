import { formatDateTime, formatRial } from '@goldsilver/domain/format';
import { nextCycle } from '@goldsilver/domain/paya';
import { sql } from 'kysely';
import { z } from 'zod';
import { defineCommand, type Moment, outsideLimits } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { alreadyDecided, Refusal } from '../../platform/refusal.ts';
import { loadWorkingDays } from '../calendar/index.ts';
import { loadUsableCards, type UsableCard } from '../cards/index.ts';
import type { User } from '../identity/index.ts';
import { loadServiceHalt } from '../prices/index.ts';
import { cutOffMinutes, cycles, maximumWithdrawal, minimumWithdrawal } from './settings.ts';
import type { Withdrawal } from './tables.ts';
import { type WithdrawalView, withdrawalView } from './withdrawal-view.ts';

export const withdrawalRequest = z.object({ amountRial: field.rial, cardId: field.id });

export async function loadNextCycle(db: Db, { now, settings }: Moment): Promise<Date> {
  return nextCycle(now, {
    cycles: settings.get(cycles),
    cutOffMinutes: settings.get(cutOffMinutes),
    isWorkingDay: await loadWorkingDays(db, now),
  });
}

export const requestWithdrawal = defineCommand<
  z.output<typeof withdrawalRequest>,
  { halted?: Refusal; cycleAt: Date; usableCard: UsableCard; payees: Map<string, string | null> },
  WithdrawalView
>({
  name: 'withdrawals.request',
  guard: 'send',
  // When people are afraid, they all ask for their money at once.
  batchSize: 500,
  async load(db, calls, moment) {
    const userIds = calls.map(({ userId }) => userId);
    const [halted, cycleAt, usableCard, { rows }] = await Promise.all([
      loadServiceHalt(db, 'withdrawals'),
      loadNextCycle(db, moment),
      loadUsableCards(
        db,
        calls.map(({ input }) => input.cardId),
      ),
      sql<Pick<User, 'id' | 'full_name'>>`select id, full_name from users where id = any(${userIds})`.execute(db),
    ]);
    return { halted, cycleAt, usableCard, payees: new Map(rows.map(({ id, full_name }) => [id, full_name])) };
  },
  decide({ amountRial, cardId }, { userId, loaded: { halted, cycleAt, usableCard, payees }, changes, settings, now }) {
    const card = usableCard(userId, cardId);
    if (card instanceof Refusal) return card;
    const refusal =
      halted ??
      outsideLimits(amountRial, settings.get(minimumWithdrawal), settings.get(maximumWithdrawal)) ??
      changes.shortOf(userId, 'rial', amountRial);
    if (refusal) return refusal;

    const shared = { id: changes.newId(), user_id: userId, card_id: card.id, amount_rial: amountRial };
    const withdrawal: Withdrawal = {
      ...shared,
      state: 'queued',
      iban: card.iban,
      payee: payees.get(userId) ?? '',
      cycle_at: cycleAt,
      batch_id: null,
      note: null,
      created_at: now,
      sent_at: null,
      concluded_at: null,
    };
    changes.lock(userId, 'rial', amountRial);
    changes.insert('withdrawals', withdrawal);
    changes.record({ ...shared, type: 'withdraw', status: 'pending' });
    const body = {
      en: `${formatRial(amountRial, 'en')} goes to your bank on ${formatDateTime(cycleAt, 'en')}.`,
      fa: `${formatRial(amountRial, 'fa')} در چرخهٔ ${formatDateTime(cycleAt, 'fa')} به بانک فرستاده می‌شود.`,
    };
    changes.notify({
      userId,
      kind: 'withdrawals',
      title: { en: 'Withdrawal requested', fa: 'درخواست برداشت ثبت شد' },
      body,
      link: `/withdrawals/${shared.id}`,
      sms: true,
    });
    return withdrawalView(withdrawal);
  },
});

export const cancelWithdrawal = defineCommand<{ id: string }, Withdrawal, WithdrawalView>({
  name: 'withdrawals.cancel',
  guard: 'signed-in',
  load: (db, [{ input, userId }]) => getOwned(db, 'withdrawals', input.id, userId),
  decide({ id }, { userId, loaded, changes, now }) {
    if (loaded.state !== 'queued') return alreadyDecided();
    const cancelled = { state: 'cancelled', concluded_at: now } as const;
    changes.unlock(userId, 'rial', loaded.amount_rial);
    changes.update('withdrawals', { id }, cancelled);
    changes.conclude(id, 'failed');
    return withdrawalView({ ...loaded, ...cancelled });
  },
});
