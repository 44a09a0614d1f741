import { formatGrams, formatRial, type Language, metalName, type Text } from '@goldsilver/domain/format';
import { metals } from '@goldsilver/domain/money';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';
import { accountNames } from './accounts.ts';

const MAX_FINDINGS_EACH = 20;

/** Gives a sentence for each thing wrong, and nothing when all is well. */
export type BooksCheck = (db: Db) => Promise<Text[]>;

export interface Difference {
  /** Rials or milligrams. PostgreSQL gives a sum as text. */
  amount: string;
}

/** `faults` selects a row for each thing wrong. */
export function booksCheck<Row>(faults: RawBuilder<Row>, describe: (row: Row) => Text): BooksCheck {
  return async (db) => {
    const { rows } = await sql<Row>`select * from (${faults}) found limit ${MAX_FINDINGS_EACH}`.execute(db);
    return rows.map(describe);
  };
}

/** A damaged row may hold any word for its asset or account, and must still be reported. */
export function persianAmount(amount: Difference['amount'], asset: string): string {
  if (asset === 'rial') return formatRial(BigInt(amount), 'fa');
  const metal = metals.find((known) => known === asset);
  return `${formatGrams(BigInt(amount), 'fa')} ${metal ? metalName(metal, 'fa') : asset}`;
}

export function persianAccount(account: string): string {
  return (accountNames as Record<string, Text>)[account]?.fa ?? account;
}

export function reportFindings(findings: Text[], language: Language): { ok: boolean; problems: string[] } {
  return { ok: findings.length === 0, problems: findings.map((finding) => finding[language]) };
}
