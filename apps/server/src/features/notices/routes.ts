import { z } from 'zod';
import { done, field, wire } from '../../platform/api/fields.ts';
import { mapPage, pageOf, pageQuery, readOwnPage } from '../../platform/api/page.ts';
import { type Api, languageOf, route } from '../../platform/api/routes.ts';
import type { Services } from '../feature.ts';

const MAX_COUNTED = 99;

const noticeSchema = z
  .object({
    id: wire.id,
    kind: z.string(),
    title: z.string(),
    body: z.string(),
    link: z.string().nullable(),
    read: z.boolean(),
    createdAt: wire.instant,
  })
  .meta({ id: 'Notice' });

export function routes(api: Api, { db, clock }: Services): void {
  api.get(
    '/notices',
    route('customer', 'The inbox', { querystring: pageQuery, response: { 200: pageOf(noticeSchema) } }),
    async (request) => {
      const language = languageOf(request);
      const page = await readOwnPage(db.selectFrom('notices').selectAll(), request.customer.id, request.query);
      return mapPage(page, (notice) => ({
        ...notice,
        title: notice.title[language],
        body: notice.body[language],
        read: notice.read_at !== null,
        createdAt: notice.created_at.toISOString(),
      }));
    },
  );

  api.get(
    '/notices/unread',
    route('customer', 'How many notices are unread, up to 99', { response: { 200: z.object({ count: z.int() }) } }),
    async ({ customer }) => ({
      count: (
        await db
          .selectFrom('notices')
          .select('id')
          .where('user_id', '=', customer.id)
          .where('read_at', 'is', null)
          .limit(MAX_COUNTED)
          .execute()
      ).length,
    }),
  );

  api.post(
    '/notices/read',
    route('customer', 'Mark notices as read, up to the newest one seen', {
      body: z.object({ upTo: field.id }),
      response: done,
    }),
    async ({ customer, body }) => {
      await db
        .updateTable('notices')
        .set({ read_at: clock.now() })
        .where('user_id', '=', customer.id)
        .where('id', '<=', body.upTo)
        .where('read_at', 'is', null)
        .execute();
      return {};
    },
  );
}
