import { tehranDay } from '@goldsilver/domain/calendar';
import { parseNationalId, parsePin } from '@goldsilver/domain/identifiers';
import { normaliseName } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { lockCustomer } from '../../ledger/index.ts';
import { field, saying, typed } from '../../platform/api/fields.ts';
import type { SignedInCustomer } from '../../platform/api/routes.ts';
import { fileField } from '../../platform/api/uploads.ts';
import { countAttempt } from '../../platform/attempts.ts';
import type { Db } from '../../platform/database/tables.ts';
import { reencodePicture } from '../../platform/files/pictures.ts';
import { newId } from '../../platform/ids.ts';
import { invalidRequest, refuse } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { getUser, hashPin, nameKeys, updateUser } from '../identity/index.ts';
import { documentKinds, type Review, recoveryPurposes } from './tables.ts';

export const PHOTO_PURPOSE = 'kyc photo';
const PHOTO_PIXELS = 2_000;

export const kycForm = z.object({
  nationalId: typed(parseNationalId),
  fullName: field
    .text(100)
    .transform(normaliseName)
    .refine(
      (name) => /\p{L}/u.test(name),
      saying({ en: 'Enter your full name.', fa: 'نام و نام خانوادگی را وارد کنید.' }),
    ),
  birthDate: field.day,
  idCard: fileField,
  selfie: fileField,
});
export const recoveryForm = kycForm.extend({ purpose: z.enum(recoveryPurposes), newPin: typed(parsePin) });

type Submission = z.output<typeof kycForm> & { purpose: Review['purpose']; newPin?: string };

/** The account that the review is about, once it is clear that this person may ask. */
async function subjectOf(
  db: Db,
  customer: SignedInCustomer,
  { purpose, nationalId }: Submission,
): Promise<string | null> {
  const user = await getUser(db, customer.id);
  const waiting = await db
    .selectFrom('identity_reviews')
    .select('id')
    .where('user_id', '=', user.id)
    .where('session_id', '=', customer.sessionId)
    .where('state', '=', 'pending')
    .executeTakeFirst();
  const opensAccount = purpose === 'kyc' || purpose === 'phone';
  if (waiting || (opensAccount && user.kyc_state === 'pending'))
    throw refuse(403, 'kyc_pending', {
      en: 'Your details are already being checked.',
      fa: 'مدارک شما در حال بررسی است.',
    });
  if (opensAccount && user.kyc_state === 'verified')
    throw refuse(422, 'already_verified', {
      en: 'This account is already verified.',
      fa: 'احراز هویت این حساب پیش‌تر انجام شده است.',
    });
  if (purpose !== 'phone') return user.id;
  // An ID with no account is taken all the same, so that the answer does not say who is a customer.
  return (
    (
      await db
        .selectFrom('users')
        .select('id')
        .where('national_id', '=', nationalId)
        .where('kyc_state', '=', 'verified')
        .executeTakeFirst()
    )?.id ?? null
  );
}

export async function submitReview(
  { db, clock, files, keys, jobs }: Services,
  customer: SignedInCustomer,
  submission: Submission,
): Promise<void> {
  const { purpose, nationalId, fullName, birthDate, newPin } = submission;
  const now = clock.now();
  if (birthDate >= tehranDay(now))
    throw invalidRequest('birthDate', {
      en: 'The birth date must be in the past.',
      fa: 'تاریخ تولد باید در گذشته باشد.',
    });
  await subjectOf(db, customer, submission);
  await countAttempt(db, { key: `reviews ${customer.sessionId}`, most: 30, minutes: 60 }, now);

  const id = newId(now);
  const photos = await Promise.all(
    documentKinds.map(async (kind) => ({
      kind,
      key: `kyc/${id}-${kind}`,
      jpeg: await reencodePicture(submission[kind], kind, PHOTO_PIXELS),
    })),
  );
  try {
    for (const { key, jpeg } of photos) await files.put(key, keys.seal(PHOTO_PURPOSE, jpeg));
    await db.transaction().execute(async (trx) => {
      await lockCustomer(trx, customer.id);
      const subject_id = await subjectOf(trx, customer, submission);
      const person = { national_id: nationalId, full_name: fullName, birth_date: birthDate };
      const new_pin_hash = newPin && subject_id ? hashPin(keys, subject_id, newPin) : null;
      await trx
        .insertInto('identity_reviews')
        .values({
          id,
          user_id: customer.id,
          session_id: customer.sessionId,
          subject_id,
          purpose,
          state: 'pending',
          ...person,
          new_pin_hash,
          created_at: now,
        })
        .execute();
      await trx
        .insertInto('kyc_documents')
        .values(
          photos.map(({ kind, key }) => ({
            id: newId(now),
            review_id: id,
            user_id: customer.id,
            kind,
            file_key: key,
            uploaded_at: now,
          })),
        )
        .execute();
      if (purpose === 'kyc')
        await updateUser(trx, customer.id, {
          ...person,
          name_keys: nameKeys(fullName),
          kyc_state: 'pending',
          kyc_note: null,
        });
      await jobs.enqueue(trx, 'kyc.checkMobile', id);
    });
  } catch (error) {
    // A commit whose answer was lost may have happened, and then its photos must stay.
    const stored = await db.selectFrom('identity_reviews').select('id').where('id', '=', id).executeTakeFirst();
    if (!stored) await Promise.allSettled(photos.map(({ key }) => files.delete(key)));
    throw error;
  }
}
