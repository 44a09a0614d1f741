import type { Day } from '@goldsilver/domain/calendar';
import { parseDate } from '@goldsilver/domain/typing';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import { done, field } from '../../platform/api/fields.ts';
import { importRoute } from '../../platform/api/import-route.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { siftRepeats, textUpTo } from '../../platform/spreadsheets/import-table.ts';
import type { Services } from '../feature.ts';

export function routes(api: Api, services: Services): void {
  const add = (
    holidays: { date: Day; title: string }[],
    { operator }: FastifyRequest,
  ): Promise<Record<string, never>> =>
    audited(services, operator, 'calendar.add', async (trx) => {
      await sql`insert into holidays select * from unnest(${holidays.map(({ date }) => date)}::date[], ${holidays.map(({ title }) => title)}::text[])
        on conflict (day) do update set title = excluded.title`.execute(trx);
      return { after: holidays.map(({ date }) => date) };
    });

  listRoute(api, services, {
    url: '/operator/holidays',
    roles: ['finance'],
    summary: 'Days on which banks and the source market are shut',
    dated: false,
    columns: { day: column.day('Date', 'تاریخ'), title: column.text('Occasion', 'مناسبت') },
    source: () => sql`select day as id, day, title from holidays`,
  });

  api.post(
    '/operator/holidays',
    route(['finance'], 'Add a holiday', {
      body: z.object({ date: field.day, title: field.text(200) }),
      response: done,
    }),
    (request) => add([request.body], request),
  );

  api.delete(
    '/operator/holidays/:day',
    route(['finance'], 'Remove a holiday', { params: z.object({ day: field.day }), response: done }),
    ({ params, operator }) =>
      audited(services, operator, 'calendar.remove', async (trx) => ({
        before: await trx.deleteFrom('holidays').where('day', '=', params.day).returningAll().execute(),
      })),
  );

  importRoute(api, {
    url: '/operator/holidays/import',
    roles: ['finance'],
    summary: 'Import holidays',
    columns: {
      date: { label: { en: 'Date', fa: 'تاریخ' }, parse: parseDate, example: '1407/01/01' },
      title: {
        label: { en: 'Title', fa: 'مناسبت' },
        aliases: ['عنوان', 'occasion'],
        parse: textUpTo(200),
        blank: '',
        example: 'نوروز',
      },
    },
    check: (table) => siftRepeats(table, 'date', ({ date }) => date),
    store: add,
  });
}
