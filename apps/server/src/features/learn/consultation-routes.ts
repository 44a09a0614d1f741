import { tehranTime } from '@goldsilver/domain/calendar';
import { formatDateTime } from '@goldsilver/domain/format';
import { sql } from 'kysely';
import { z } from 'zod';
import { lockCustomer } from '../../ledger/index.ts';
import { done, field, idParams, wire } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { getOwned, ownRoutes } from '../../platform/api/own-routes.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt, newId } from '../../platform/ids.ts';
import { notify } from '../../platform/outbox.ts';
import { alreadyDecided, notFound, type Refusal, refuse } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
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
const slotTaken = (): Refusal =>
  refuse(422, 'slot_taken', {
    en: 'That time is no longer free. Choose another.',
    fa: 'این زمان دیگر آزاد نیست. زمان دیگری انتخاب کنید.',
  });

/** A slot's id is made from its time, so that the operators' list runs in the order of the day. */
export async function addSlots(db: Db, times: Date[]): Promise<void> {
  await db
    .insertInto('consultation_slots')
    .values(times.map((at) => ({ id: firstIdAt(at), at })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The unique index is what keeps a slot from being booked twice. */
async function book(trx: Db, userId: string, slotAt: Date, now: Date): Promise<Consultation> {
  await lockCustomer(trx, userId);
  const held = await trx
    .selectFrom('consultations')
    .select('id')
    .where('user_id', '=', userId)
    .where('state', '=', 'booked')
    .where('slot_at', '>', now)
    .executeTakeFirst();
  if (held)
    throw refuse(422, 'already_booked', {
      en: 'You already have a consultation. Cancel it to choose another time.',
      fa: 'یک نوبت مشاوره دارید. برای انتخاب زمان دیگر، آن را لغو کنید.',
    });
  await trx
    .selectFrom('consultation_slots')
    .select('id')
    .where('at', '=', slotAt)
    .where('at', '>', now)
    .forShare()
    .executeTakeFirstOrThrow(slotTaken);
  return trx
    .insertInto('consultations')
    .values({ id: newId(now), user_id: userId, slot_at: slotAt, state: 'booked' })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(slotTaken);
}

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
        const { at } = await trx
          .selectFrom('consultation_slots')
          .select('at')
          .where('id', '=', params.id)
          .forUpdate()
          .executeTakeFirstOrThrow(notFound);
        const booking = await trx
          .updateTable('consultations')
          .set(body)
          .where('slot_at', '=', at)
          .where('state', '=', 'booked')
          .returning('user_id')
          .executeTakeFirst();
        if (body.state === 'cancelled')
          await trx.deleteFrom('consultation_slots').where('id', '=', params.id).execute();
        if (body.state === 'cancelled' && booking) {
          const text = {
            en: `We cannot keep ${formatDateTime(at, 'en')}. Please choose another time.`,
            fa: `نوبت ${formatDateTime(at, 'fa')} برگزار نمی‌شود. لطفاً زمان دیگری انتخاب کنید.`,
          };
          await notify(
            trx,
            {
              userId: booking.user_id,
              kind: 'learn',
              title: { en: 'Consultation cancelled', fa: 'نوبت مشاوره لغو شد' },
              body: text,
              link: '/consultation',
              sms: true,
            },
            now,
          );
        }
        return { subjectId: booking?.user_id, after: { at, ...body } };
      }),
  );
}
