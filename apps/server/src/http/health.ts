import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';

export function healthRoutes(app: FastifyInstance, db: Db): void {
  const config = { access: 'visitor' } as const;
  app.get(
    '/health',
    { config, schema: { summary: 'Readiness: the database answers', tags: ['operations'] } },
    async () => {
      await sql`select 1`.execute(db);
      return { ok: true };
    },
  );
  app.get(
    '/health/live',
    { config, schema: { summary: 'Liveness: the process answers', tags: ['operations'] } },
    () => ({ ok: true }),
  );
}
