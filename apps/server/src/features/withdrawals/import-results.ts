import { sum } from '@goldsilver/domain/money';
import { trackedInstant } from '@goldsilver/domain/tracking';
import { compact, type Parsed, understood, unreadable } from '@goldsilver/domain/typing';
import { operatorCaller } from '../../ledger/index.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import type { Api } from '../../platform/api/routes.ts';
import { idFor } from '../../platform/ids.ts';
import { oneOf, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import type { Services } from '../feature.ts';
import { propose } from '../operators/index.ts';
import { checkResults, type FileRow, matchResults } from './match-results.ts';
import { payaReturn, type ResultRow, recordInParts } from './record-results.ts';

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

/** No bank publishes a results format, so this one is ours: the batch's own table, with its last column filled in. */
export function importResultsRoute(api: Api, services: Services): void {
  importRoute<FileRow>(api, {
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
      const [caller, matches] = [operatorCaller(request), await matchResults(services.db, rows)];
      const withResult = (wanted: FileRow['result']): (ResultRow & { rial: bigint })[] =>
        rows
          .filter(({ result }) => result === wanted)
          .flatMap(({ row, note }) =>
            (matches.get(row) ?? []).map(({ id, user_id, amount_rial }) => ({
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
