import pino from 'pino';

export type Log = pino.Logger;

/** Lines are gathered for up to a tenth of a second, since a write for each request costs more than making its line. */
const GATHERED = { sync: false, minLength: 4_096, periodicFlush: 100 };

/** Only these fields of an error are kept: a database error's detail repeats the row, and a provider's may hold a key. */
function describeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLog(level: string, destination: pino.DestinationStream = pino.destination(GATHERED)): Log {
  return pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, destination);
}
