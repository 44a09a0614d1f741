import { compact } from '@goldsilver/domain/typing';
import type { Db } from '../../platform/database/tables.ts';

/** The same however a reference's digits, letter case, spaces and dashes are typed. */
export function referenceKey(reference: string): string {
  return compact(reference).toUpperCase();
}

/** The reference as it was recorded, if a transfer in has been credited for it. */
export async function findCredited(db: Db, reference: string): Promise<string | undefined> {
  const credited = await db
    .selectFrom('transfers')
    .select('external_ref')
    .where('reference_key', '=', referenceKey(reference))
    .executeTakeFirst();
  return credited?.external_ref ?? undefined;
}
