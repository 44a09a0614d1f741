import type { Text } from '@goldsilver/domain/format';
import type { Generated } from 'kysely';
import type { Mode } from './config.ts';
import type { Migrations } from './database/tables.ts';

declare module './database/tables.ts' {
  interface Tables {
    installation: { mode: Mode; clock_offset_ms: Generated<bigint> };
    settings: { key: string; value: unknown };
    attempts: { key: string; count: number; resets_at: Date };
    audit_log: {
      id: string;
      at: Date;
      operator_id: string;
      action: string;
      subject_id: string | null;
      before: unknown;
      after: unknown;
    };
    notices: {
      id: string;
      user_id: string;
      kind: string;
      title: Text;
      body: Text;
      link: string | null;
      sms_due: boolean;
      created_at: Date;
      read_at: Date | null;
    };
  }
}

export const platformMigrations: Migrations = {
  '0001_platform': `
    create function refuse_change() returns trigger language plpgsql as
      $$ begin raise exception '% is append-only', tg_table_name; end $$;

    create table installation (
      only_row boolean primary key default true check (only_row),
      mode text not null check (mode in ('sandbox', 'live')),
      clock_offset_ms bigint not null default 0 check (mode = 'sandbox' or clock_offset_ms = 0)
    );

    create table settings (key text primary key, value jsonb not null);

    create table attempts (key text primary key, count integer not null, resets_at timestamptz not null);

    create table audit_log (
      id uuid primary key,
      at timestamptz not null,
      operator_id uuid not null,
      action text not null,
      subject_id text,
      before jsonb,
      after jsonb
    );
    create index on audit_log (subject_id, id);
    create index on audit_log (operator_id, id);
    create index on audit_log (action, id);
    create trigger append_only before update or delete or truncate on audit_log execute function refuse_change();

    create table notices (
      id uuid primary key,
      user_id uuid not null,
      kind text not null,
      title jsonb not null,
      body jsonb not null,
      link text,
      sms_due boolean not null,
      created_at timestamptz not null,
      read_at timestamptz
    );
    create index on notices (user_id, id);
    create index on notices (user_id) where read_at is null;
    create index on notices (id) where sms_due;`,
};
