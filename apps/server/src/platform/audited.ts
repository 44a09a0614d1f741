import type { SignedInOperator } from './api/routes.ts';
import { type AuditEvent, audit } from './audit.ts';
import type { Db } from './database/tables.ts';
import type { Platform } from './platform.ts';

/** An operator's change that moves no money: one transaction, with the audit row that `change` describes. */
export async function audited(
  { db, clock }: Platform,
  operator: Pick<SignedInOperator, 'id'>,
  action: string,
  change: (trx: Db, now: Date) => Promise<Pick<AuditEvent, 'subjectId' | 'before' | 'after'>>,
): Promise<Record<string, never>> {
  const now = clock.now();
  await db
    .transaction()
    .execute(async (trx) => audit(trx, { operatorId: operator.id, action, ...(await change(trx, now)) }, now));
  return {};
}
