import { toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { owedOn, type Scheduled, scheduleFrom } from './read-facility.ts';
import { facilityStates } from './tables.ts';

export const facilitySchema = z
  .object({
    id: wire.id,
    state: z.enum(facilityStates),
    metal: wire.metal,
    grams: wire.grams,
    lockedGrams: wire.grams,
    principalRial: wire.rial,
    owedRial: wire.rial,
    termMonths: z.int(),
    note: z.string().nullable(),
    createdAt: wire.instant,
    instalments: z.array(
      z.object({ dueDate: wire.day, amountRial: wire.rial, owedRial: wire.rial, paidAt: wire.instant.nullable() }),
    ),
  })
  .meta({ id: 'Facility' });

export type FacilityView = z.infer<typeof facilitySchema>;

/** Until approval, the dates are those that approval today would give. */
export function facilityView(facility: Scheduled, now: Date): FacilityView {
  const instalments = facility.state === 'requested' ? scheduleFrom(facility, now) : facility.instalments;
  return {
    id: facility.id,
    state: facility.state,
    metal: facility.metal,
    grams: toGrams(facility.milligrams),
    lockedGrams: toGrams(facility.locked),
    principalRial: String(facility.principal_rial),
    owedRial: String(owedOn(facility.instalments)),
    termMonths: facility.term_months,
    note: facility.note,
    createdAt: facility.created_at.toISOString(),
    instalments: instalments.map((row) => ({
      dueDate: row.due_date,
      amountRial: String(row.amount_rial),
      owedRial: String(owedOn([row])),
      paidAt: row.paid_at?.toISOString() ?? null,
    })),
  };
}
