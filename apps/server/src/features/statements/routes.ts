import { formatDateTime, formatDay, gramsFigure, moneyFigure } from '@goldsilver/domain/format';
import { toGrams } from '@goldsilver/domain/money';
import { trackingNumber } from '@goldsilver/domain/tracking';
import { z } from 'zod';
import { entryNames } from '../../ledger/index.ts';
import { field, saying, wire } from '../../platform/api/fields.ts';
import { factsTable, rowsTable, sendPage } from '../../platform/api/html-page.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import { markup } from '../../platform/markup.ts';
import { sendTable } from '../../platform/spreadsheets/export-table.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { type Amounts, readStatement } from './read-statement.ts';
import { readValueHistory } from './value-history.ts';

const words = {
  en: {
    title: 'Statement',
    holder: 'Account',
    from: 'From',
    to: 'To',
    opening: 'Opening balance',
    closing: 'Closing balance',
    header: ['Time', 'Entry', 'Tracking number', 'Rials', 'Gold (g)', 'Silver (g)'],
  },
  fa: {
    title: 'صورت‌حساب',
    holder: 'صاحب حساب',
    from: 'از',
    to: 'تا',
    opening: 'ماندهٔ آغاز دوره',
    closing: 'ماندهٔ پایان دوره',
    header: ['زمان', 'شرح', 'شمارهٔ پیگیری', 'ریال', 'طلا (گرم)', 'نقره (گرم)'],
  },
};

const period = z
  .object({ from: field.day, to: field.day, format: z.enum(['html', 'xlsx']) })
  .refine(
    ({ from, to }) => from <= to,
    saying({ en: 'The period ends before it begins.', fa: 'پایان بازه پیش از آغاز آن است.' }, 'to'),
  );

export function routes(api: Api, { db, clock }: Services): void {
  api.get(
    '/portfolio/history',
    route('customer', 'Net worth by day, against money put in', {
      response: {
        200: z.object({ items: z.array(z.object({ day: wire.day, valueRial: wire.rial, putInRial: wire.rial })) }),
      },
    }),
    async ({ customer }) => ({
      items: (await readValueHistory(db, customer.id, clock.now())).map(({ day, valueRial, putInRial }) => ({
        day,
        valueRial: String(valueRial),
        putInRial: String(putInRial),
      })),
    }),
  );

  api.get(
    '/statement',
    route('customer', 'A statement, as a printable page or xlsx', { querystring: period }),
    async (request, reply) => {
      const [{ from, to, format }, language] = [request.query, languageOf(request)];
      const say = words[language];
      const [user, { opening, entries, closing }] = await Promise.all([
        getUser(db, request.customer.id),
        readStatement(db, request.customer.id, from, to),
      ]);
      const rows: [string[], Amounts][] = [
        [[formatDay(from, language), say.opening, ''], opening],
        ...entries.map((entry): [string[], Amounts] => [
          [formatDateTime(entry.at, language), entryNames[entry.kind][language], trackingNumber(entry.id)],
          entry,
        ]),
        [[formatDay(to, language), say.closing, ''], closing],
      ];
      if (format === 'xlsx') {
        const cells = rows.map(([text, { rial, gold, silver }]) => [
          ...text,
          ...[String(rial), toGrams(gold), toGrams(silver)].map((number) => ({ number })),
        ]);
        return sendTable(reply, 'statement', [[say.header, ...cells]], { format, rightToLeft: language === 'fa' });
      }
      const head = factsTable([
        [say.holder, user.full_name ?? user.phone],
        [say.from, formatDay(from, language)],
        [say.to, formatDay(to, language)],
      ]);
      const table = rowsTable(
        say.header,
        rows.map(([text, { rial, gold, silver }]) => [
          ...text,
          moneyFigure(rial, language, 'rial'),
          gramsFigure(gold, language),
          gramsFigure(silver, language),
        ]),
      );
      return sendPage(reply, { language, title: say.title, body: markup`${head}${table}` });
    },
  );
}
