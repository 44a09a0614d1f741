import type { Job } from '../../platform/jobs.ts';
import { ignoreRefusal } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { getUser } from '../identity/index.ts';
import { rejectReview } from './decide-review.ts';

/** A number in someone else's name is rejected at once. Any other result is shown to the operator. */
export const checkMobile: Job<Services> = {
  name: 'kyc.checkMobile',
  async run({ db, clock, providers }, id) {
    const review = await db.selectFrom('identity_reviews').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
    if (review.state !== 'pending') return;
    const mobile_owner = await providers.inquiry.ownsMobile(
      { nationalId: review.national_id, birthDate: review.birth_date },
      (await getUser(db, review.user_id)).phone,
    );
    await db.updateTable('identity_reviews').set({ mobile_owner }).where('id', '=', id).execute();
    if (mobile_owner !== 'mismatch') return;
    const reason = {
      en: 'This mobile number is not registered to that national ID.',
      fa: 'این شمارهٔ همراه به نام صاحب کد ملی نیست.',
    };
    await db
      .transaction()
      .execute((trx) => rejectReview(trx, id, reason, clock.now()))
      .catch(ignoreRefusal);
  },
};
