import { UNUSUAL_NATIONAL_ID } from '@goldsilver/domain/identifiers';
import { sql } from 'kysely';
import { z } from 'zod';
import { done, idParams, reasonBody } from '../../platform/api/fields.ts';
import { column } from '../../platform/api/list-columns.ts';
import { listRoute } from '../../platform/api/list-route.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import { audit } from '../../platform/audit.ts';
import { audited } from '../../platform/audited.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { approveReview, rejectReview } from './decide-review.ts';
import { PHOTO_PURPOSE } from './submit-review.ts';
import { documentKinds } from './tables.ts';

const columns = {
  fullName: column.customer,
  phone: column.phone,
  nationalId: column.code('National ID', 'کد ملی'),
  birthDate: column.day('Birth date', 'تاریخ تولد'),
  purpose: column.choice('For', 'موضوع', {
    kyc: { en: 'New account', fa: 'حساب تازه' },
    pin: { en: 'Forgotten PIN', fa: 'فراموشی رمز' },
    phone: { en: 'New number', fa: 'تغییر شماره' },
    unfreeze: { en: 'Unfreezing', fa: 'رفع مسدودی' },
  }),
  mobileOwner: column.choice('Mobile check', 'استعلام همراه', {
    match: { en: 'Matches', fa: 'مطابق' },
    mismatch: { en: 'Does not match', fa: 'مغایر' },
    unavailable: { en: 'No answer', fa: 'بی‌پاسخ' },
  }),
  warning: column.choice('Warning', 'هشدار', {
    taken: { en: 'ID has an account', fa: 'کد ملی حساب دارد' },
    unusual: { en: 'Unusual ID', fa: 'کد ملی غیرمعمول' },
    differs: { en: 'Differs from the account', fa: 'مغایر با حساب' },
  }),
  state: column.state({
    pending: { en: 'Waiting', fa: 'در انتظار' },
    verified: { en: 'Verified', fa: 'تأییدشده' },
    rejected: { en: 'Rejected', fa: 'ردشده' },
  }),
  createdAt: column.time,
  customerId: column.hidden,
  earlierReviewId: column.hidden,
};

const reviews = sql`
  select review.id, review.full_name as "fullName", asker.phone, review.national_id as "nationalId", review.birth_date as "birthDate",
    purpose, mobile_owner as "mobileOwner", state, review.created_at as "createdAt", coalesce(subject_id, user_id) as "customerId",
    case
      when review.national_id = ${UNUSUAL_NATIONAL_ID} then 'unusual'
      when purpose = 'kyc' and exists (select from users where national_id = review.national_id and kyc_state = 'verified' and id <> user_id) then 'taken'
      when purpose <> 'kyc' and (subject.national_id, subject.birth_date) is distinct from (review.national_id, review.birth_date) then 'differs'
    end as warning,
    (select id from identity_reviews where user_id = review.subject_id and state = 'verified' and id < review.id order by id limit 1) as "earlierReviewId"
  from identity_reviews review join users asker on asker.id = user_id left join users subject on subject.id = subject_id`;

export function operatorRoutes(api: Api, services: Services): void {
  const { db, clock, settings, files, keys } = services;

  listRoute(api, services, {
    url: '/operator/kyc',
    roles: ['compliance'],
    summary: 'Identity reviews',
    columns,
    source: () => reviews,
  });

  api.get(
    '/operator/kyc/:id/photos/:kind',
    route(['compliance'], 'A photo. Each viewing is logged', {
      params: idParams.extend({ kind: z.enum(documentKinds) }),
    }),
    async ({ params, operator }, reply) => {
      const photo = await db
        .selectFrom('kyc_documents')
        .selectAll()
        .where('review_id', '=', params.id)
        .where('kind', '=', params.kind)
        .executeTakeFirstOrThrow(notFound);
      await audit(
        db,
        { operatorId: operator.id, action: 'kyc.viewPhoto', subjectId: photo.user_id, after: params },
        clock.now(),
      );
      return reply.type('image/jpeg').send(keys.open(PHOTO_PURPOSE, await files.get(photo.file_key)));
    },
  );

  api.post(
    '/operator/kyc/:id/verify',
    route(['compliance'], 'Accept an identity review', { params: idParams, response: done }),
    ({ params, operator }) =>
      audited(services, operator, 'kyc.verify', async (trx, now) => {
        const { subject_id, purpose } = await approveReview(trx, params.id, { now, settings });
        return {
          subjectId: subject_id ?? undefined,
          before: { state: 'pending' },
          after: { state: 'verified', purpose },
        };
      }),
  );

  api.post(
    '/operator/kyc/:id/reject',
    route(['compliance'], 'Reject it, with a reason that the customer sees', {
      params: idParams,
      body: reasonBody,
      response: done,
    }),
    ({ params, body, operator }) =>
      audited(services, operator, 'kyc.reject', async (trx, now) => {
        const { user_id } = await rejectReview(trx, params.id, { fa: body.reason, en: body.reason }, now);
        return { subjectId: user_id, before: { state: 'pending' }, after: { state: 'rejected', ...body } };
      }),
  );
}
