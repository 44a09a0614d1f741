import type pg from 'pg';

const PING_MS = 1_000;
/** Counted in timer turns rather than by the clock, so that a stall of this process is not blamed on the database. */
const SILENT_TURNS = 8;

/**
 * Pings over `client` until the returned function is called, and reports when the pings go unanswered.
 * A machine that loses power closes no connection, and the kernel would wait a quarter of an hour for it.
 */
export function watchLink(client: pg.Client, onSilent: () => void): () => void {
  let unanswered = 0;
  const answered = (): void => {
    unanswered = 0;
  };
  const timer = setInterval(() => {
    if (unanswered++ === 0) client.query('').then(answered, answered);
    else if (unanswered === SILENT_TURNS) onSilent();
  }, PING_MS).unref();
  return () => clearInterval(timer);
}
