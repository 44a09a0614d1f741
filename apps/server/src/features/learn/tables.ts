import type { Text } from '@goldsilver/domain/format';
import pg from 'pg';
import type { Migrations } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import { starterArticles } from './starter-articles.ts';

export const consultationStates = ['booked', 'done', 'cancelled'] as const;

export interface Article {
  id: string;
  title: Text;
  body: Text;
  /** A key in the file store, or the name of a video that ships with the server. */
  video: string | null;
  published: boolean;
}

export interface Consultation {
  id: string;
  user_id: string;
  slot_at: Date;
  state: (typeof consultationStates)[number];
}

declare module '../../platform/database/tables.ts' {
  interface Tables {
    articles: Article;
    consultation_slots: { id: string; at: Date };
    consultations: Consultation;
  }
}

/** Lists show the newest first, so the first article is given the latest id. */
const starters = starterArticles.map((article, index) => ({
  ...article,
  id: firstIdAt(new Date(Date.UTC(2027, 0, 1) - index)),
  published: true,
}));

export const migrations: Migrations = {
  '0150_learn': `
    create table articles (id uuid primary key, title jsonb not null, body jsonb not null, video text, published boolean not null);
    insert into articles select * from jsonb_populate_recordset(null::articles, ${pg.escapeLiteral(JSON.stringify(starters))});

    create table consultation_slots (id uuid primary key, at timestamptz not null unique);

    create table consultations (
      id uuid primary key,
      user_id uuid not null references users,
      slot_at timestamptz not null,
      state text not null
    );
    create index on consultations (user_id, id);
    create unique index one_booking_for_each_slot on consultations (slot_at) where state <> 'cancelled';`,
};
