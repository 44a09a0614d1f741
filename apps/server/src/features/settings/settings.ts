import { field } from '../../platform/api/fields.ts';
import { setting } from '../../platform/setting-kinds.ts';

export const dealerName = setting.text(
  'dealer.name',
  { en: "The dealer's legal name, on invoices and bank files", fa: 'نام حقوقی فروشنده در فاکتور و فایل بانکی' },
  'Gold Silver Trading',
  field.text(70),
  { money: false, needsConfirming: true },
);
export const minimumAppVersion = setting.integer(
  'dealer.minimumAppVersion',
  { en: 'Oldest build of the phone app that still works', fa: 'قدیمی‌ترین نسخهٔ مجاز برنامهٔ همراه' },
  1,
  { min: 1, max: 1_000_000, money: false },
);
