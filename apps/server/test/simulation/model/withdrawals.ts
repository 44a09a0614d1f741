import { freeRial, record } from './account.ts';
import { total } from './arithmetic.ts';
import { dayOf, isoDay, nextPayaCycle } from './calendar.ts';
import type { Account, Ruling, Withdrawal, World } from './world.ts';

export const MAX_WITHDRAWAL = 2_000_000_000n;

export function requestWithdrawal(world: World, account: Account, rial: bigint): Ruling {
  return {
    refusals: { above_maximum: rial > MAX_WITHDRAWAL, insufficient_funds: rial > freeRial(account) },
    apply(id) {
      const row = record(account, { type: 'withdraw', status: 'pending', rial });
      const cycleAt = nextPayaCycle(world.now, world.holidays);
      const withdrawal: Withdrawal = { id, rial, cycleAt, state: 'queued', row };
      account.withdrawals.push(withdrawal);
      return withdrawalView(withdrawal);
    },
  };
}

export function cancelWithdrawal(withdrawal: Withdrawal): Ruling {
  return {
    refusals: { already_decided: withdrawal.state !== 'queued' },
    apply() {
      withdrawal.state = 'cancelled';
      withdrawal.row.status = 'failed';
      return withdrawalView(withdrawal);
    },
  };
}

export function buildBatch(world: World): void {
  const amounts: bigint[] = [];
  for (const account of world.accounts)
    for (const withdrawal of account.withdrawals) {
      if (withdrawal.state !== 'queued' || withdrawal.cycleAt > world.now) continue;
      withdrawal.state = 'sentToPaya';
      account.rial -= withdrawal.rial;
      amounts.push(withdrawal.rial);
    }
  if (amounts.length === 0) return;
  world.batches.push({ rows: amounts.length, rial: total(amounts) });
  world.note('Paya batch built');
}

export function settleWithdrawal(withdrawal: Withdrawal): Ruling {
  return {
    refusals: { already_decided: withdrawal.state !== 'sentToPaya' },
    apply() {
      withdrawal.state = 'settled';
      withdrawal.row.status = 'settled';
      return {};
    },
  };
}

export function returnWithdrawal(world: World, account: Account, withdrawal: Withdrawal): Ruling {
  return {
    refusals: { already_decided: withdrawal.state !== 'sentToPaya' && withdrawal.state !== 'settled' },
    apply() {
      world.note(`Paya returned a ${withdrawal.state} row`);
      withdrawal.state = 'returned';
      withdrawal.row.status = 'failed';
      account.rial += withdrawal.rial;
      return {};
    },
  };
}

export function withdrawalView({ id, state, rial, cycleAt }: Withdrawal): object {
  return {
    id,
    state,
    amountRial: String(rial),
    cycleAt: new Date(cycleAt).toISOString(),
    cycleDate: isoDay(dayOf(cycleAt)),
  };
}
