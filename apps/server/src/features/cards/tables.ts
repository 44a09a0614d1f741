import type { Migrations } from '../../platform/database/tables.ts';

export interface Card {
  id: string;
  user_id: string;
  masked: string;
  /** Kept only so that a gateway can be told which card may pay. */
  sealed_number: Buffer;
  iban: string;
  state: 'review' | 'verified' | 'rejected';
  note: string | null;
  created_at: Date;
  removed_at: Date | null;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    bank_cards: Card;
  }
}

export const migrations: Migrations = {
  '0060_cards': `
    create table bank_cards (
      id uuid primary key,
      user_id uuid not null references users,
      masked text not null,
      sealed_number bytea not null,
      iban text not null,
      state text not null,
      note text,
      created_at timestamptz not null,
      removed_at timestamptz
    );
    create index on bank_cards (user_id, id);
    create index on bank_cards (state, id) where state <> 'verified';`,
};
