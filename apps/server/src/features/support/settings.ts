import { compact } from '@goldsilver/domain/typing';
import { z } from 'zod';
import { setting } from '../../platform/setting-kinds.ts';

const free = { money: false };

export const chatOpens = setting.time('support.chatOpens', { en: 'Chat opens', fa: 'آغاز گفت‌وگو' }, '08:00', free);
export const chatCloses = setting.time('support.chatCloses', { en: 'Chat closes', fa: 'پایان گفت‌وگو' }, '20:00', free);
export const phoneOpens = setting.time(
  'support.phoneOpens',
  { en: 'The phone line opens', fa: 'آغاز پاسخ‌گویی تلفنی' },
  '08:00',
  free,
);
export const phoneCloses = setting.time(
  'support.phoneCloses',
  { en: 'The phone line closes', fa: 'پایان پاسخ‌گویی تلفنی' },
  '17:00',
  free,
);
export const phoneNumber = setting.text(
  'support.phone',
  { en: "Support's phone number", fa: 'شمارهٔ تلفن پشتیبانی' },
  '',
  z
    .string()
    .transform(compact)
    .pipe(z.string().regex(/^\+?\d{0,15}$/)),
  { ...free, needsConfirming: true },
);
