import type { Text } from '@goldsilver/domain/format';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';
import type { BooksCheck } from './findings.ts';
import { ledgerChecks, lockCheck } from './ledger-checks.ts';

/** A feature's part of the books check. */
export interface BooksRules {
  /** Rows of `user_id, asset, amount`: the locks that this feature's open rows explain. */
  locks?: RawBuilder<unknown>;
  checks?: BooksCheck[];
}

/** Recomputes everything from the postings and the open rows, in one snapshot, while trading goes on. */
export function checkBooks(db: Db, rules: BooksRules[]): Promise<Text[]> {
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
      const findings: Text[] = [];
      for (const check of checks) findings.push(...(await check(trx)));
      return findings;
    });
}
