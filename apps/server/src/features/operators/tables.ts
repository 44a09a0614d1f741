import type { Text } from '@goldsilver/domain/format';
import type { Selectable } from 'kysely';
import type { Role } from '../../platform/api/routes.ts';
import type { Migrations, Tables } from '../../platform/database/tables.ts';

/** `approved` is the moment between the second operator's word and the change; `failed` means the change was refused. */
export const approvalStates = ['pending', 'approved', 'applied', 'failed', 'rejected'] as const;
/** Every column but the input, which for an imported list is many megabytes. */
export const approvalColumns = [
  'id',
  'kind',
  'summary',
  'state',
  'proposed_by',
  'proposed_at',
  'decided_by',
  'decided_at',
  'note',
] as const;
export type ApprovalRow = Pick<Selectable<Tables['approvals']>, (typeof approvalColumns)[number]>;

declare module '../../platform/database/tables.ts' {
  interface Tables {
    operators: {
      id: string;
      username: string;
      name: string;
      role: Role;
      password_hash: string | null;
      totp_secret: Buffer | null;
      /** The last time step whose code was used, so that none works twice. */
      totp_step: number | null;
      /** Set from an invitation until the operator has chosen a password. */
      setup_hash: string | null;
      setup_expires_at: Date | null;
      created_at: Date;
      disabled_at: Date | null;
    };
    operator_sessions: { id: string; operator_id: string; created_at: Date; revoked_at: Date | null };
    approvals: {
      id: string;
      kind: string;
      input: unknown;
      summary: Text;
      state: (typeof approvalStates)[number];
      proposed_by: string;
      request_id: string;
      proposed_at: Date;
      decided_by: string | null;
      decided_at: Date | null;
      note: Text | null;
    };
  }
}

export const migrations: Migrations = {
  '0020_operators': `
    create table operators (
      id uuid primary key,
      username text not null unique,
      name text not null,
      role text not null check (role in ('admin', 'finance', 'compliance', 'fulfilment', 'support')),
      password_hash text,
      totp_secret bytea,
      totp_step integer,
      setup_hash text,
      setup_expires_at timestamptz,
      created_at timestamptz not null,
      disabled_at timestamptz
    );

    create table operator_sessions (
      id uuid primary key,
      operator_id uuid not null references operators,
      created_at timestamptz not null,
      revoked_at timestamptz
    );

    create table approvals (
      id uuid primary key,
      kind text not null,
      input jsonb not null,
      summary jsonb not null,
      state text not null,
      proposed_by uuid not null references operators,
      request_id uuid not null,
      proposed_at timestamptz not null,
      decided_by uuid references operators,
      decided_at timestamptz,
      note jsonb,
      unique (proposed_by, request_id),
      constraint second_operator check (state in ('pending', 'rejected') or decided_by <> proposed_by)
    );
    create index on approvals (state, id);`,
};
