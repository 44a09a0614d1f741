// The model says what docs/rules.md promises. Nothing in this folder may import the product.
import type { Metal, Side } from './arithmetic.ts';
import type { Day } from './calendar.ts';

/** What the rules say of one request. */
export interface Ruling {
  /** Each code that the request could be refused with, and whether it applies. Any one that does is right. */
  refusals: Record<string, boolean>;
  /** Carries it out, given the id that the server chose, and returns the answer to expect. */
  apply(id: string): object;
}

export interface World {
  now: number;
  commissionPpm: bigint;
  quotes: Record<Metal, Quote>;
  unsold: Record<Metal, bigint>;
  holidays: Set<string>;
  products: Product[];
  accounts: Account[];
  /** These three are oldest first, across customers. */
  resting: Order[];
  plans: Plan[];
  arrivals: Arrival[];
  batches: { rows: number; rial: bigint }[];
  proposals: Proposal[];
  /** Counts something that happened without a request of its own. */
  note(event: string): void;
}

export interface Price {
  buy: bigint;
  sell: bigint;
  at: number;
}

export interface Quote extends Price {
  held?: Price;
  /** Earlier sell prices, and when each gave way to the next. */
  earlier: { sell: bigint; until: number }[];
}

/** Locks and debt are not stored: they follow from what is open. */
export interface Account {
  rial: bigint;
  holdings: Record<Metal, { mg: bigint; cost: bigint; realised: bigint; commission: bigint }>;
  history: HistoryRow[];
  orders: Order[];
  deposits: Deposit[];
  withdrawals: Withdrawal[];
  transfers: Transfer[];
  facilities: Facility[];
  storeOrders: StoreOrder[];
  deliveries: Delivery[];
}

export interface HistoryRow {
  type: string;
  status: 'pending' | 'settled' | 'failed';
  rial?: bigint;
  metal?: Metal;
  mg?: bigint;
  price?: bigint;
  commission?: bigint;
}

export interface Order {
  /** Unknown for a savings plan's purchase. */
  id?: string;
  account: Account;
  metal: Metal;
  side: Side;
  type: 'market' | 'limit' | 'stop';
  /** Its limit or stop, or the market's price. */
  price: bigint;
  commissionPpm: bigint;
  mg: bigint;
  leftMg: bigint;
  lockedRial: bigint;
  status: 'open' | 'partial' | 'filled' | 'cancelled';
  fills: HistoryRow[];
}

export interface Deposit {
  id: string;
  rial: bigint;
  startedAt: number;
  atGateway: 'open' | 'paid' | 'declined';
  row: HistoryRow;
}

export interface Withdrawal {
  id: string;
  rial: bigint;
  cycleAt: number;
  state: 'queued' | 'cancelled' | 'sentToPaya' | 'settled' | 'returned';
  row: HistoryRow;
}

export interface Transfer {
  /** Unknown for one that came in. */
  id?: string;
  metal: Metal;
  mg: bigint;
  state: 'pending' | 'done' | 'failed';
  row: HistoryRow;
}

export interface Arrival {
  account: Account;
  metal: Metal;
  mg: bigint;
  credited: boolean;
}

export interface Facility {
  id: string;
  metal: Metal;
  principal: bigint;
  months: number;
  state: 'requested' | 'rejected' | 'active' | 'defaulted' | 'repaid';
  mg: bigint;
  lockedMg: bigint;
  instalments: { due: Day; rial: bigint; owed: bigint }[];
  collectedOn?: Day;
}

export interface Product {
  id: string;
  metal: Metal;
  mg: bigint;
  purity: bigint;
  makingFee: bigint;
  stock: number;
}

export interface StoreOrder {
  id: string;
  placedAt: number;
  state: 'paid' | 'packed' | 'shipped' | 'delivered' | 'cancelled';
  rial: bigint;
  inMetal: boolean;
  items: { product: Product; qty: number; mg: bigint; cost: bigint }[];
  row: HistoryRow;
}

export interface Delivery {
  id: string;
  metal: Metal;
  mg: bigint;
  state: 'requested' | 'preparing' | 'shipped' | 'delivered' | 'cancelled';
  row: HistoryRow;
}

export interface Plan {
  id: string;
  account: Account;
  metal: Metal;
  rial: bigint;
  every: 'week' | 'month';
  startsOn: Day;
  nextOn: Day;
  state: 'active' | 'paused' | 'cancelled';
  lastResult: 'bought' | 'short' | null;
}

export interface Proposal {
  id: string;
  /** What the rules say of it at the moment that a second operator approves. */
  rule(): Ruling;
}

export function reasonsOf({ refusals }: Ruling): string[] {
  return Object.keys(refusals).filter((code) => refusals[code]);
}
