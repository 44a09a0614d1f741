import type { FastifyInstance } from 'fastify';

const SWEEP_MS = 100;
/** With the jobs' ten seconds, inside the 45 that the units in deploy/ allow before they kill. */
const PATIENCE_MS = 30_000;

/** Takes no more requests, and returns when those in flight are answered. A download that outlasts our patience is cut. */
export async function drain(app: FastifyInstance): Promise<void> {
  // Node closes only the connections that are idle now. A proxy would keep the others open after their answers.
  const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}
