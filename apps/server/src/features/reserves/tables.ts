import type { Day } from '@goldsilver/domain/calendar';
import type { Metal, Milligrams } from '@goldsilver/domain/money';
import type { Statement } from '@goldsilver/domain/reserves';
import type { Migrations } from '../../platform/database/tables.ts';

declare module '../../platform/database/tables.ts' {
  interface Tables {
    reserve_statements: { date: Day; statement: Statement };
    reserve_leaves: {
      date: Day;
      metal: Metal;
      user_id: string;
      position: number;
      milligrams: Milligrams;
      salt: string;
    };
    /** Level 0 holds runs of leaves, and level 1 the one run of their roots. */
    reserve_nodes: { date: Day; metal: Metal; level: number; run: number; nodes: Buffer };
  }
}

export const migrations: Migrations = {
  '0180_reserves': `
    create table reserve_statements (date date primary key, statement jsonb not null);
    create trigger append_only before update or delete or truncate on reserve_statements execute function refuse_change();

    create table reserve_leaves (date date not null, user_id uuid not null, position integer not null, milligrams bigint not null, metal text not null, salt text not null);
    create index on reserve_leaves (date, user_id);

    create table reserve_nodes (date date, metal text, level integer, run integer, nodes bytea not null, primary key (date, metal, level, run));`,
};
