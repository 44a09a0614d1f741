import { tehranTime } from '@goldsilver/domain/calendar';
import { sql } from 'kysely';
import { z } from 'zod';
import { done, field, idParams, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { alreadyDecided } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { addSlots, book, closeSlot } from './slots.ts';
import { type Consultation, consultationStates } from './tables.ts';

const SLOTS_SHOWN = 60;
const consultationSchema = z
  .object({ id: wire.id, slotAt: wire.instant, state: z.enum(consultationStates) })
  .meta({ id: 'Consultation' });

const view = ({ id, slot_at, state }: Consultation): z.infer<typeof consultationSchema> => ({
  id,
  state,
  slotAt: slot_at.toISOString(),
});

export function consultationRoutes(api: Api, services: Services): void {
  const { db, clock } = services;
  const response = { 200: consultationSchema };

  ownRoutes(api, db, {
    url: '/consultations',
    table: 'consultations',
    noun: 'consultation',
    schema: consultationSchema,
    view,
  });

  api.get(
    '/consultations/slots',
    route('visitor', 'The next free times', { response: { 200: z.object({ items: z.array(wire.instant) }) } }),
    async () => {
      const taken = db
        .selectFrom('consultations')
        .select('slot_at')
        .where('state', '<>', 'cancelled')
        .where('slot_at', '>', clock.now());
      const free = await db
        .selectFrom('consultation_slots')
        .select('at')
        .where('at', '>', clock.now())
        .where('at', 'not in', taken)
        .orderBy('at')
        .limit(SLOTS_SHOWN)
        .execute();
      return { items: free.map(({ at }) => at.toISOString()) };
    },
  );

  api.post(
    '/consultations',
    route('customer', 'Book a free consultation', { body: z.object({ slotAt: field.instant }), response }),
    async ({ customer, body }) =>
      view(await db.transaction().execute((trx) => book(trx, customer.id, body.slotAt, clock.now()))),
  );

  api.post(
    '/consultations/:id/cancel',
    route('customer', 'Cancel it', { params: idParams, response }),
    async ({ customer, params }) => {
      const { id } = await getOwned(db, 'consultations', params.id, customer.id);
      return view(
        await db
          .updateTable('consultations')
          .set({ state: 'cancelled' })
          .where('id', '=', id)
          .where('state', '<>', 'done')
          .returningAll()
          .executeTakeFirstOrThrow(alreadyDecided),
      );
    },
  );

  listRoute(api, services, {
    url: '/operator/slots',
    roles: ['support'],
    summary: 'Consultation slots, and who has each',
    columns: {
      at: column.time,
      fullName: column.customer,
      phone: column.phone,
      state: column.state({
        free: { en: 'Free', fa: 'آزاد' },
        booked: { en: 'Booked', fa: 'رزروشده' },
        done: { en: 'Done', fa: 'انجام‌شده' },
      }),
      customerId: column.hidden,
    },
    source:
      () => sql`select slot.id, at, full_name as "fullName", phone, coalesce(state, 'free') as state, user_id as "customerId"
      from consultation_slots slot left join consultations on slot_at = at and state <> 'cancelled' left join users on users.id = user_id`,
  });

  api.post(
    '/operator/slots',
    route(['support'], 'Open times on a day', {
      body: z.object({ date: field.day, times: field.times }),
      response: done,
    }),
    ({ body, operator }) =>
      audited(services, operator, 'learn.addSlots', async (trx) => {
        await addSlots(
          trx,
          body.times.map((time) => tehranTime(body.date, time)),
        );
        return { after: body };
      }),
  );

  api.post(
    '/operator/slots/:id',
    route(['support'], "Mark a slot's consultation done, or remove the slot and tell whoever had it", {
      params: idParams,
      body: z.object({ state: z.enum(['done', 'cancelled']) }),
      response: done,
    }),
    ({ params, body, operator }) =>
      audited(services, operator, 'learn.closeSlot', async (trx, now) => {
        const { at, userId } = await closeSlot(trx, params.id, body.state, now);
        return { subjectId: userId, after: { at, ...body } };
      }),
  );
}
