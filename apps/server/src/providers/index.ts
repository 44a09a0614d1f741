import type { PaymentGateway } from './gateway/index.ts';
import type { OwnershipInquiry } from './inquiry/index.ts';
import type { PriceFeed } from './price-feed/index.ts';
import type { SmsSender } from './sms/index.ts';
import type { TransferProvider } from './transfer/index.ts';

export type * from './gateway/index.ts';
export type * from './inquiry/index.ts';
export type * from './price-feed/index.ts';
export { ProviderFault } from './provider-fault.ts';
export type * from './sms/index.ts';
export type * from './transfer/index.ts';

/** The outside services in use. Features know only these interfaces; `cli` and the sandbox choose the adapters. */
export interface Providers {
  sms: SmsSender;
  /** In order of preference. */
  gateways: PaymentGateway[];
  inquiry: OwnershipInquiry;
  priceFeeds: PriceFeed[];
  /** What the dealer's own feed must present to push a price. Unset, nothing can. */
  pricePushKey?: string;
  transfer: TransferProvider;
}
