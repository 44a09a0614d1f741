import type { Day } from '@goldsilver/domain/calendar';
import type { Metal, PricePerGram, Rial } from '@goldsilver/domain/money';
import type { Migrations } from '../../platform/database/tables.ts';

export const planPeriods = ['week', 'month'] as const;
export const planStates = ['active', 'paused', 'cancelled'] as const;

export interface Plan {
  id: string;
  user_id: string;
  metal: Metal;
  amount_rial: Rial;
  every: (typeof planPeriods)[number];
  starts_on: Day;
  next_on: Day;
  state: (typeof planStates)[number];
  last_result: 'bought' | 'short' | null;
}

export interface PriceAlert {
  id: string;
  user_id: string;
  metal: Metal;
  direction: 'above' | 'below';
  price: PricePerGram;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    savings_plans: Plan;
    price_alerts: PriceAlert;
  }
}

export const migrations: Migrations = {
  '0190_savings': `
    create table savings_plans (
      id uuid primary key,
      user_id uuid not null references wallets,
      metal text not null,
      amount_rial bigint not null,
      every text not null,
      starts_on date not null,
      next_on date not null,
      state text not null,
      last_result text
    );
    create index on savings_plans (user_id, id);
    create index on savings_plans (next_on) where state = 'active';

    create table price_alerts (id uuid primary key, user_id uuid not null references wallets, metal text not null, direction text not null, price bigint not null);
    create index on price_alerts (user_id, id);
    create index on price_alerts (metal, direction, price);`,
};
