import pg from 'pg';

/** SQLSTATE classes: connection, rolled back, idle time-out, read-only standby, resources, lock time-out, shutdown, I/O. */
const PASSING_STATE = /^(08|40|25P03|25006|53|55P03|57|58)/;
const LOST_CONNECTION = /^E[A-Z_]+$/;
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client (has encountered|was closed))/;

/** Whether the same work may well succeed if it is tried again. */
export function isPassingFailure(error: unknown): boolean {
  // FATAL is a connection that was refused or ended, whatever the reason.
  if (error instanceof pg.DatabaseError) return error.severity === 'FATAL' || PASSING_STATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  return LOST_CONNECTION.test((error as NodeJS.ErrnoException).code ?? '') || DRIVER_MESSAGE.test(error.message);
}

/** Whether the file store has no room left. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof Error && /^(ENOSPC|EDQUOT)$/.test((error as NodeJS.ErrnoException).code ?? '');
}

/** Whether PostgreSQL could not hold a value, such as text with a NUL or a number out of range. */
export function isUnstorableValue(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code?.startsWith('22') ?? false);
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
