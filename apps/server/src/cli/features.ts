import { calendar } from '../features/calendar/index.ts';
import { cards } from '../features/cards/index.ts';
import { deposits } from '../features/deposits/index.ts';
import type { Feature } from '../features/feature.ts';
import { identity } from '../features/identity/index.ts';
import { kyc } from '../features/kyc/index.ts';
import { notices } from '../features/notices/index.ts';
import { operators } from '../features/operators/index.ts';
import { portfolio } from '../features/portfolio/index.ts';
import { prices } from '../features/prices/index.ts';
import { reports } from '../features/reports/index.ts';
import { settings } from '../features/settings/index.ts';
import { trading } from '../features/trading/index.ts';
import { vault } from '../features/vault/index.ts';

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
  vault,
  reports,
  notices,
];
