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
  // An index gives a search's matches in no order, so a page of them costs as much as all. Led by the cohort, it gives
  // a few at a time. `fastupdate` would keep a list of new keys, which each cohort's probe would read through.
  // The open cohort is left out, because GIN keeps a key after its last row has gone.
  '0240_customer_cohorts': `
    alter table users add cohort integer not null default 2147483647;
    create function cohort_keys(cohort integer, keys text[]) returns tsvector language sql immutable strict parallel safe
      return array_to_tsvector(array(select cohort::text || ' ' || key from unnest(keys) key));
    drop index users_array_to_tsvector_idx;
    create index on users using gin (cohort_keys(cohort, name_keys)) with (fastupdate = off) where cohort < 2147483647;
    create index on users (cohort, phone);`,
};
