import { z } from 'zod';
import { done, idParams, wire } from '../../platform/api/fields.ts';
import { pageOf } from '../../platform/api/page.ts';
import { route } from '../../platform/api/routes.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Feature } from '../feature.ts';
import { type Address, addressSchema } from './address.ts';

export * from './address.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    addresses: { id: string; user_id: string; address: Address; used_at: Date };
  }
}

const SHOWN = 10;

export { parcelStates } from './parcel-states.ts';

export const addresses: Feature = {
  name: 'addresses',
  migrations: {
    '0115_addresses': `
      create table addresses (id uuid primary key, user_id uuid not null references wallets, address jsonb not null, used_at timestamptz not null);
      create index on addresses (user_id, used_at);`,
  },
  routes(api, { db }) {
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
  },
};
