import type { Day } from '@goldsilver/domain/calendar';
import type { Language, Text } from '@goldsilver/domain/format';
import type { Generated, Selectable } from 'kysely';
import type { Migrations, Tables } from '../../platform/database/tables.ts';

export const kycStates = ['none', 'pending', 'verified', 'rejected'] as const;
type KycState = (typeof kycStates)[number];

export type User = Selectable<Tables['users']>;

declare module '../../platform/database/tables.ts' {
  interface Tables {
    users: {
      id: string;
      phone: string;
      language: Generated<Language>;
      national_id: string | null;
      full_name: string | null;
      /** What the console's search matches; see `nameKeys`. */
      name_keys: string[] | null;
      /** The search reads customers by it; see `closeCohorts`. */
      cohort: Generated<number>;
      birth_date: Day | null;
      kyc_state: Generated<KycState>;
      kyc_note: Text | null;
      pin_hash: string | null;
      pin_failures: Generated<number>;
      pin_locked_until: Date | null;
      /** Wrong PINs from unknown devices, counted apart so that a stranger cannot lock the customer out. */
      stranger_pin_failures: Generated<number>;
      stranger_pin_locked_until: Date | null;
      frozen_at: Date | null;
      hold_until: Date | null;
      terms_accepted_at: Date | null;
      created_at: Date;
    };
    devices: {
      id: string;
      user_id: string;
      key_hash: string;
      name: string;
      created_at: Date;
      trusted_at: Date | null;
      seen_at: Date;
    };
    sessions: {
      id: string;
      user_id: string;
      device_id: string;
      /** From a device that has not yet given the PIN. */
      restricted: boolean;
      refresh_hash: string;
      biometric_secret: Buffer | null;
      refreshed_at: Date;
      revoked_at: Date | null;
    };
    sign_in_codes: { scope: string; code_hash: string; expires_at: Date };
  }
}

export const migrations: Migrations = {
  '0010_identity': `
    create table users (
      id uuid primary key references wallets,
      phone text collate "C" not null unique,
      language text not null default 'fa' check (language in ('fa', 'en')),
      national_id text,
      full_name text,
      name_keys text[],
      birth_date date,
      kyc_state text not null default 'none' check (kyc_state in ('none', 'pending', 'verified', 'rejected')),
      kyc_note jsonb,
      pin_hash text,
      pin_failures integer not null default 0,
      pin_locked_until timestamptz,
      stranger_pin_failures integer not null default 0,
      stranger_pin_locked_until timestamptz,
      frozen_at timestamptz,
      hold_until timestamptz,
      terms_accepted_at timestamptz,
      created_at timestamptz not null
    );
    create unique index one_verified_account on users (national_id) where kyc_state = 'verified';
    create index on users (national_id);
    create index on users using gin (array_to_tsvector(name_keys));
    create index on users (kyc_state, id) where kyc_state <> 'verified';

    create table devices (
      id uuid primary key,
      user_id uuid not null references users,
      key_hash text not null,
      name text not null,
      created_at timestamptz not null,
      trusted_at timestamptz,
      seen_at timestamptz not null,
      unique (user_id, key_hash)
    );

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users,
      device_id uuid not null references devices,
      restricted boolean not null,
      refresh_hash text not null,
      biometric_secret bytea,
      refreshed_at timestamptz not null,
      revoked_at timestamptz
    );
    create index on sessions (user_id);

    create table sign_in_codes (scope text primary key, code_hash text not null, expires_at timestamptz not null);`,
};
