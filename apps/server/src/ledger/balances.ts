import { type Balance, type Metal, metals, type Rial } from '@goldsilver/domain/money';
import type { Selectable } from 'kysely';
import type { Db, Tables } from '../platform/database/tables.ts';
import type { Account, Asset } from './accounts.ts';

export interface Wallet extends Balance {
  debt: Rial;
}

export interface Holding extends Balance {
  costRial: Rial;
  realisedRial: Rial;
  commissionRial: Rial;
}

export type Balances = { rial: Wallet } & Record<Metal, Holding>;

export function toHolding(row: Omit<Selectable<Tables['holdings']>, 'user_id' | 'metal'>): Holding {
  return {
    balance: row.balance,
    locked: row.locked,
    costRial: row.cost_rial,
    realisedRial: row.realised_rial,
    commissionRial: row.commission_rial,
  };
}

/** Makes a new customer's empty wallet and holdings. Call it in the transaction that makes the customer. */
export async function openAccounts(db: Db, userId: string): Promise<void> {
  await db.insertInto('wallets').values({ user_id: userId }).execute();
  await db
    .insertInto('holdings')
    .values(metals.map((metal) => ({ user_id: userId, metal })))
    .execute();
}

/** For showing, from one snapshot. A command gets its balances from the runner, under the lock. */
export async function readManyBalances(db: Db, userIds: readonly string[]): Promise<Map<string, Balances>> {
  const rows = await db
    .selectFrom('holdings')
    .innerJoin('wallets', 'wallets.user_id', 'holdings.user_id')
    .selectAll('holdings')
    .select(['wallets.balance as rial', 'wallets.locked as locked_rial', 'wallets.debt'])
    .where('holdings.user_id', 'in', userIds)
    .orderBy('metal')
    .execute();
  const balances = new Map<string, Balances>();
  for (const [userId, [gold, silver]] of Map.groupBy(rows, (row) => row.user_id)) {
    if (!gold || !silver) continue;
    const rial = { balance: gold.rial, locked: gold.locked_rial, debt: gold.debt };
    balances.set(userId, { rial, gold: toHolding(gold), silver: toHolding(silver) });
  }
  return balances;
}

export async function readBalances(db: Db, userId: string): Promise<Balances | undefined> {
  const [balances] = (await readManyBalances(db, [userId])).values();
  return balances;
}

/** Every account's running total, from one snapshot, with credits positive. */
export async function readTotals(db: Db): Promise<(account: Account, asset: Asset) => bigint> {
  const rows = await db.selectFrom('account_totals').selectAll().execute();
  return (account, asset) => rows.find((row) => row.account === account && row.asset === asset)?.balance ?? 0n;
}

/** Takes the lock that commands take, for a change to a customer that moves no money. `db` must be a transaction. */
export async function lockCustomer(db: Db, userId: string): Promise<void> {
  await db.selectFrom('wallets').select('user_id').where('user_id', '=', userId).forNoKeyUpdate().execute();
}
