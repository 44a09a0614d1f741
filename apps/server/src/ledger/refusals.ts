import { formatGrams, formatNumber, formatRial, metalName } from '@goldsilver/domain/format';
import { type Metal, type Milligrams, type Rial, toGrams } from '@goldsilver/domain/money';
import { type Refusal, rateLimited, refuse } from '../platform/refusal.ts';

export function insufficientFunds(neededRial: Rial, availableRial: Rial): Refusal {
  const en = `This needs ${formatRial(neededRial, 'en')}, and the wallet has ${formatRial(availableRial, 'en')} available.`;
  const fa = `موجودی کیف پول کافی نیست. مبلغ لازم ${formatRial(neededRial, 'fa')} و موجودی آزاد ${formatRial(availableRial, 'fa')} است.`;
  return refuse(
    422,
    'insufficient_funds',
    { en, fa },
    { neededRial: String(neededRial), availableRial: String(availableRial) },
  );
}

export function insufficientMetal(metal: Metal, needed: Milligrams, available: Milligrams): Refusal {
  const en = `This needs ${formatGrams(needed, 'en')} of ${metal}, and ${formatGrams(available, 'en')} is available.`;
  const fa = `موجودی ${metalName(metal, 'fa')} کافی نیست. مقدار لازم ${formatGrams(needed, 'fa')} و موجودی آزاد ${formatGrams(available, 'fa')} است.`;
  return refuse(
    422,
    'insufficient_metal',
    { en, fa },
    { metal, neededGrams: toGrams(needed), availableGrams: toGrams(available) },
  );
}

export function belowMinimum(minimum: Milligrams): Refusal {
  const text = {
    en: `The minimum is ${formatGrams(minimum, 'en')}.`,
    fa: `حداقل مقدار ${formatGrams(minimum, 'fa')} است.`,
  };
  return refuse(422, 'below_minimum', text, { minimumGrams: toGrams(minimum) });
}

export function vaultShort(metal: Metal, free: Milligrams): Refusal {
  const en = `We sell only metal that is in the vault, and ${formatGrams(free, 'en')} of ${metal} is free now.`;
  const fa = `ما فقط فلز موجود در خزانه را می‌فروشیم و موجودی آزاد ${metalName(metal, 'fa')} اکنون ${formatGrams(free, 'fa')} است.`;
  return refuse(422, 'vault_short', { en, fa }, { metal, freeGrams: toGrams(free) });
}

export function requestIdReused(): Refusal {
  return refuse(422, 'request_id_reused', {
    en: 'This request id was used for another request, or was voided. Nothing was done.',
    fa: 'شناسهٔ این درخواست پیش‌تر به کار رفته یا باطل شده است. کاری انجام نشد.',
  });
}

export function tooManyRequests(perMinute: number, retryAfterSeconds: number): Refusal {
  const en = `An account can make ${formatNumber(BigInt(perMinute), 'en')} money requests a minute. Try again shortly.`;
  const fa = `هر حساب در هر دقیقه ${formatNumber(BigInt(perMinute), 'fa')} درخواست مالی می‌تواند ثبت کند. کمی بعد دوباره تلاش کنید.`;
  return rateLimited({ en, fa }, retryAfterSeconds);
}
