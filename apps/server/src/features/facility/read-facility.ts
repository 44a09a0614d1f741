import { tehranDay } from '@goldsilver/domain/calendar';
import { instalmentSchedule } from '@goldsilver/domain/facility';
import { type Rial, sum, toGrams } from '@goldsilver/domain/money';
import { z } from 'zod';
import { wire } from '../../platform/api/fields.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { type Facility, facilityStates, type InstalmentRow } from './tables.ts';

export type Scheduled = Facility & { instalments: InstalmentRow[] };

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

export function owedOn(instalments: InstalmentRow[]): Rial {
  return sum(instalments.map(({ amount_rial, paid_rial }) => amount_rial - paid_rial));
}

export function scheduleFrom({ id, principal_rial, term_months }: Facility, approvedAt: Date): InstalmentRow[] {
  return instalmentSchedule(principal_rial, term_months, tehranDay(approvedAt)).map(({ dueDate, amountRial }) => ({
    facility_id: id,
    due_date: dueDate,
    amount_rial: amountRial,
    paid_rial: 0n,
    paid_at: null,
  }));
}

export async function withInstalments(db: Db, facility: Facility): Promise<Scheduled> {
  return {
    ...facility,
    instalments: await db
      .selectFrom('instalments')
      .selectAll()
      .where('facility_id', '=', facility.id)
      .orderBy('due_date')
      .execute(),
  };
}

export async function getFacility(db: Db, id: string, userId: string): Promise<Scheduled> {
  return withInstalments(db, await getOwned(db, 'facilities', id, userId));
}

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
