import { pinUse, resetPinsUnder } from '../features/identity/index.ts';
import { reservesKeyOf } from '../features/reserves/index.ts';
import type { Environment } from '../platform/config.ts';
import { openDatabase } from '../platform/database/open-database.ts';
import type { KeyedStores, KeyUse } from '../platform/key-uses.ts';
import { countDependants, type Dependants, keyUses, requireKeys } from './key-dependants.ts';
import { liveParts } from './live.ts';

/** Like a backup, these work on a database of either mode, and beside running servers. */
async function withStores(env: Environment, work: (stores: KeyedStores) => Promise<void>): Promise<void> {
  const { config, log, keys, files } = liveParts(env);
  const { db, close } = await openDatabase(config, log);
  await work({ db, keys, files }).finally(close);
}

const line = ({ use, count }: Dependants): string => `  ${use.name}: ${count}`;
const remedyOf = (use: KeyUse): string => use.remedy ?? 'Run "goldsilver keys move".';

export function showKeys(env: Environment): Promise<void> {
  return withStores(env, async (stores) => {
    const { keys } = stores;
    const dependants = await countDependants(stores, keyUses);
    for (const keyId of new Set([...keys.ids, ...dependants.map((some) => some.keyId)])) {
      const place = keys.ids.indexOf(keyId);
      const lines = dependants.filter((some) => some.keyId === keyId).map(line);
      console.log(`${keyId} (${place < 0 ? 'MISSING from SECRET_KEYS' : place === 0 ? 'current' : 'old'})`);
      console.log(lines.join('\n') || '  nothing depends on it');
      if (place >= 0) console.log(`  public key for reserves: ${reservesKeyOf(keys, keyId)}`);
    }
  });
}

export function moveToCurrentKey(env: Environment): Promise<void> {
  return withStores(env, async (stores) => {
    for (const { name, move } of keyUses) if (move) console.log(`${name}: ${await move(stores)} moved`);
    console.log(`All that can be moved is under ${stores.keys.ids[0]}.`);
  });
}

/** Only the operator can take a key out of the environment. This says when that is safe, and fails until it is. */
export function retireKey(env: Environment, keyId: string, { resetPins }: { resetPins?: boolean }): Promise<void> {
  return withStores(env, async (stores) => {
    const { db, keys } = stores;
    if (keyId === keys.ids[0]) throw new Error(`${keyId} is the current key. Put a new one first in SECRET_KEYS.`);
    const dependants = (await countDependants(stores, keyUses)).filter((some) => some.keyId === keyId);
    if (dependants.length === 0 && !keys.ids.includes(keyId)) throw new Error('SECRET_KEYS has no key with that id.');
    const blocking = dependants.filter(({ use }) => !(resetPins && use === pinUse));
    if (blocking.length > 0)
      throw new Error(
        `${keyId} is still needed:\n${blocking.map((some) => `${line(some)}. ${remedyOf(some.use)}`).join('\n')}`,
      );
    if (resetPins)
      console.log(`PINs reset: ${await resetPinsUnder(db, keyId, new Date())}. Their owners are being told.`);
    console.log(`Nothing depends on ${keyId}. Take it out of SECRET_KEYS and restart; keep a copy for as long as older backups.
Statements of reserves that it signed stay valid. If it signs today's, later ones will be signed by ${reservesKeyOf(keys, keys.ids[0])}.`);
  });
}

export function checkRestoredKeys(env: Environment): Promise<void> {
  return withStores(env, (stores) => requireKeys(stores, keyUses));
}
