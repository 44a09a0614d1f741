import { compact, type Parsed, understood, unreadable } from '../typing/index.ts';

export function luhnSum(digits: string): number {
  return [...digits].reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
}

export function parseCardNumber(typed: string): Parsed<string> {
  const number = compact(typed);
  if (!/^\d{16}$/.test(number))
    return unreadable('bad_card', 'A card number has sixteen digits.', 'شمارهٔ کارت ۱۶ رقم است.');
  if (luhnSum(number) % 10 === 0 && !/^(\d)\1+$/.test(number)) return understood(number);
  return unreadable(
    'bad_card',
    'That card number is not valid. Check its digits.',
    'شمارهٔ کارت معتبر نیست. رقم‌ها را دوباره بررسی کنید.',
  );
}

/** The Sheba of a 22-digit bank code and account number. 1827 is "IR" in the IBAN alphabet. */
export function shebaOf(account: string): string {
  return `IR${String(98n - (BigInt(`${account}182700`) % 97n)).padStart(2, '0')}${account}`;
}

export function parseSheba(typed: string): Parsed<string> {
  const digits = compact(typed).replace(/^IR/i, '');
  if (!/^\d{24}$/.test(digits)) return unreadable('bad_sheba', 'A Sheba is IR and 24 digits.', 'شمارهٔ شبا ۲۴ رقم است.');
  if (shebaOf(digits.slice(2)) === `IR${digits}`) return understood(`IR${digits}`);
  return unreadable(
    'bad_sheba',
    'That Sheba is not valid. Check its digits.',
    'شمارهٔ شبا معتبر نیست. رقم‌ها را دوباره بررسی کنید.',
  );
}

/** The first six and last four digits, which is also how gateways report a card. */
export function maskCard(number: string): string {
  return `${number.slice(0, 6)}******${number.slice(-4)}`;
}
