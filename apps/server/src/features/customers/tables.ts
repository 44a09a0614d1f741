import type { Migrations } from '../../platform/database/tables.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    customer_notes: { id: string; user_id: string; operator_id: string; text: string; at: Date };
  }
}

export const migrations: Migrations = {
  '0160_customers': `
    create table customer_notes (
      id uuid primary key,
      user_id uuid not null references users,
      operator_id uuid not null references operators,
      text text not null,
      at timestamptz not null
    );
    create index on customer_notes (user_id, id);`,
  // Only a customer's page in the console reads deposits by their owner.
  '0210_customer_deposits': 'create index on deposits (user_id, id);',
};
