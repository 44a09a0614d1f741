import { formatRial } from '@goldsilver/domain/format';
import { defineCommand, line } from '../../ledger/index.ts';
import { alreadyDecided } from '../../platform/refusal.ts';
import { getDeposit } from './read-deposit.ts';
import type { Deposit } from './tables.ts';

/** Even a deposit given up as failed is credited once the gateway has verified it, since the money was taken. */
export const creditDeposit = defineCommand<{ id: string; userId: string; receipt: string }, Deposit, null>({
  name: 'deposits.credit',
  guard: 'verified',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getDeposit(db, input.id),
  decide({ id, userId, receipt }, { loaded: { status, amount_rial }, changes, now }) {
    if (status === 'settled') return alreadyDecided();
    changes.post('deposit', [line.wallet(userId, amount_rial), line.dealer('gateway', 'rial', -amount_rial)]);
    changes.update('deposits', { id }, { status: 'settled', receipt, problem: null, settled_at: now });
    changes.conclude(id, 'settled');
    const body = {
      en: `${formatRial(amount_rial, 'en')} is in your wallet.`,
      fa: `${formatRial(amount_rial, 'fa')} به کیف پول شما واریز شد.`,
    };
    changes.notify({
      userId,
      kind: 'deposits',
      title: { en: 'Deposit received', fa: 'واریز انجام شد' },
      body,
      link: `/deposits/${id}`,
    });
    return null;
  },
});

export const failDeposit = defineCommand<
  { id: string; userId: string; reason?: string },
  Deposit,
  Record<string, never>
>({
  name: 'deposits.fail',
  guard: 'verified',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getDeposit(db, input.id),
  decide(input, { loaded, changes }) {
    if (loaded.status !== 'pending') return alreadyDecided();
    changes.update('deposits', { id: input.id }, { status: 'failed' });
    changes.conclude(input.id, 'failed');
    changes.audit = { before: { status: 'pending', problem: loaded.problem }, after: { ...input, status: 'failed' } };
    return {};
  },
});
