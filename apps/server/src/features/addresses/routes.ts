import { z } from 'zod';
import { done, idParams, wire } from '../../platform/api/fields.ts';
import { pageOf } from '../../platform/api/page.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { addressSchema } from './address.ts';

const SHOWN = 10;

export function routes(api: Api, { db }: Services): void {
  api.get(
    '/addresses',
    route('customer', 'Addresses used before, the latest first', {
      response: { 200: pageOf(z.object({ id: wire.id, address: addressSchema })) },
    }),
    async ({ customer }) => ({
      items: await db
        .selectFrom('addresses')
        .selectAll()
        .where('user_id', '=', customer.id)
        .orderBy('used_at', 'desc')
        .limit(SHOWN)
        .execute(),
      nextCursor: null,
    }),
  );

  api.delete(
    '/addresses/:id',
    route('customer', 'Forget an address', { params: idParams, response: done }),
    async ({ customer, params }) => {
      await db
        .deleteFrom('addresses')
        .where('id', '=', params.id)
        .where('user_id', '=', customer.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
      return {};
    },
  );
}
