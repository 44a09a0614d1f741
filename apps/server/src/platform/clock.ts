import type { Db } from './database/tables.ts';
import type { Signals } from './signals.ts';

/** The only source of the time. Pass it to SQL as a parameter: the database's `now()` ignores the sandbox's clock. */
export interface Clock {
  now(): Date;
  /** Sandbox only, by constraint: moves every process's clock to `instant`, from where it runs on. */
  moveTo(instant: Date): Promise<void>;
}

export async function openClock(db: Db, signals: Signals): Promise<Clock> {
  const offsetMs = await signals.mirror('clock', async () => {
    const { clock_offset_ms } = await db.selectFrom('installation').select('clock_offset_ms').executeTakeFirstOrThrow();
    return Number(clock_offset_ms);
  });

  return {
    now: () => new Date(Date.now() + offsetMs.get()),
    async moveTo(instant): Promise<void> {
      await db
        .updateTable('installation')
        .set({ clock_offset_ms: BigInt(instant.getTime() - Date.now()) })
        .execute();
      await signals.send(db, 'clock');
      await signals.refresh('clock');
    },
  };
}
