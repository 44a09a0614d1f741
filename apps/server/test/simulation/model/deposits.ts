import { record } from './account.ts';
import { MINUTE_MS } from './calendar.ts';
import type { Account, Deposit, Ruling, World } from './world.ts';

export const DEPOSIT_LIMITS = { least: 10_000n, most: 4_000_000_000n };
/** The sandbox's gateway refunds a payment that is not finished by then. */
const EXPIRY_MS = 50 * MINUTE_MS;

export function startDeposit(world: World, account: Account, rial: bigint): Ruling {
  return {
    refusals: { below_minimum: rial < DEPOSIT_LIMITS.least, above_maximum: rial > DEPOSIT_LIMITS.most },
    apply(id) {
      const row = record(account, { type: 'deposit', status: 'pending', rial });
      const deposit: Deposit = { id, rial, startedAt: world.now, atGateway: 'open', row };
      account.deposits.push(deposit);
      return depositView(deposit);
    },
  };
}

/** The gateway has answered about this deposit. Money that it took is credited once, however late. */
export function verifyDeposit(world: World, account: Account, { rial, startedAt, atGateway, row }: Deposit): void {
  if (atGateway === 'paid' && row.status !== 'settled') {
    world.note(row.status === 'failed' ? 'deposit credited after expiry' : 'deposit credited');
    account.rial += rial;
    row.status = 'settled';
  } else if (row.status === 'pending' && (atGateway === 'declined' || world.now - startedAt > EXPIRY_MS)) {
    world.note('deposit failed');
    row.status = 'failed';
  }
}

export function sweepDeposits(world: World): void {
  for (const account of world.accounts)
    for (const deposit of account.deposits)
      if (deposit.row.status === 'pending') verifyDeposit(world, account, deposit);
}

export function depositView({ id, rial, row }: Deposit): object {
  return { id, status: row.status, amountRial: String(rial) };
}
