import type { Text } from '@goldsilver/domain/format';
import { Refusal } from '../../platform/refusal.ts';
import { ProviderFault } from '../../providers/index.ts';

export function noKey(source: string): ProviderFault {
  return new ProviderFault({ en: `${source} has no key`, fa: 'کلید دسترسی این منبع روی سرور تنظیم نشده است' });
}

export function noSymbol(): ProviderFault {
  return new ProviderFault({ en: 'No symbol is set', fa: 'نماد این فلز در تنظیمات وارد نشده است' });
}

export function frozenPrice(): ProviderFault {
  return new ProviderFault({ en: 'The price has stopped changing', fa: 'قیمت منبع مدتی است تغییر نکرده است' });
}

/** What the operator is told of an error met while reading a feed or publishing its price. */
export function describeProblem(error: Error): Text {
  if (error instanceof ProviderFault || error instanceof Refusal) return error.text;
  return { en: error.message, fa: 'هنگام ثبت قیمت خطایی در سامانه رخ داد' };
}
