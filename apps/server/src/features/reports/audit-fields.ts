import type { Text } from '@goldsilver/domain/format';

/** `word` is one of the system's own codes. `text` was typed by someone, and is never translated. */
export type FieldKind = 'text' | 'word' | 'rial' | 'grams' | 'count' | 'day' | 'instant' | 'tracking';

const rows: [keys: string, kind: FieldKind, en: string, fa: string][] = [
  ['id', 'tracking', 'Tracking number', 'شمارهٔ پیگیری'],
  ['withdrawals', 'tracking', 'Withdrawals', 'برداشت‌ها'],
  ['state status kycState', 'word', 'State', 'وضعیت'],
  ['kind type side', 'word', 'Type', 'نوع'],
  ['action', 'word', 'Action', 'اقدام'],
  ['account', 'word', 'Account', 'حساب'],
  ['metal', 'word', 'Metal', 'فلز'],
  ['direction', 'word', 'Direction', 'جهت'],
  ['result', 'word', 'Result', 'نتیجه'],
  ['problem', 'word', 'Problem', 'مغایرت'],
  ['purpose scope', 'word', 'For', 'موضوع'],
  ['role', 'word', 'Role', 'نقش'],
  ['frozen', 'word', 'Frozen', 'مسدود'],
  ['active', 'word', 'On sale', 'فعال'],
  ['published', 'word', 'Published', 'منتشرشده'],
  ['rial', 'rial', 'Wallet', 'کیف پول'],
  ['amountRial', 'rial', 'Amount', 'مبلغ'],
  ['principalRial', 'rial', 'Principal', 'اصل مبلغ'],
  ['owedRial', 'rial', 'Owed', 'مانده'],
  ['cost costRial', 'rial', 'Cost', 'بها'],
  ['makingFeeRial making_fee_rial', 'rial', 'Making fee', 'اجرت ساخت'],
  ['buy', 'rial', 'Buy', 'خرید'],
  ['sell', 'rial', 'Sell', 'فروش'],
  ['gold', 'grams', 'Gold', 'طلا'],
  ['silver', 'grams', 'Silver', 'نقره'],
  ['grams milligrams weightGrams weight_milligrams', 'grams', 'Weight', 'وزن'],
  ['lockedGrams', 'grams', 'Locked', 'مسدودشده'],
  ['purity', 'count', 'Purity', 'عیار'],
  ['stock', 'count', 'Stock', 'موجودی'],
  ['termMonths', 'count', 'Months', 'تعداد اقساط'],
  ['count', 'count', 'Count', 'تعداد'],
  ['rows', 'count', 'Rows', 'ردیف‌ها'],
  ['day date', 'day', 'Date', 'تاریخ'],
  ['dueDate', 'day', 'Due', 'سررسید'],
  ['from', 'day', 'From', 'از تاریخ'],
  ['to', 'day', 'To', 'تا تاریخ'],
  ['at since createdAt disabled_at handed_at', 'instant', 'Time', 'زمان'],
  ['paidAt', 'instant', 'Paid', 'پرداخت'],
  ['instalments', 'text', 'Instalments', 'اقساط'],
  ['summary', 'text', 'Proposal', 'درخواست'],
  ['reason', 'text', 'Reason', 'علت'],
  ['note', 'text', 'Note', 'توضیح'],
  ['notice', 'text', 'Notice', 'اطلاعیه'],
  ['text body', 'text', 'Text', 'متن'],
  ['title', 'text', 'Title', 'عنوان'],
  ['titleFa', 'text', 'Persian title', 'عنوان فارسی'],
  ['titleEn', 'text', 'English title', 'عنوان انگلیسی'],
  ['fa', 'text', 'Persian', 'فارسی'],
  ['en', 'text', 'English', 'انگلیسی'],
  ['name', 'text', 'Name', 'نام'],
  ['username', 'text', 'Username', 'نام کاربری'],
  ['address', 'text', 'Network address', 'نشانی شبکه'],
  ['sku', 'text', 'Product code', 'کد کالا'],
  ['serial serials', 'text', 'Serial number', 'شمارهٔ سریال'],
  ['shipmentCode', 'text', 'Parcel number', 'کد مرسوله'],
  ['receipt', 'text', 'Receipt', 'رسید'],
  ['reference externalRef', 'text', 'Reference', 'شمارهٔ سند'],
  ['recipientCode', 'text', 'Recipient', 'گیرنده'],
  ['times', 'text', 'Times', 'ساعت‌ها'],
  ['format', 'text', 'Format', 'قالب'],
  ['q', 'text', 'Search', 'جست‌وجو'],
  ['customerId subjectId batchId', 'text', 'Id', 'شناسه'],
];

/** How each key of an audit row's before and after is named and read. One that is missing here shows as it is stored. */
export const fields = new Map<string, { kind: FieldKind; label: Text }>(
  rows.flatMap(([keys, kind, en, fa]) => keys.split(' ').map((key) => [key, { kind, label: { en, fa } }] as const)),
);

/** Keys that mean nothing to a reader, or that the row says elsewhere. A hand-over code is not for operators to read. */
export const unshown = new Set(
  'user_id userId picture_id sku_key video messageId typed_by last_sell row code'.split(' '),
);
