import { addresses } from '../features/addresses/index.ts';
import { calendar } from '../features/calendar/index.ts';
import { cards } from '../features/cards/index.ts';
import { customers } from '../features/customers/index.ts';
import { delivery } from '../features/delivery/index.ts';
import { deposits } from '../features/deposits/index.ts';
import { facility } from '../features/facility/index.ts';
import type { Feature } from '../features/feature.ts';
import { identity } from '../features/identity/index.ts';
import { kyc } from '../features/kyc/index.ts';
import { learn } from '../features/learn/index.ts';
import { notices } from '../features/notices/index.ts';
import { operators } from '../features/operators/index.ts';
import { portfolio } from '../features/portfolio/index.ts';
import { prices } from '../features/prices/index.ts';
import { reports } from '../features/reports/index.ts';
import { reserves } from '../features/reserves/index.ts';
import { savings } from '../features/savings/index.ts';
import { settings } from '../features/settings/index.ts';
import { statements } from '../features/statements/index.ts';
import { store } from '../features/store/index.ts';
import { support } from '../features/support/index.ts';
import { trading } from '../features/trading/index.ts';
import { transfers } from '../features/transfers/index.ts';
import { vault } from '../features/vault/index.ts';
import { withdrawals } from '../features/withdrawals/index.ts';

/** Recurring jobs run in this order when the sandbox's clock moves. */
export const features: Feature[] = [
  identity,
  kyc,
  operators,
  settings,
  calendar,
  prices,
  trading,
  portfolio,
  cards,
  deposits,
  withdrawals,
  vault,
  transfers,
  facility,
  addresses,
  store,
  delivery,
  support,
  learn,
  customers,
  savings,
  statements,
  reserves,
  reports,
  notices,
];
