import { sql } from 'kysely';
import { done, idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route, type SignedInOperator } from '../../platform/api/routes.ts';
import { audited } from '../../platform/audited.ts';
import { notify } from '../../platform/outbox.ts';
import { alreadyDecided } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';

export function operatorRoutes(api: Api, services: Services): void {
  listRoute(api, services, {
    url: '/operator/cards',
    roles: ['compliance'],
    summary: 'Cards',
    columns: {
      fullName: column.customer,
      nationalId: column.code('National ID', 'کد ملی'),
      masked: column.code('Card', 'کارت'),
      iban: column.code('Sheba', 'شبا'),
      state: column.state({
        review: { en: 'Waiting', fa: 'در انتظار' },
        verified: { en: 'Verified', fa: 'تأییدشده' },
        rejected: { en: 'Rejected', fa: 'ردشده' },
      }),
      createdAt: column.time,
      customerId: column.hidden,
    },
    source:
      () => sql`select card.id, full_name as "fullName", national_id as "nationalId", masked, iban, state, card.created_at as "createdAt", user_id as "customerId"
      from bank_cards card join users on users.id = user_id where removed_at is null`,
  });

  const review = (
    operator: SignedInOperator,
    id: string,
    after: { state: 'verified' | 'rejected'; note?: string },
  ): Promise<Record<string, never>> =>
    audited(services, operator, 'cards.review', async (trx, now) => {
      const card = await trx
        .updateTable('bank_cards')
        .set(after)
        .where('id', '=', id)
        .where('state', '=', 'review')
        .returningAll()
        .executeTakeFirstOrThrow(alreadyDecided);
      const title =
        after.state === 'verified'
          ? { en: 'Your card is verified', fa: 'کارت شما تأیید شد' }
          : { en: 'Your card was not accepted', fa: 'کارت شما تأیید نشد' };
      const body = after.note
        ? { en: after.note, fa: after.note }
        : { en: 'You can now deposit and withdraw with it.', fa: 'اکنون می‌توانید با آن واریز و برداشت کنید.' };
      await notify(trx, { userId: card.user_id, kind: 'cards', title, body, link: '/cards' }, now);
      return { subjectId: card.user_id, before: { id, state: 'review' }, after };
    });

  api.post(
    '/operator/cards/:id/verify',
    route(['compliance'], 'Verify a card by hand', { params: idParams, response: done }),
    ({ params, operator }) => review(operator, params.id, { state: 'verified' }),
  );

  api.post(
    '/operator/cards/:id/reject',
    route(['compliance'], 'Reject a card', { params: idParams, body: reasonBody, response: done }),
    ({ params, body, operator }) => review(operator, params.id, { state: 'rejected', note: body.reason }),
  );
}
