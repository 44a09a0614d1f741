import type { Feature } from '../feature.ts';
import { measureQueue } from '../measure-queue.ts';
import { routes } from './routes.ts';
import * as settings from './settings.ts';
import { migrations } from './tables.ts';

export { phoneNumber } from './settings.ts';

export const support: Feature = {
  name: 'support',
  migrations,
  routes,
  settings: Object.values(settings),
  queues: [
    {
      name: 'chat',
      label: { en: 'Chats awaiting a reply', fa: 'گفت‌وگوهای بی‌پاسخ' },
      roles: ['support'],
      measure: ({ db }) =>
        measureQueue(
          db,
          db.selectFrom('conversations').select('waiting_since as since').where('waiting_since', 'is not', null),
        ),
    },
  ],
};
