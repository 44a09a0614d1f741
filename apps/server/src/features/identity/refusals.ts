import { formatDateTime, formatDigits, formatTime } from '@goldsilver/domain/format';
import { type Refusal, refuse } from '../../platform/refusal.ts';

export function kycRequired(): Refusal {
  return refuse(403, 'kyc_required', { en: 'Verify your identity first.', fa: 'ابتدا احراز هویت خود را کامل کنید.' });
}

export function kycPending(): Refusal {
  return refuse(403, 'kyc_pending', {
    en: 'Verification pending. You can trade once we have checked your details.',
    fa: 'احراز هویت شما در حال بررسی است. پس از تأیید می‌توانید معامله کنید.',
  });
}

export function accountFrozen(): Refusal {
  const en = 'This account is frozen. An identity review unfreezes it.';
  return refuse(
    403,
    'forbidden',
    { en, fa: 'این حساب مسدود است و با بررسی دوبارهٔ هویت باز می‌شود.' },
    { reason: 'frozen' },
  );
}

export function outflowHeld(until: Date): Refusal {
  const en = `For your safety, nothing can leave this account until ${formatDateTime(until, 'en')}.`;
  const fa = `برای امنیت شما، خروج وجه و فلز از این حساب تا ${formatDateTime(until, 'fa')} ممکن نیست.`;
  return refuse(422, 'outflow_held', { en, fa }, { until: until.toISOString() });
}

export function pinRequired(): Refusal {
  return refuse(403, 'pin_required', { en: 'Enter your PIN to go on.', fa: 'برای ادامه، رمز خود را وارد کنید.' });
}

export function wrongPin(triesLeft: number): Refusal {
  const en = `That PIN is wrong. Tries left: ${triesLeft}.`;
  const fa = `رمز نادرست است. ${formatDigits(String(triesLeft), 'fa')} بار دیگر می‌توانید تلاش کنید.`;
  return refuse(403, 'wrong_pin', { en, fa }, { triesLeft });
}

export function wrongSignature(): Refusal {
  return refuse(403, 'pin_required', {
    en: 'The biometric confirmation was not accepted. Enter your PIN.',
    fa: 'تأیید با اثر انگشت یا چهره پذیرفته نشد. رمز خود را وارد کنید.',
  });
}

/** Without an end, the PIN needs a reset. */
export function pinLocked(until: Date | null): Refusal {
  const text = until
    ? {
        en: `Too many wrong PINs. Try again after ${formatTime(until, 'en')}.`,
        fa: `رمز چند بار نادرست وارد شد. پس از ساعت ${formatTime(until, 'fa')} دوباره تلاش کنید.`,
      }
    : {
        en: 'Too many wrong PINs. Reset your PIN to go on.',
        fa: 'رمز بارها نادرست وارد شد. برای ادامه، رمز خود را بازیابی کنید.',
      };
  return refuse(403, 'pin_locked', text, { until: until?.toISOString() ?? null });
}

export function pinWithdrawn(): Refusal {
  const text = {
    en: 'Your old PIN no longer works. Reset your PIN to go on.',
    fa: 'رمز پیشین شما دیگر پذیرفته نمی‌شود. برای ادامه، رمز خود را بازیابی کنید.',
  };
  return refuse(403, 'pin_locked', text, { until: null });
}

export function pinWantedOnce(): Refusal {
  return refuse(403, 'pin_required', {
    en: 'For your safety, enter your PIN this once.',
    fa: 'برای امنیت شما، این بار رمز خود را وارد کنید.',
  });
}
