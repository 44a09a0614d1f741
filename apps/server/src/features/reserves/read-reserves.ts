import type { Day } from '@goldsilver/domain/calendar';
import { climb, type Proof, type Statement } from '@goldsilver/domain/reserves';
import type { Db, Tables } from '../../platform/database/tables.ts';
import { notFound } from '../../platform/refusal.ts';
import { RUN, readNodes, sha256 } from './build-tree.ts';

/** Without a date, the latest. */
export async function findStatement(db: Db, date?: Day): Promise<Statement | undefined> {
  const latest = db.selectFrom('reserve_statements').select('statement').orderBy('date', 'desc').limit(1);
  return (await (date ? latest.where('date', '=', date) : latest).executeTakeFirst())?.statement;
}

export async function getStatement(db: Db, date?: Day): Promise<Statement> {
  const statement = await findStatement(db, date);
  if (!statement) throw notFound();
  return statement;
}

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

export async function readProof(db: Db, customerId: string): Promise<Proof> {
  const statement = await getStatement(db);
  const leaves = await db
    .selectFrom('reserve_leaves')
    .selectAll()
    .where('date', '=', statement.date)
    .where('user_id', '=', customerId)
    .execute();
  return { statement, customerId, parts: await Promise.all(leaves.map((leaf) => provePart(db, leaf))) };
}
