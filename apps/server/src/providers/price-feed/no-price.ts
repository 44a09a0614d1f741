import { leftToRight } from '@goldsilver/domain/format';
import { ProviderFault } from '../provider-fault.ts';

export function noPrice(feed: string, symbol: string): ProviderFault {
  return new ProviderFault({
    en: `${feed} has no price for ${symbol}`,
    fa: `سرویس‌دهنده برای نماد ${leftToRight(symbol)} قیمتی ندارد`,
  });
}
