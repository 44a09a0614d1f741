import { type Refusal, refuse } from '../../platform/refusal.ts';

export const MAX_EACH = 20;

export function tooMany(): Refusal {
  return refuse(
    422,
    'too_many',
    {
      en: 'You can have twenty at most. Remove one first.',
      fa: 'حداکثر بیست مورد می‌توانید داشته باشید. ابتدا یکی را حذف کنید.',
    },
    { maximum: MAX_EACH },
  );
}
