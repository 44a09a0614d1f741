import { addDays, tehranDay } from '@goldsilver/domain/calendar';
import { toGrams } from '@goldsilver/domain/money';
import { type Statement, signStatement } from '@goldsilver/domain/reserves';
import { LONGEST_COMMIT_MS } from '../../ledger/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';
import { readCover } from '../vault/index.ts';
import { buildTree } from './build-tree.ts';
import { listBars } from './list-bars.ts';
import { findStatement } from './read-reserves.ts';
import { NOTHING_SEALED, sealPostings } from './seal-postings.ts';
import { signingSecret } from './signing-key.ts';

/** Statements stay for good. What is needed to make a customer's proof is large, and stays this long. */
const PROOF_DAYS = 7;

/** The first run after Tehran's midnight reads one snapshot, and takes no lock that a trade wants. */
export const publishStatement: Job<Services> = {
  name: 'reserves.publish',
  everySeconds: 60,
  async run({ db, clock, keys }) {
    const now = clock.now();
    const [date, previous] = [tehranDay(now), await findStatement(db)];
    if (previous && previous.date >= date) return;

    await db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async (trx) => {
        const items: Statement['items'] = [];
        for (const { metal, held, owed } of await readCover(trx)) {
          const root = await buildTree(trx, date, metal);
          if (root.sum !== owed)
            throw new Error(`Customers' ${metal} adds up to ${root.sum} mg, and the books say ${owed}`);
          items.push({
            metal,
            owedGrams: toGrams(owed),
            heldGrams: toGrams(held),
            root: root.hash,
            bars: await listBars(trx, metal, held),
          });
        }
        const sealedUntil = new Date(now.getTime() - LONGEST_COMMIT_MS);
        const figures = {
          date,
          takenAt: now.toISOString(),
          items,
          seal: await sealPostings(trx, previous ?? NOTHING_SEALED, sealedUntil),
          sealedUntil: sealedUntil.toISOString(),
        };
        await trx
          .insertInto('reserve_statements')
          .values({ date, statement: signStatement(figures, signingSecret(keys, previous)) })
          .execute();
      });
    for (const table of ['reserve_leaves', 'reserve_nodes'] as const)
      await db.deleteFrom(table).where('date', '<=', addDays(date, -PROOF_DAYS)).execute();
  },
};
