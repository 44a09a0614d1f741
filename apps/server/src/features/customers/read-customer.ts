import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import type { Services } from '../feature.ts';
import { getUser, kycStates } from '../identity/index.ts';
import { portfolioSchema, readPortfolio } from '../portfolio/index.ts';

const MOST_OF_EACH = 100;

export const customerSchema = z
  .object({
    id: wire.id,
    phone: z.string(),
    fullName: z.string().nullable(),
    nationalId: z.string().nullable(),
    birthDate: wire.day.nullable(),
    kycState: z.enum(kycStates),
    kycNote: wire.text.nullable(),
    frozen: z.boolean(),
    holdUntil: wire.instant.nullable(),
    wrongPins: z.int(),
    pinLockedUntil: wire.instant.nullable(),
    createdAt: wire.instant,
    portfolio: portfolioSchema,
    notes: z.array(z.object({ id: wire.id, author: z.string(), text: z.string(), at: wire.instant })),
    devices: z.array(
      z.object({ name: z.string(), trusted: z.boolean(), createdAt: wire.instant, seenAt: wire.instant }),
    ),
    plans: z.array(
      z.object({
        metal: wire.metal,
        amountRial: wire.rial,
        every: z.enum(['week', 'month']),
        nextOn: wire.day.nullable().meta({ description: 'Null while the plan is paused' }),
      }),
    ),
  })
  .meta({ id: 'Customer' });

export async function readCustomer({ db, clock }: Services, id: string): Promise<z.infer<typeof customerSchema>> {
  const [user, portfolio, notes, devices, plans] = await Promise.all([
    getUser(db, id),
    readPortfolio(db, id),
    db
      .selectFrom('customer_notes')
      .innerJoin('operators', 'operators.id', 'operator_id')
      .select(['customer_notes.id', 'name as author', 'text', 'at'])
      .where('user_id', '=', id)
      .orderBy('customer_notes.id', 'desc')
      .limit(MOST_OF_EACH)
      .execute(),
    db
      .selectFrom('devices')
      .selectAll()
      .where('user_id', '=', id)
      .orderBy('seen_at', 'desc')
      .limit(MOST_OF_EACH)
      .execute(),
    db
      .selectFrom('savings_plans')
      .selectAll()
      .where('user_id', '=', id)
      .where('state', '<>', 'cancelled')
      .orderBy('starts_on')
      .limit(MOST_OF_EACH)
      .execute(),
  ]);
  const ahead = (instant: Date | null): string | null =>
    instant && instant > clock.now() ? instant.toISOString() : null;
  return {
    id,
    portfolio,
    phone: user.phone,
    fullName: user.full_name,
    nationalId: user.national_id,
    birthDate: user.birth_date,
    kycState: user.kyc_state,
    kycNote: user.kyc_note,
    frozen: user.frozen_at !== null,
    holdUntil: ahead(user.hold_until),
    wrongPins: user.pin_failures,
    pinLockedUntil: ahead(user.pin_locked_until),
    createdAt: user.created_at.toISOString(),
    notes: notes.map((note) => ({ ...note, at: note.at.toISOString() })),
    devices: devices.map(({ name, trusted_at, created_at, seen_at }) => ({
      name,
      trusted: trusted_at !== null,
      createdAt: created_at.toISOString(),
      seenAt: seen_at.toISOString(),
    })),
    plans: plans.map(({ metal, amount_rial, every, state, next_on }) => ({
      metal,
      every,
      amountRial: String(amount_rial),
      nextOn: state === 'active' ? next_on : null,
    })),
  };
}
