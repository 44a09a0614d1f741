import { tehranDay } from '@goldsilver/domain/calendar';
import { checkBooks } from '../../ledger/index.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Alert, Services } from '../feature.ts';

/** Checks the books, and keeps the day's latest result for the alert. */
export async function auditBooks({ db, clock, features }: Services): ReturnType<typeof checkBooks> {
  const findings = await checkBooks(
    db,
    features.flatMap(({ books }) => books ?? []),
  );
  const ok = findings.length === 0;
  await db
    .insertInto('books_checks')
    .values({ day: tehranDay(clock.now()), ok })
    .onConflict((conflict) => conflict.column('day').doUpdateSet({ ok }))
    .execute();
  return findings;
}

function latestCheck({ db }: Services): Promise<{ day: string; ok: boolean } | undefined> {
  return db.selectFrom('books_checks').selectAll().orderBy('day', 'desc').limit(1).executeTakeFirst();
}

export const auditDaily: Job<Services> = {
  name: 'reports.auditBooks',
  everySeconds: 600,
  async run(services) {
    if ((await latestCheck(services))?.day !== tehranDay(services.clock.now())) await auditBooks(services);
  },
};

export async function booksAlerts(services: Services): Promise<Alert[]> {
  const text = { en: 'The books check has found a difference.', fa: 'بررسی دفاتر مغایرت پیدا کرده است.' };
  return (await latestCheck(services))?.ok === false ? [{ name: 'books_wrong', page: 'books', text }] : [];
}
