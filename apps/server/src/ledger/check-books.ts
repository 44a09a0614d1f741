import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';

const MAX_PROBLEMS_EACH = 20;

/** A feature's part of the books check. */
export interface BooksRules {
  /** Rows of `user_id, asset, amount`: the locks that this feature's open rows explain. */
  locks?: RawBuilder<unknown>;
  /** Queries that return a `problem` sentence for each thing wrong, and nothing when all is well. */
  checks?: RawBuilder<unknown>[];
}

export interface BooksReport {
  ok: boolean;
  problems: string[];
}

const ledgerChecks = [
  sql`select format('Entry %s is out by %s %s', entry_id, sum(amount), asset) as problem
      from postings group by entry_id, asset having sum(amount) <> 0`,
  sql`select format('The %s of customer %s differs from its %s postings by %s', account, user_id, asset, sum(amount)) as problem
      from (
        select user_id, account, asset, amount from postings where user_id is not null
        union all select user_id, 'wallet', 'rial', -balance from wallets
        union all select user_id, 'debt', 'rial', debt from wallets
        union all select user_id, 'holding', metal, -balance from holdings
      ) sides group by user_id, account, asset having sum(amount) <> 0`,
  sql`select format('The total of %s differs from its %s postings by %s', account, asset, sum(amount)) as problem
      from (select account, asset, amount from postings union all select account, asset, -balance from account_totals) sides
      group by account, asset having sum(amount) <> 0`,
  sql`select format('%s mg more %s is owed than is held', sum(balance), asset) as problem
      from account_totals where account in ('holding', 'undelivered', 'vault') group by asset having sum(balance) > 0`,
  sql`select format('The empty %s holding of customer %s has a cost', metal, user_id) as problem
      from holdings where balance = 0 and cost_rial <> 0`,
];

function lockCheck(explained: RawBuilder<unknown>[]): RawBuilder<unknown> {
  const locked = [
    sql`select user_id, 'rial' as asset, -locked as amount from wallets`,
    sql`select user_id, metal, -locked from holdings`,
  ];
  return sql`select format('The %s lock of customer %s differs from what is open by %s', asset, user_id, sum(amount)) as problem
    from (${sql.join(
      [...locked, ...explained].map((part) => sql`(${part})`),
      sql` union all `,
    )}) sides
    group by user_id, asset having sum(amount) <> 0`;
}

/** Recomputes everything from the postings and the open rows, in one snapshot, while trading goes on. */
export function checkBooks(db: Db, rules: BooksRules[]): Promise<BooksReport> {
  const checks = [
    ...ledgerChecks,
    lockCheck(rules.flatMap(({ locks }) => locks ?? [])),
    ...rules.flatMap(({ checks }) => checks ?? []),
  ];
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      await sql`set local statement_timeout = 0`.execute(trx);
      const problems: string[] = [];
      for (const check of checks) {
        const { rows } = await sql<{
          problem: string;
        }>`select problem from (${check}) found limit ${MAX_PROBLEMS_EACH}`.execute(trx);
        problems.push(...rows.map(({ problem }) => problem));
      }
      return { ok: problems.length === 0, problems };
    });
}
