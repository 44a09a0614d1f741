import { type Refusal, tooLarge } from '../refusal.ts';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_ROWS = 200_000;
/** A header is looked for this far down, under any title. */
export const HEADER_DEPTH = 30;
export const MAX_UNPACKED_BYTES = 150 * 1_024 * 1_024;

export function tooManyRows(): Refusal {
  return tooLarge(
    { en: 'A file can have 200,000 rows at most.', fa: 'فایل حداکثر ۲۰۰٬۰۰۰ ردیف می‌تواند داشته باشد.' },
    { maxRows: MAX_IMPORT_ROWS },
  );
}

export function unpacksTooLarge(): Refusal {
  return tooLarge(
    {
      en: 'The workbook unpacks to more than 150 MB, or has cells far from its table. Save just the table as CSV UTF-8.',
      fa: 'حجم بازشدهٔ فایل بیش از ۱۵۰ مگابایت است یا خانه‌هایی دور از جدول دارد. فقط جدول را با قالب CSV UTF-8 ذخیره کنید.',
    },
    { maxUnpackedBytes: MAX_UNPACKED_BYTES },
  );
}
