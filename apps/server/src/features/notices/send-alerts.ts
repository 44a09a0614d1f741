import { DAY_MS } from '@goldsilver/domain/calendar';
import type { Job } from '../../platform/jobs.ts';
import type { Services } from '../feature.ts';

const PAGE = 200;
const AT_ONCE = 10;

/** Sends the outbox's SMS, each at least once. One that no provider takes is tried for a day, and stays in the app's inbox. */
export const sendAlerts: Job<Services> = {
  name: 'notices.sendAlerts',
  everySeconds: 5,
  async run({ db, clock, providers, log }) {
    const due = db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'user_id')
      .select(['notices.id', 'title', 'body', 'phone', 'language', 'notices.created_at'])
      .where('sms_due', '=', true);
    let page = await due.orderBy('notices.id').limit(PAGE).execute();
    while (page.length > 0) {
      const last = page.at(-1)?.id ?? '';
      const finished: string[] = [];
      const worker = async (): Promise<void> => {
        for (let notice = page.shift(); notice; notice = page.shift()) {
          const { id, phone, title, body, language, created_at } = notice;
          try {
            if (clock.now().getTime() - created_at.getTime() < DAY_MS)
              await providers.sms.sendAlert(phone, `${title[language]}\n${body[language]}`);
            finished.push(id);
          } catch (err) {
            log.warn({ err, notice: id }, 'an alert was not sent');
          }
        }
      };
      await Promise.all(Array.from({ length: AT_ONCE }, worker));
      if (finished.length > 0)
        await db.updateTable('notices').set({ sms_due: false }).where('id', 'in', finished).execute();
      page = await due.where('notices.id', '>', last).orderBy('notices.id').limit(PAGE).execute();
    }
  },
};
