import type { Role, SignedInCustomer } from '../../platform/api/routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { newId } from '../../platform/ids.ts';
import { forbidden, unauthenticated } from '../../platform/refusal.ts';

export async function openOperatorSession(db: Db, operatorId: string, now: Date): Promise<SignedInCustomer> {
  const sessionId = newId(now);
  await db
    .insertInto('operator_sessions')
    .values({ id: sessionId, operator_id: operatorId, created_at: now })
    .execute();
  return { id: operatorId, sessionId };
}

/** Read on every request, so that a changed role or a disabled operator takes effect at once. */
export async function roleOfSession(db: Db, sessionId: string): Promise<Role> {
  const { role } = await db
    .selectFrom('operator_sessions')
    .innerJoin('operators', 'operators.id', 'operator_id')
    .select('role')
    .where('operator_sessions.id', '=', sessionId)
    .where('revoked_at', 'is', null)
    .where('disabled_at', 'is', null)
    .executeTakeFirstOrThrow(unauthenticated);
  return role;
}

export function requireRole(role: Role, allowed: readonly Role[]): void {
  if (role !== 'admin' && !allowed.includes(role)) throw forbidden();
}
