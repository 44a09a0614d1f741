import { tehranDay } from '@goldsilver/domain/calendar';
import { instalmentSchedule } from '@goldsilver/domain/facility';
import { type Rial, sum } from '@goldsilver/domain/money';
import { readTotals } from '../../ledger/index.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Facility, InstalmentRow } from './tables.ts';

export type Scheduled = Facility & { instalments: InstalmentRow[] };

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

/** What all customers owe together. */
export async function readLent(db: Db): Promise<Rial> {
  return -(await readTotals(db))('debt', 'rial');
}
