import { setting } from '../../platform/setting-kinds.ts';

export const pinTries = setting.integer(
  'identity.pinTries',
  { en: 'Wrong PINs before a lock', fa: 'تعداد رمز نادرست تا قفل موقت' },
  5,
  { min: 1, max: 10 },
);

export const pinLockMinutes = setting.integer(
  'identity.pinLockMinutes',
  { en: 'Minutes that a PIN stays locked', fa: 'مدت قفل موقت رمز (دقیقه)' },
  15,
  { min: 1, max: 1_440 },
);

export const pinTriesBeforeReset = setting.integer(
  'identity.pinTriesBeforeReset',
  { en: 'Wrong PINs in a row before a reset is needed', fa: 'تعداد رمز نادرست پیاپی تا نیاز به بازیابی' },
  10,
  { min: 1, max: 30 },
);

export const codeSeconds = setting.integer(
  'identity.codeSeconds',
  { en: 'Seconds that a sign-in code lasts', fa: 'مدت اعتبار کد ورود (ثانیه)' },
  120,
  { min: 30, max: 600 },
);
export const codeTries = setting.integer(
  'identity.codeTries',
  {
    en: 'Codes sent, and codes tried, for a number in 15 minutes',
    fa: 'سقف ارسال و بررسی کد برای هر شماره در ۱۵ دقیقه',
  },
  5,
  { min: 1, max: 10 },
);
export const codesPerDay = setting.integer(
  'identity.codesPerDay',
  { en: 'Codes for a number in a day', fa: 'سقف کد ورود برای هر شماره در روز' },
  20,
  { min: 5, max: 10_000_000, money: false },
);
export const codesPerAddress = setting.integer(
  'identity.codesPerAddress',
  { en: 'Codes for one network address in an hour', fa: 'سقف کد ورود برای هر نشانی شبکه در ساعت' },
  500,
  { min: 1, max: 10_000_000, money: false },
);
export const codesPerHour = setting.integer(
  'identity.codesPerHour',
  { en: 'Codes for all unknown devices in an hour', fa: 'سقف کل کدهای ورود دستگاه‌های ناشناس در ساعت' },
  20_000,
  { min: 1, max: 10_000_000, money: false },
);
export const holdHours = setting.integer(
  'identity.holdHours',
  {
    en: 'Hours that outflows wait after a new device or a recovery',
    fa: 'مدت توقف خروج دارایی پس از دستگاه تازه یا بازیابی (ساعت)',
  },
  24,
  { min: 1, max: 168 },
);
