import { trackedInstant } from '@goldsilver/domain/tracking';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import {
  type ImportedTable,
  type Numbered,
  type RowProblem,
  sift,
  siftRepeats,
} from '../../platform/spreadsheets/import-table.ts';
import { referenceOf } from './batch-files.ts';
import { canBecome } from './record-results.ts';
import type { Withdrawal } from './tables.ts';

export interface FileRow {
  reference: string;
  result: 'settled' | 'returned';
  note: string;
}

const problems = {
  unknown: {
    column: 'reference',
    code: 'unknown',
    text: { en: 'No batch has this row.', fa: 'این ردیف در هیچ دسته‌ای نیست.' },
  },
  ambiguous: {
    column: 'reference',
    code: 'ambiguous',
    text: {
      en: 'Two rows share this reference. Record it by hand.',
      fa: 'دو ردیف این شناسه را دارند. نتیجه را دستی ثبت کنید.',
    },
  },
  recorded: {
    column: 'result',
    code: 'already_recorded',
    text: { en: 'Its result is already recorded.', fa: 'نتیجهٔ این ردیف پیش‌تر ثبت شده است.' },
  },
} satisfies Record<string, Omit<RowProblem, 'row'>>;

async function findByReference(db: Db, rows: FileRow[]): Promise<Map<string, Withdrawal[]>> {
  const instants = [...new Set(rows.map(({ reference }) => trackedInstant(reference.slice(1))?.getTime() ?? 0))];
  const idsAt = (later: number): string[] => instants.map((instant) => firstIdAt(new Date(instant + later)));
  const found =
    await sql<Withdrawal>`select withdrawals.* from unnest(${idsAt(0)}::uuid[], ${idsAt(1)}::uuid[]) span (first, next)
    join withdrawals on id >= first and id < next where batch_id is not null`.execute(db);
  return Map.groupBy(found.rows, ({ id }) => referenceOf(id));
}

/**
 * Withdrawals of one millisecond can share a reference, as some do in a rush. Which is which does not matter when they
 * are in one batch and the file settles each of them. A return cannot be undone, so it is never guessed at.
 */
function areInterchangeable(rows: FileRow[], withdrawals: Withdrawal[]): boolean {
  return (
    rows.length === withdrawals.length &&
    rows.every(({ result }) => result === 'settled') &&
    withdrawals.every(({ batch_id }) => batch_id === withdrawals[0]?.batch_id)
  );
}

/** The withdrawals that each row of a results file could mean, by the row's number. */
export async function matchResults(db: Db, rows: Numbered<FileRow>[]): Promise<Map<number, Withdrawal[]>> {
  const known = await findByReference(db, rows);
  const matches = new Map<number, Withdrawal[]>();
  for (const [reference, same] of Map.groupBy(rows, (row) => row.reference)) {
    const withdrawals = known.get(reference) ?? [];
    const oneEach = areInterchangeable(same, withdrawals);
    for (const [index, { row }] of same.entries())
      matches.set(row, oneEach ? withdrawals.slice(index, index + 1) : withdrawals);
  }
  return matches;
}

export async function checkResults(db: Db, table: ImportedTable<FileRow>): Promise<ImportedTable<FileRow>> {
  const matches = await matchResults(db, table.rows);
  const rows = table.rows.map((row) => ({ ...row, meant: matches.get(row.row) ?? [] }));
  const checked = sift(
    siftRepeats({ ...table, rows }, 'reference', ({ reference, meant }) => meant[0]?.id ?? reference),
    ({ result, meant: [withdrawal, twin] }) => {
      if (!withdrawal) return problems.unknown;
      if (twin) return problems.ambiguous;
      return canBecome(result, withdrawal.state) ? undefined : problems.recorded;
    },
  );
  return { ...checked, rows: checked.rows.map(({ meant: _meant, ...row }) => row) };
}
