import type { Text } from '@goldsilver/domain/format';
import type { z } from 'zod';
import type { Db } from './database/tables.ts';
import type { Signals } from './signals.ts';

/** How the console shows and edits a value. */
export type SettingKind = 'rial' | 'grams' | 'percent' | 'integer' | 'time' | 'boolean' | 'text' | 'choice';

/** A threshold that operators can change while the server runs. Each feature declares its own. */
export interface Setting<Value = unknown> {
  /** `feature.name`; the console groups settings by the first part. */
  key: string;
  label: Text;
  kind: SettingKind;
  /** Reads the value as it is typed and stored. */
  schema: z.ZodType<Value>;
  initial: string | number | boolean;
  choices?: readonly string[];
  /** A change can create or move value, so it needs a second operator. */
  money: boolean;
  /** The initial value is only a guess, which the going-live checklist asks an operator to confirm. */
  needsConfirming?: boolean;
  /** Why the value can no longer be changed, if so. */
  fixed?(db: Db): Promise<Text | undefined>;
}

export interface Settings {
  get<Value>(setting: Setting<Value>): Value;
  /** The value as it was typed; undefined while the initial one is in force. */
  stored(setting: Setting): unknown;
  /** Call `refresh` once `db` has committed. Other processes follow by themselves. */
  set(db: Db, setting: Setting, typed: unknown): Promise<void>;
  refresh(): Promise<void>;
}

export async function openSettings(db: Db, signals: Signals): Promise<Settings> {
  const mirror = await signals.mirror('settings', async () => {
    const rows = await db.selectFrom('settings').selectAll().execute();
    return { typed: new Map(rows.map(({ key, value }) => [key, value])), parsed: new Map<Setting, unknown>() };
  });

  return {
    refresh: () => signals.refresh('settings'),
    stored: ({ key }) => mirror.get().typed.get(key),
    get<Value>(setting: Setting<Value>): Value {
      const { typed, parsed } = mirror.get();
      if (!parsed.has(setting)) parsed.set(setting, setting.schema.parse(typed.get(setting.key) ?? setting.initial));
      return parsed.get(setting) as Value;
    },
    async set(trx, { key, schema }, typed): Promise<void> {
      schema.parse(typed);
      const value = JSON.stringify(typed);
      await trx
        .insertInto('settings')
        .values({ key, value })
        .onConflict((conflict) => conflict.column('key').doUpdateSet({ value }))
        .execute();
      await signals.send(trx, 'settings');
    },
  };
}
