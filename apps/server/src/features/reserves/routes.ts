import type { Day } from '@goldsilver/domain/calendar';
import { climb, type Proof } from '@goldsilver/domain/reserves';
import { z } from 'zod';
import { field, wire } from '../../platform/api/fields.ts';
import { type Api, route } from '../../platform/api/routes.ts';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/refusal.ts';
import type { Services } from '../feature.ts';
import { RUN, readNodes, sha256 } from './build-tree.ts';
import { latestStatement } from './publish-statement.ts';
import { findBrokenSeals } from './seal-postings.ts';

const statementSchema = z
  .object({
    date: wire.day,
    takenAt: wire.instant,
    items: z.array(
      z.object({
        metal: wire.metal,
        owedGrams: wire.grams,
        heldGrams: wire.grams,
        root: z.string(),
        bars: z.array(z.object({ serial: z.string().nullable(), grams: wire.grams, receipt: z.string() })),
      }),
    ),
    seal: z.string(),
    sealedUntil: wire.instant,
    publicKey: z.string(),
    signature: z.string(),
  })
  .meta({ id: 'ReservesStatement' });

export const proofSchema = z.object({
  statement: statementSchema,
  customerId: z.string(),
  parts: z.array(
    z.object({
      metal: wire.metal,
      salt: z.string(),
      sum: z.string(),
      path: z.array(z.object({ hash: z.string(), sum: z.string(), onLeft: z.boolean() })),
    }),
  ),
});

async function provePart(
  db: Db,
  { date, metal, position, milligrams, salt }: Tables['reserve_leaves'],
): Promise<Proof['parts'][number]> {
  const run = Math.floor(position / RUN);
  async function pathIn(level: number, index: number, at: number): Promise<ReturnType<typeof climb>['path']> {
    const { nodes } = await db
      .selectFrom('reserve_nodes')
      .select('nodes')
      .where((where) => where.and({ date, metal, level, run: index }))
      .executeTakeFirstOrThrow();
    return climb(readNodes(nodes), sha256, at).path;
  }
  const path = [...(await pathIn(0, run, position % RUN)), ...(await pathIn(1, 0, run))];
  return { metal, salt, sum: String(milligrams), path: path.map((step) => ({ ...step, sum: String(step.sum) })) };
}

export function routes(api: Api, { db }: Services): void {
  async function statementOf(date: Day | undefined): Promise<Proof['statement']> {
    const statement = date
      ? (await db.selectFrom('reserve_statements').select('statement').where('date', '=', date).executeTakeFirst())
          ?.statement
      : await latestStatement(db);
    if (!statement) throw notFound();
    return statement;
  }

  api.get(
    '/reserves',
    route('visitor', "The latest signed statement of reserves, or a past day's", {
      querystring: z.object({ date: field.day.optional() }),
      response: { 200: statementSchema },
    }),
    ({ query }) => statementOf(query.date),
  );

  api.get(
    '/reserves/proof',
    route('customer', 'The proof that you were counted in the latest statement', { response: { 200: proofSchema } }),
    async ({ customer }) => {
      const statement = await statementOf(undefined);
      const leaves = await db
        .selectFrom('reserve_leaves')
        .selectAll()
        .where('date', '=', statement.date)
        .where('user_id', '=', customer.id)
        .execute();
      return {
        statement,
        customerId: customer.id,
        parts: await Promise.all(leaves.map((leaf) => provePart(db, leaf))),
      };
    },
  );

  api.get(
    '/operator/books/seals',
    route(['finance'], 'Recompute the hash chain over all postings', {
      response: { 200: z.object({ ok: z.boolean(), problems: z.array(z.string()) }) },
    }),
    async () => {
      const problems = await findBrokenSeals(db);
      return { ok: problems.length === 0, problems };
    },
  );
}
