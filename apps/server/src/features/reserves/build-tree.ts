import { hash, randomBytes, randomInt } from 'node:crypto';
import type { Day } from '@goldsilver/domain/calendar';
import type { Metal } from '@goldsilver/domain/money';
import { climb, leafNode, type Sha256, type SumNode } from '@goldsilver/domain/reserves';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/tables.ts';
import { undeliveredMetal } from '../store/index.ts';

/** Leaves are stored in runs of this many, so that a proof rebuilds one run and the roots above it, never the tree. */
export const RUN = 1_024;
const NODE_BYTES = 40;
const SALT_BYTES = 16;
/** Requests wait while a page is hashed. */
const PAGE_ROWS = 250;

export const sha256: Sha256 = (text) => hash('sha256', text);

function writeNode(bytes: Buffer, index: number, node: SumNode): void {
  bytes.write(node.hash, index * NODE_BYTES, 'hex');
  bytes.writeBigInt64BE(node.sum, index * NODE_BYTES + 32);
}

export function readNodes(bytes: Buffer): SumNode[] {
  return Array.from({ length: bytes.length / NODE_BYTES }, (_, index) => ({
    hash: bytes.toString('hex', index * NODE_BYTES, index * NODE_BYTES + 32),
    sum: bytes.readBigInt64BE(index * NODE_BYTES + 32),
  }));
}

/** Deals the numbers below `count` in a random order, one at a call. */
function shuffled(count: number): () => number {
  const left = new Uint32Array(count).map((_zero, index) => index);
  let size = count;
  return () => {
    const drawn = randomInt(size--);
    const position = left[drawn] ?? 0;
    left[drawn] = left[size] ?? 0;
    return position;
  };
}

/**
 * Stores the sum tree over what is owed of one metal, and returns its root. Each balance is cut at a random point and
 * the parts are shuffled, so the neighbour that a proof shows is a piece of no one in particular.
 */
export async function buildTree(trx: Db, date: Day, metal: Metal): Promise<SumNode> {
  const owed = sql`select user_id, sum(milligrams)::int8 as milligrams
    from (select user_id, metal, balance as milligrams from holdings union all ${undeliveredMetal}) parts
    where metal = ${metal} and milligrams > 0 group by user_id`;
  const [{ count = 0 } = {}] = (await sql<{ count: number }>`select count(*)::int from (${owed}) owed`.execute(trx))
    .rows;
  const dealPosition = shuffled(2 * count);
  const leaves = Buffer.alloc(2 * count * NODE_BYTES);

  await sql`declare owed cursor for ${owed} order by user_id`.execute(trx);
  for (let done = 0; done < count; done += PAGE_ROWS) {
    const { rows } = await sql<{ user_id: string; milligrams: bigint }>`fetch ${sql.lit(PAGE_ROWS)} from owed`.execute(
      trx,
    );
    const salts = randomBytes(2 * rows.length * SALT_BYTES);
    const parts = rows
      .flatMap(({ user_id: customerId, milligrams }) => {
        const cut = BigInt(randomInt(Number(milligrams) + 1));
        return [cut, milligrams - cut].map((sum) => ({ customerId, sum }));
      })
      .map((part, index) => ({
        ...part,
        position: dealPosition(),
        salt: salts.toString('hex', index * SALT_BYTES, (index + 1) * SALT_BYTES),
      }));
    for (const { position, ...leaf } of parts) writeNode(leaves, position, leafNode({ ...leaf, date, metal }, sha256));
    const all = (key: keyof (typeof parts)[number]): unknown[] => parts.map((part) => part[key]);
    await sql`insert into reserve_leaves (date, metal, user_id, position, milligrams, salt)
      select ${date}, ${metal}, * from unnest(${all('customerId')}::uuid[], ${all('position')}::int[], ${all('sum')}::int8[], ${all('salt')}::text[])`.execute(
      trx,
    );
  }
  await sql`close owed`.execute(trx);

  const runCount = Math.ceil((2 * count) / RUN);
  const roots = Buffer.alloc(runCount * NODE_BYTES);
  for (let run = 0; run < runCount; run++) {
    const nodes = leaves.subarray(run * RUN * NODE_BYTES, (run + 1) * RUN * NODE_BYTES);
    writeNode(roots, run, climb(readNodes(nodes), sha256).root);
    await trx.insertInto('reserve_nodes').values({ date, metal, level: 0, run, nodes }).execute();
  }
  await trx.insertInto('reserve_nodes').values({ date, metal, level: 1, run: 0, nodes: roots }).execute();
  return climb(readNodes(roots), sha256).root;
}
