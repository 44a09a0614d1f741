import type { PricePerGram } from '@goldsilver/domain/money';

interface SourcePrice {
  /** In rials, whatever the feed counts in. Feeds give no bid and ask. */
  price: PricePerGram;
  /** The source's own time: a dead market still answers. */
  at: Date;
}

export interface PriceFeed {
  name: 'brsapi' | 'navasan';
  /** Used for gold when the operator has set no symbol. */
  goldSymbol: string;
  /** Throws when there is no usable price. */
  read(symbol: string): Promise<SourcePrice>;
}
