import { metals } from '@goldsilver/domain/money';
import type { Selectable } from 'kysely';
import type { Pipeline, Statement } from '../platform/database/pipeline.ts';
import type { Tables } from '../platform/database/tables.ts';
import type { Account, Asset } from './accounts.ts';
import { type Balances, type Holding, toHolding } from './balances.ts';
import type { Writes } from './writes.ts';

type RowOf<Name extends keyof Tables> = Selectable<Tables[Name]>;
export type TotalKey = `${Account} ${Asset}`;

export interface LockedCustomer {
  readonly stored: Balances;
  /** After the calls decided so far. Balances are replaced, never changed in place. */
  current: Balances;
  requests: { minute: number; count: number };
}

/** What one batch holds the locks on. Nothing is kept between batches. */
export interface LockedBooks {
  customers: Map<string, LockedCustomer>;
  /** Customers who exist but whom another transaction holds. */
  busy: Set<string>;
  /** As read: all of them when locked, and otherwise only the free metal. */
  totals: Map<TotalKey, bigint>;
  totalChanges: Map<TotalKey, bigint>;
}

const LOCK_WALLETS = 'select * from wallets where user_id = any($1) order by user_id for no key update';
const LOCK_TOTALS = 'select * from account_totals order by account, asset for no key update';
const READ_FREE_METAL = "select * from account_totals where account = 'free_metal'";
const ADD_TO_TOTALS = `update account_totals total set balance = total.balance + change.amount
  from unnest($1::text[], $2::text[], $3::int8[]) change (account, asset, amount)
  where total.account = change.account and total.asset = change.asset`;

/**
 * Sends its statements before it returns, so that whatever the caller sends next is read under the locks.
 * Holdings need their own statement: after waiting for a lock, PostgreSQL rereads only the locked row of a join.
 */
export async function lockBooks(
  pipeline: Pipeline,
  userIds: string[],
  options: { wait: boolean; totals: boolean },
): Promise<LockedBooks> {
  const [wallets, holdings, totals] = await Promise.all([
    pipeline.query<RowOf<'wallets'>>({
      sql: options.wait ? LOCK_WALLETS : `${LOCK_WALLETS} skip locked`,
      parameters: [userIds],
    }),
    pipeline.query<RowOf<'holdings'>>({ sql: 'select * from holdings where user_id = any($1)', parameters: [userIds] }),
    pipeline.query<RowOf<'account_totals'>>({ sql: options.totals ? LOCK_TOTALS : READ_FREE_METAL, parameters: [] }),
  ]);

  const held = { gold: new Map<string, Holding>(), silver: new Map<string, Holding>() };
  for (const row of holdings) held[row.metal].set(row.user_id, toHolding(row));
  const busy = new Set(held.gold.keys());
  const customers = new Map<string, LockedCustomer>();
  for (const { user_id, balance, locked, debt, request_minute, request_count } of wallets) {
    const [gold, silver] = [held.gold.get(user_id), held.silver.get(user_id)];
    if (!gold || !silver) throw new Error(`Customer ${user_id} has a wallet without holdings`);
    const stored = { rial: { balance, locked, debt }, gold, silver };
    customers.set(user_id, { stored, current: stored, requests: { minute: request_minute, count: request_count } });
    busy.delete(user_id);
  }
  return {
    customers,
    busy,
    totals: new Map(totals.map((row) => [`${row.account} ${row.asset}`, row.balance])),
    totalChanges: new Map(),
  };
}

export function writeBalances({ customers }: LockedBooks, writes: Writes): void {
  for (const [user_id, { stored, current, requests }] of customers) {
    const { balance, locked, debt } = current.rial;
    writes.update(
      'wallets',
      { user_id },
      { balance, locked, debt, request_minute: requests.minute, request_count: requests.count },
    );
    for (const metal of metals) {
      const holding = current[metal];
      if (holding === stored[metal]) continue;
      writes.update(
        'holdings',
        { user_id, metal },
        {
          balance: holding.balance,
          locked: holding.locked,
          cost_rial: holding.costRial,
          realised_rial: holding.realisedRial,
          commission_rial: holding.commissionRial,
        },
      );
    }
  }
}

/** Every batch wants these rows, so they are written last, and in one order so that batches cannot deadlock. */
export function totalsStatements({ totalChanges }: LockedBooks): Statement[] {
  const keys = [...totalChanges.keys()].sort();
  if (keys.length === 0) return [];
  const part = (index: number): unknown[] => keys.map((key) => key.split(' ')[index]);
  return [{ sql: ADD_TO_TOTALS, parameters: [part(0), part(1), keys.map((key) => totalChanges.get(key))] }];
}
