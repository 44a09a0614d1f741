import type { Day } from '@goldsilver/domain/calendar';
import { formatDateTime, formatDay, gramsFigure, type Language, moneyFigure } from '@goldsilver/domain/format';
import { toGrams } from '@goldsilver/domain/money';
import { trackingNumber } from '@goldsilver/domain/tracking';
import type { FastifyReply } from 'fastify';
import { entryNames } from '../../ledger/index.ts';
import { factsTable, rowsTable, sendPage } from '../../platform/api/html-page.ts';
import { markup } from '../../platform/markup.ts';
import { sendTable } from '../../platform/spreadsheets/export-table.ts';
import type { Amounts, Statement } from './read-statement.ts';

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

interface Paper {
  holder: string;
  from: Day;
  to: Day;
  format: 'html' | 'xlsx';
  language: Language;
}

/** Only a trade's entry has the id of its receipt. Any other number would be one that support cannot find. */
function trackingOf({ id, kind }: Statement['entries'][number]): string {
  return kind === 'buy' || kind === 'sell' ? trackingNumber(id) : '';
}

export function sendStatement(
  reply: FastifyReply,
  { opening, entries, closing }: Statement,
  { holder, from, to, format, language }: Paper,
): FastifyReply {
  const say = words[language];
  const rows: [string[], Amounts][] = [
    [[formatDay(from, language), say.opening, ''], opening],
    ...entries.map((entry): [string[], Amounts] => [
      [formatDateTime(entry.at, language), entryNames[entry.kind][language], trackingOf(entry)],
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
    [say.holder, holder],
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
}
