import type { Text } from '../format/index.ts';
import { compact } from '../typing/index.ts';

/** Sheba code, card prefixes, names. A bank that is not here is merely unnamed, never refused. */
const banks: [string, string, string, string][] = [
  ['011', '627961', 'Sanat va Madan', 'صنعت و معدن'],
  ['012', '610433 991975', 'Mellat', 'ملت'],
  ['013', '589463', 'Refah', 'رفاه کارگران'],
  ['014', '628023', 'Maskan', 'مسکن'],
  ['015', '589210', 'Sepah', 'سپه'],
  ['016', '603770 639217', 'Keshavarzi', 'کشاورزی'],
  ['017', '603799', 'Melli', 'ملی ایران'],
  ['018', '627353 585983', 'Tejarat', 'تجارت'],
  ['019', '603769', 'Saderat', 'صادرات ایران'],
  ['020', '627648 207177', 'Tosee Saderat', 'توسعهٔ صادرات'],
  ['021', '627760', 'Post Bank', 'پست بانک'],
  ['022', '502908', 'Tosee Taavon', 'توسعهٔ تعاون'],
  ['053', '627488 502910', 'Karafarin', 'کارآفرین'],
  ['054', '622106 639194 627884', 'Parsian', 'پارسیان'],
  ['055', '627412', 'Eghtesad Novin', 'اقتصاد نوین'],
  ['056', '621986', 'Saman', 'سامان'],
  ['057', '502229 639347', 'Pasargad', 'پاسارگاد'],
  ['058', '639607', 'Sarmayeh', 'سرمایه'],
  ['059', '639346', 'Sina', 'سینا'],
  ['060', '606373', 'Mehr Iran', 'قرض‌الحسنهٔ مهر ایران'],
  ['061', '502806 504706', 'Shahr', 'شهر'],
  ['062', '636214', 'Ayandeh', 'آینده'],
  ['064', '505416', 'Gardeshgari', 'گردشگری'],
  ['066', '502938', 'Dey', 'دی'],
  ['069', '505785', 'Iran Zamin', 'ایران زمین'],
  ['070', '504172', 'Resalat', 'قرض‌الحسنهٔ رسالت'],
  ['075', '606256', 'Melal', 'ملل'],
  ['078', '585947', 'Middle East', 'خاورمیانه'],
];

function named(bank: (typeof banks)[number] | undefined): Text | undefined {
  return bank && { en: bank[2], fa: bank[3] };
}

/** Works as soon as six digits are typed. */
export function bankOfCard(typed: string): Text | undefined {
  const prefix = compact(typed).slice(0, 6);
  return named(banks.find(([, prefixes]) => prefixes.split(' ').includes(prefix)));
}

export function bankOfSheba(typed: string): Text | undefined {
  const code = compact(typed).replace(/^IR/i, '').slice(2, 5);
  return named(banks.find(([bank]) => bank === code));
}
