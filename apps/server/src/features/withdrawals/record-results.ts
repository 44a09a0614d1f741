import { formatNumber, formatRial } from '@goldsilver/domain/format';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Caller, defineCommand, inParts, line, type Runner } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { idFor } from '../../platform/ids.ts';
import type { Notice } from '../../platform/outbox.ts';
import { alreadyDecided, Refusal } from '../../platform/refusal.ts';
import { defineApproval } from '../feature.ts';
import type { Withdrawal } from './tables.ts';

const resultRow = z.object({ id: field.id, userId: field.id, note: z.string() });
export type ResultRow = z.output<typeof resultRow>;
type Result = 'settled' | 'returned';

/** A settled row can still come back; a returned one is final, so it refunds once. */
export function canBecome(result: Result, state: Withdrawal['state']): boolean {
  return state === 'sentToPaya' || (result === 'returned' && state === 'settled');
}

function resultNotice({ id, user_id, amount_rial }: Withdrawal, result: Result): Notice {
  const [en, fa] = [formatRial(amount_rial, 'en'), formatRial(amount_rial, 'fa')];
  const words = {
    settled: {
      title: { en: 'Withdrawal paid', fa: 'برداشت انجام شد' },
      body: { en: `${en} was paid to your bank account.`, fa: `${fa} به حساب بانکی شما واریز شد.` },
    },
    returned: {
      title: { en: 'Withdrawal returned', fa: 'مبلغ برداشت به کیف پول برگشت' },
      body: {
        en: `The bank returned ${en}, and it is back in your wallet.`,
        fa: `بانک ${fa} را برگرداند و این مبلغ به کیف پول شما بازگشت.`,
      },
    },
  };
  return {
    userId: user_id,
    kind: 'withdrawals',
    ...words[result],
    link: `/withdrawals/${id}`,
    sms: result === 'returned',
  };
}

export const recordResults = defineCommand<{ result: Result; rows: ResultRow[] }, Withdrawal[], { recorded: number }>({
  name: 'withdrawals.recordResults',
  guard: 'send',
  customers: ({ rows }) => rows.map(({ userId }) => userId),
  load: async (db, [{ input }]) =>
    (await sql<Withdrawal>`select * from withdrawals where id = any(${input.rows.map(({ id }) => id)})`.execute(db))
      .rows,
  decide({ result, rows }, { loaded, changes, now }) {
    const notes = new Map(rows.map(({ id, note }) => [id, note]));
    const open = loaded.filter(({ state }) => canBecome(result, state));
    if (open.length === 0) return alreadyDecided();
    for (const withdrawal of open) {
      const { id, user_id, amount_rial, state } = withdrawal;
      const from = line.dealer(state === 'settled' ? 'bank' : 'paya', 'rial', -amount_rial);
      if (result === 'settled') changes.post('withdrawal_paid', [from, line.dealer('bank', 'rial', amount_rial)]);
      else changes.post('withdrawal_return', [from, line.wallet(user_id, amount_rial)]);
      changes.update('withdrawals', { id }, { state: result, note: notes.get(id) || null, concluded_at: now });
      changes.conclude(id, result === 'settled' ? 'settled' : 'failed');
      changes.notify(resultNotice(withdrawal, result));
    }
    changes.audit = {
      subjectId: open[0]?.batch_id ?? undefined,
      after: { result, withdrawals: open.map(({ id }) => id) },
    };
    return { recorded: open.length };
  },
});

/** A long file is recorded in parts, so that no commit keeps trades waiting. Running it again finishes what is left. */
export async function recordInParts(runner: Runner, result: Result, rows: ResultRow[], caller: Caller): Promise<void> {
  async function record(part: ResultRow[]): Promise<number> {
    const requestId = idFor(caller.requestId, ...part.map(({ id }) => id));
    try {
      return (await runner.run(recordResults, { result, rows: part }, { ...caller, requestId })).recorded;
    } catch (error) {
      if (error instanceof Refusal && error.code === alreadyDecided().code) return 0;
      throw error;
    }
  }
  const recorded = await inParts(rows, ({ userId }) => userId, record);
  if (!recorded.some(Boolean)) throw alreadyDecided();
}

export const payaReturn = defineApproval({
  kind: 'withdrawals.return',
  roles: ['finance'],
  input: z.object({ rows: z.array(resultRow), totalRial: field.rial }),
  describe: ({ rows, totalRial }) => ({
    en: `Refund ${formatRial(totalRial, 'en')} that Paya returned (rows: ${rows.length}). ${rows[0]?.note ?? ''}`,
    fa: `بازگشت ${formatRial(totalRial, 'fa')} برگشتی پایا به کیف پول (${formatNumber(rows.length, 'fa')} ردیف). ${rows[0]?.note ?? ''}`,
  }),
  apply: ({ runner }, { rows }, caller) => recordInParts(runner, 'returned', rows, caller),
});
