import type { Insertable } from 'kysely';
import type { Db, Tables } from './database/tables.ts';
import { newId } from './ids.ts';
import { toJson } from './json.ts';

export interface AuditEvent {
  operatorId: string;
  /** `feature.verb`, such as `kyc.verify`. */
  action: string;
  /** The customer or object acted on. */
  subjectId?: string;
  before?: unknown;
  after?: unknown;
}

export function auditRow(event: AuditEvent, now: Date): Insertable<Tables['audit_log']> {
  return {
    id: newId(now),
    at: now,
    operator_id: event.operatorId,
    action: event.action,
    subject_id: event.subjectId ?? null,
    before: toJson(event.before),
    after: toJson(event.after),
  };
}

/** Call it in the transaction that makes the change. The runner does this itself for an operator's command. */
export async function audit(db: Db, event: AuditEvent, now: Date): Promise<void> {
  await db.insertInto('audit_log').values(auditRow(event, now)).execute();
}
