import type { Day } from '@goldsilver/domain/calendar';
import type { Text } from '@goldsilver/domain/format';
import type { Migrations } from '../../platform/database/tables.ts';
import type { Ownership } from '../../providers/index.ts';

export const recoveryPurposes = ['pin', 'phone', 'unfreeze'] as const;
export const documentKinds = ['idCard', 'selfie'] as const;

/** One look by an operator at who someone is: to open an account, or to give one back. */
export interface Review {
  id: string;
  /** Who asked. For a changed number, the empty account of the new one. */
  user_id: string;
  session_id: string;
  /** The account that the review is about; null when the national ID names none. */
  subject_id: string | null;
  purpose: 'kyc' | (typeof recoveryPurposes)[number];
  state: 'pending' | 'verified' | 'rejected';
  national_id: string;
  full_name: string;
  birth_date: Day;
  new_pin_hash: string | null;
  mobile_owner: Ownership | null;
  note: Text | null;
  created_at: Date;
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    identity_reviews: Review;
    kyc_documents: {
      id: string;
      review_id: string;
      user_id: string;
      kind: (typeof documentKinds)[number];
      file_key: string;
      uploaded_at: Date;
    };
  }
}

export const migrations: Migrations = {
  '0050_kyc': `
    create table identity_reviews (
      id uuid primary key,
      user_id uuid not null references users,
      session_id uuid not null references sessions,
      subject_id uuid references users,
      purpose text not null,
      state text not null,
      national_id text not null,
      full_name text not null,
      birth_date date not null,
      new_pin_hash text,
      mobile_owner text,
      note jsonb,
      created_at timestamptz not null
    );
    create index on identity_reviews (state, id);
    create index on identity_reviews (user_id, id);

    create table kyc_documents (
      id uuid primary key,
      review_id uuid not null references identity_reviews,
      user_id uuid not null references users,
      kind text not null,
      file_key text not null,
      uploaded_at timestamptz not null,
      unique (review_id, kind)
    );`,
};
