import { type Metal, type Milligrams, metals } from '@goldsilver/domain/money';
import { codeKey } from '@goldsilver/domain/typing';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Changes, type Decision, defineCommand, type EntryKind, line } from '../../ledger/index.ts';
import { field } from '../../platform/api/fields.ts';
import { refuse } from '../../platform/refusal.ts';
import { defineApproval } from '../feature.ts';
import { alreadyInVault, loadSerials, type Serials } from './bars.ts';
import { describeMovements } from './describe-movements.ts';
import { finenessOf } from './settings.ts';
import type { Movement } from './tables.ts';

const AUDITED_MOVEMENTS = 1_000;

export const movementRequest = z.object({
  metal: field.metal,
  direction: z.enum(['in', 'out']),
  weightGrams: field.grams,
  purity: z.int().min(1).max(1_000),
  serial: field.text(60).optional(),
  receipt: field.text(100),
  costRial: field.rialOrZero.meta({
    description: 'Paid from the bank account for metal in, or received for metal out',
  }),
});
export type MovementRequest = z.output<typeof movementRequest>;

/** Writes the vault's own record of a movement. The caller posts the other side of `vault`. */
export function recordMovement(changes: Changes, movement: Omit<Movement, 'id' | 'at'>): void {
  const serial_key = movement.serial && codeKey(movement.serial);
  changes.insert('vault_movements', { id: changes.newId(), at: changes.now, ...movement, serial_key });
}

/**
 * Only the dealer's unsold metal can leave this way. A list of bars is all or nothing, and may take seconds to write,
 * so it waits for other vault movements only, and touches the totals that every trade needs just before its commit.
 */
export const moveMetal = defineCommand<MovementRequest[], Serials, { movements: number }>({
  name: 'vault.move',
  guard: 'spend',
  customers: () => [],
  async load(db, [{ input }]) {
    await sql`select pg_advisory_xact_lock(hashtextextended('vault movements', 0)),
      set_config('idle_in_transaction_session_timeout', '20s', true)`.execute(db);
    return loadSerials(
      db,
      input.flatMap(({ serial }) => serial ?? []),
    );
  },
  decide(movements, { loaded: inVault, changes, settings }) {
    const net = { gold: { milligrams: 0n, cost: 0n }, silver: { milligrams: 0n, cost: 0n } };
    for (const { metal, direction, weightGrams, purity, serial, receipt, costRial } of movements) {
      const isIn = direction === 'in';
      const recorded = serial && inVault.get(codeKey(serial));
      if (serial && Boolean(recorded) === isIn) {
        const text = isIn
          ? alreadyInVault(serial)
          : { en: `Bar ${serial} is not in the vault.`, fa: `شمش ${serial} در خزانه نیست.` };
        return refuse(422, 'wrong_serial', text, { serial });
      }
      if (recorded) inVault.delete(codeKey(recorded));
      else if (serial) inVault.set(codeKey(serial), serial);
      // Rounded down, so that the vault never counts more than it holds.
      const size = (weightGrams * BigInt(purity)) / BigInt(finenessOf(metal, settings));
      const [milligrams, cost] = isIn ? [size, costRial] : [-size, -costRial];
      net[metal].milligrams += milligrams;
      net[metal].cost += cost;
      recordMovement(changes, {
        metal,
        milligrams,
        weight_milligrams: weightGrams,
        purity,
        serial: recorded ?? serial ?? null,
        receipt,
        cost_rial: cost,
      });
    }
    for (const metal of metals) {
      const { milligrams, cost } = net[metal];
      const short = changes.vaultShortOf(metal, -milligrams);
      if (short) return short;
      changes.post('vault', [
        line.dealer('vault', metal, -milligrams),
        line.dealer('free_metal', metal, milligrams),
        line.dealer('bank', 'rial', cost),
        line.dealer('metal_cost', 'rial', -cost),
      ]);
    }
    // The vault's own record has every bar, and cannot be changed either.
    changes.audit = { after: movements.length > AUDITED_MOVEMENTS ? { count: movements.length, ...net } : movements };
    return { movements: movements.length };
  },
});

export const vaultMovement = defineApproval({
  kind: 'vault.move',
  roles: ['finance'],
  input: z.object({ movements: z.array(movementRequest) }),
  describe: ({ movements }) => ({ en: describeMovements(movements, 'en'), fa: describeMovements(movements, 'fa') }),
  apply: ({ runner }, { movements }, caller) => runner.run(moveMetal, movements, caller),
});

/** A customer's metal leaves custody: out of their holding, and out of the vault. */
export function releaseFromCustody(
  { changes, settings }: Decision<unknown>,
  kind: EntryKind,
  what: { userId: string; metal: Metal; milligrams: Milligrams; receipt: string; serials?: string[] },
): void {
  const { userId, metal, milligrams, receipt, serials = [] } = what;
  changes.post(kind, [line.holding(userId, metal, -milligrams), line.dealer('vault', metal, milligrams)]);
  const movement = { metal, purity: finenessOf(metal, settings), receipt, cost_rial: 0n };
  recordMovement(changes, { ...movement, milligrams: -milligrams, weight_milligrams: milligrams, serial: null });
  // These rows weigh nothing: they only take the bars off the vault's list.
  for (const serial of serials) recordMovement(changes, { ...movement, milligrams: 0n, weight_milligrams: 0n, serial });
}
