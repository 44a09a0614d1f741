import { compact, type Parsed, understood, unreadable } from '../typing/index.ts';

/** Reported to belong to a real person, so it goes to review rather than being refused as a repeated digit. */
export const UNUSUAL_NATIONAL_ID = '1111111111';

/** An Iranian mobile number, as `09…`. */
export function parsePhone(typed: string): Parsed<string> {
  const [, number] = /^(?:(?:\+|00)?98)?0?(9\d{9})$/.exec(compact(typed)) ?? [];
  return number
    ? understood(`0${number}`)
    : unreadable(
        'bad_phone',
        'Enter a mobile number such as 0912 345 6789.',
        'شمارهٔ همراه را ۱۱ رقمی و با ۰۹ وارد کنید.',
      );
}

export function parseNationalId(typed: string): Parsed<string> {
  const id = compact(typed);
  if (!/^\d{10}$/.test(id))
    return unreadable(
      'bad_national_id',
      'A national ID has ten digits, leading zeros included.',
      'کد ملی ۱۰ رقم است؛ صفرهای اول را هم بنویسید.',
    );
  const remainder = [...id.slice(0, 9)].reduce((total, digit, index) => total + Number(digit) * (10 - index), 0) % 11;
  const checks = Number(id[9]) === (remainder < 2 ? remainder : 11 - remainder);
  if (checks && (id === UNUSUAL_NATIONAL_ID || !/^(\d)\1+$/.test(id))) return understood(id);
  return unreadable(
    'bad_national_id',
    'That national ID is not valid. Check its digits.',
    'کد ملی معتبر نیست. رقم‌ها را دوباره بررسی کنید.',
  );
}

export function parsePostalCode(typed: string): Parsed<string> {
  const code = compact(typed);
  return /^\d{10}$/.test(code)
    ? understood(code)
    : unreadable('bad_postal_code', 'A postal code has ten digits.', 'کد پستی ۱۰ رقم است.');
}

export function parseCode(typed: string): Parsed<string> {
  const code = compact(typed);
  return /^\d{6}$/.test(code)
    ? understood(code)
    : unreadable('bad_code', 'Enter all six digits.', 'هر ۶ رقم را وارد کنید.');
}

/** A new PIN: six digits that are neither a run nor a short pattern repeated. */
export function parsePin(typed: string): Parsed<string> {
  const pin = parseCode(typed);
  if (!pin.ok) return pin;
  const trivial = '01234567890 09876543210 112233'.includes(pin.value) || /^(\d{1,3})\1+$/.test(pin.value);
  return trivial
    ? unreadable(
        'trivial_pin',
        'That PIN is too easy to guess. Avoid runs and repeats.',
        'این رمز به‌سادگی حدس زده می‌شود. از رقم‌های پیاپی یا تکراری استفاده نکنید.',
      )
    : pin;
}
