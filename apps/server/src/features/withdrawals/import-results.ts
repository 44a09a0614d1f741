import { sum } from '@goldsilver/domain/money';
import { trackedInstant } from '@goldsilver/domain/tracking';
import { compact, type Parsed, understood, unreadable } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { operatorCaller } from '../../ledger/index.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import type { Api } from '../../platform/api/routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt, idFor } from '../../platform/ids.ts';
import { type ImportedTable, oneOf, sift, siftRepeats, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import type { Services } from '../feature.ts';
import { propose } from '../operators/index.ts';
import { referenceOf } from './batch-files.ts';
import { canBecome, payaReturn, type ResultRow, recordInParts } from './record-results.ts';
import type { Withdrawal } from './tables.ts';

interface Row {
  reference: string;
  result: 'settled' | 'returned';
  note: string;
}

function parseReference(text: string): Parsed<string> {
  const digits = compact(text).replace(/^w/i, '');
  return trackedInstant(digits)
    ? understood(`W${digits}`)
    : unreadable(
        'bad_reference',
        'A reference is W and fifteen digits, as in the batch file.',
        'شناسه، مانند فایل دسته، حرف W و ۱۵ رقم است.',
      );
}

async function findByReference(db: Db, rows: Row[]): Promise<Map<string, Withdrawal[]>> {
  const instants = [...new Set(rows.map(({ reference }) => trackedInstant(reference.slice(1))?.getTime() ?? 0))];
  const idsAt = (later: number): string[] => instants.map((instant) => firstIdAt(new Date(instant + later)));
  const found =
    await sql<Withdrawal>`select withdrawals.* from unnest(${idsAt(0)}::uuid[], ${idsAt(1)}::uuid[]) span (first, next)
    join withdrawals on id >= first and id < next where batch_id is not null`.execute(db);
  return Map.groupBy(found.rows, ({ id }) => referenceOf(id));
}

async function checkResults(db: Db, table: ImportedTable<Row>): Promise<ImportedTable<Row>> {
  const known = await findByReference(db, table.rows);
  return sift(
    siftRepeats(table, 'reference', ({ reference }) => reference),
    ({ reference, result }) => {
      const [withdrawal, twin] = known.get(reference) ?? [];
      if (!withdrawal)
        return {
          column: 'reference',
          code: 'unknown',
          text: { en: 'No batch has this row.', fa: 'این ردیف در هیچ دسته‌ای نیست.' },
        };
      if (twin)
        return {
          column: 'reference',
          code: 'ambiguous',
          text: {
            en: 'Two rows share this reference. Record it by hand.',
            fa: 'دو ردیف این شناسه را دارند. نتیجه را دستی ثبت کنید.',
          },
        };
      return canBecome(result, withdrawal.state)
        ? undefined
        : {
            column: 'result',
            code: 'already_recorded',
            text: { en: 'Its result is already recorded.', fa: 'نتیجهٔ این ردیف پیش‌تر ثبت شده است.' },
          };
    },
  );
}

/** No bank publishes a results format, so this one is ours: the batch's own table, with its last column filled in. */
export function importResultsRoute(api: Api, services: Services): void {
  importRoute<Row>(api, {
    url: '/operator/paya/import',
    roles: ['finance'],
    summary: 'Import Paya results. Returns wait for a second operator',
    columns: {
      reference: {
        label: { en: 'Reference', fa: 'شناسه' },
        aliases: ['tracking number', 'شمارهٔ پیگیری'],
        parse: parseReference,
        example: 'W221300000000123',
      },
      result: {
        label: { en: 'Result', fa: 'نتیجه' },
        aliases: ['state', 'status', 'وضعیت'],
        parse: oneOf({
          settled: ['موفق', 'paid', 'واریز شد', 'تسویه شده'],
          returned: ['برگشتی', 'rejected', 'برگشت', 'ناموفق'],
        }),
        example: 'settled',
      },
      note: { label: { en: 'Note', fa: 'توضیح' }, parse: textUpTo(500), blank: '', example: '' },
    },
    check: (table) => checkResults(services.db, table),
    async store(rows, request) {
      const [caller, known] = [operatorCaller(request), await findByReference(services.db, rows)];
      const withResult = (wanted: Row['result']): (ResultRow & { rial: bigint })[] =>
        rows
          .filter(({ result }) => result === wanted)
          .flatMap(({ reference, note }) =>
            (known.get(reference) ?? []).map(({ id, user_id, amount_rial }) => ({
              id,
              userId: user_id,
              note,
              rial: amount_rial,
            })),
          );
      const [settled, returned] = [withResult('settled'), withResult('returned')];
      if (returned.length > 0) {
        const proposal = {
          rows: returned.map(({ rial: _rial, ...row }) => row),
          totalRial: String(sum(returned.map(({ rial }) => rial))),
        };
        await propose(services, payaReturn, proposal, { ...caller, requestId: idFor(caller.requestId, 'returns') });
      }
      if (settled.length > 0) await recordInParts(services.runner, 'settled', settled, caller);
    },
  });
}
