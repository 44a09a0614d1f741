import { DAY_MS } from '@goldsilver/domain/calendar';
import type { InferResult } from 'kysely';
import pMap, { pMapSkip } from 'p-map';
import { tallyAttempt, uncountAttempt } from '../../platform/attempts.ts';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';
import { alertsPerDay } from './settings.ts';

const PAGE = 200;
const AT_ONCE = 10;

/** Sends the outbox's SMS, each at least once. One that no provider takes is tried for a day, and stays in the app's inbox. */
export const sendAlerts: Job<Services> = {
  name: 'notices.sendAlerts',
  everySeconds: 5,
  async run({ db, clock, settings, providers, log }) {
    const due = db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['notices.id', 'user_id', 'kind', 'title', 'body', 'phone', 'language', 'notices.created_at'])
      .where('sms_due', '=', true)
      .orderBy('notices.id')
      .limit(PAGE);

    /** Gives the notice's id once nothing more is to be done with it. */
    async function send(notice: InferResult<typeof due>[number]): Promise<string | typeof pMapSkip> {
      const { id, user_id, kind, phone, title, body, language, created_at } = notice;
      const limit = { key: `sms ${kind} ${user_id}`, most: settings.get(alertsPerDay), minutes: 24 * 60 };
      const now = clock.now();
      const isWanted = now.getTime() - created_at.getTime() < DAY_MS && (await tallyAttempt(db, limit, now)) === 0;
      try {
        if (isWanted) await providers.sms.sendAlert(phone, `${title[language]}\n${body[language]}`);
        return id;
      } catch (err) {
        log.warn({ err, notice: id }, 'an alert was not sent');
        await uncountAttempt(db, limit);
        return pMapSkip;
      }
    }

    let page = await due.execute();
    while (page.length > 0) {
      const finished = await pMap(page, send, { concurrency: AT_ONCE });
      if (finished.length > 0)
        await db.updateTable('notices').set({ sms_due: false }).where('id', 'in', finished).execute();
      page = await due.where('notices.id', '>', page.at(-1)?.id ?? '').execute();
    }
  },
};
