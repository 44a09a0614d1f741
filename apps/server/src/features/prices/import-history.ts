import { type Day, startOfDay } from '@goldsilver/domain/calendar';
import { formatDigits } from '@goldsilver/domain/format';
import { MAX_PRICE, type Metal, metals, type PricePerGram } from '@goldsilver/domain/money';
import { type Parsed, parseDate, parseRial, unreadable } from '@goldsilver/domain/typing';
import type { Db } from '../../platform/database/tables.ts';
import type { Settings } from '../../platform/settings.ts';
import {
  type ImportColumn,
  type ImportColumns,
  type ImportedTable,
  oneOf,
  type RowProblem,
  sift,
  siftRepeats,
} from '../../platform/spreadsheets/import-table.ts';
import { DAILY, storeCandles } from './candles.ts';
import { outlierFactor } from './settings.ts';

/** Closes on each side of a row that it is compared with. */
const NEIGHBOURS = 5;
const FIGURES = ['open', 'high', 'low', 'close'] as const;

export type HistoryRow = { metal: Metal; date: Day } & Record<(typeof FIGURES)[number], PricePerGram>;

function parsePrice(text: string): Parsed<PricePerGram> {
  const price = parseRial(text);
  return price.ok && (price.value === 0n || price.value > MAX_PRICE)
    ? unreadable(
        'not_a_price',
        'A price is above zero and has eleven digits at most.',
        'قیمت باید بیشتر از صفر و حداکثر یازده رقم باشد.',
      )
    : price;
}

const figure = (en: string, fa: string, ...aliases: string[]): ImportColumn<PricePerGram> => ({
  label: { en, fa },
  aliases,
  parse: parsePrice,
  example: '260000000',
});

export const metalColumn: ImportColumn<Metal> = {
  label: { en: 'Metal', fa: 'فلز' },
  parse: oneOf({ gold: ['طلا'], silver: ['نقره'] }),
  example: 'gold',
};

export const historyColumns: ImportColumns<HistoryRow> = {
  metal: metalColumn,
  date: { label: { en: 'Date', fa: 'تاریخ' }, parse: parseDate, example: '1405/10/15' },
  open: figure('Open', 'بازگشایی', 'باز', 'آغازین', 'اولین'),
  high: figure('High', 'بیشترین', 'بالاترین', 'سقف'),
  low: figure('Low', 'کمترین', 'پایین‌ترین', 'کف'),
  close: figure('Close', 'پایانی', 'بسته', 'آخرین'),
};

function neighbourMedians(rows: HistoryRow[]): Map<HistoryRow, PricePerGram | undefined> {
  const entries = metals.flatMap((metal) => {
    const series = rows.filter((row) => row.metal === metal).sort((a, b) => (a.date < b.date ? -1 : 1));
    return series.map((row, index) => {
      const closes = series.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1).map(({ close }) => close);
      // The row's own close is counted, so that one wild row cannot condemn its only neighbours.
      return [row, closes.length < 3 ? undefined : closes.sort((a, b) => Number(a - b))[closes.length >> 1]] as const;
    });
  });
  return new Map(entries);
}

function faultOf(
  row: HistoryRow,
  median: PricePerGram | undefined,
  today: Day,
  factor: bigint,
): Omit<RowProblem, 'row'> | undefined {
  if (row.date > today)
    return { column: 'date', code: 'in_future', text: { en: 'The date is in the future.', fa: 'تاریخ در آینده است.' } };
  const outside = FIGURES.find((name) => row[name] < row.low || row[name] > row.high);
  if (outside)
    return {
      column: outside,
      code: 'outside_range',
      text: { en: "It lies outside the row's low and high.", fa: 'بیرون از بازهٔ کمترین و بیشترین همان ردیف است.' },
    };
  const wild = median && FIGURES.findLast((name) => row[name] > factor * median || factor * row[name] < median);
  return wild
    ? {
        column: wild,
        code: 'outlier',
        text: {
          en: `It is more than ${factor} times over or under the neighbouring closes.`,
          fa: `با قیمت روزهای مجاور بیش از ${formatDigits(String(factor), 'fa')} برابر اختلاف دارد.`,
        },
      }
    : undefined;
}

export function checkHistory(
  table: ImportedTable<HistoryRow>,
  today: Day,
  settings: Settings,
): ImportedTable<HistoryRow> {
  const [medians, factor] = [neighbourMedians(table.rows), BigInt(settings.get(outlierFactor))];
  return siftRepeats(
    sift(table, (row) => faultOf(row, medians.get(row), today, factor)),
    'date',
    ({ metal, date }) => metal + date,
  );
}

export function storeHistory(db: Db, rows: HistoryRow[]): Promise<void> {
  return storeCandles(
    db,
    rows.map((row) => ({ ...row, minutes: DAILY, t: startOfDay(row.date) })),
    'replace',
  );
}
