import { newSecret } from '../features/identity/index.ts';
import { hashSetupCode, inviteOperator, newOperator } from '../features/operators/index.ts';
import { findBrokenSeals } from '../features/reserves/index.ts';
import { checkBooks } from '../ledger/index.ts';
import { parseOrRefuse } from '../platform/api/validate.ts';
import type { Environment } from '../platform/config.ts';
import { closePlatform, openPlatform, type Platform } from '../platform/platform.ts';
import { features } from './features.ts';
import { liveParts } from './live.ts';
import { migrationsOf } from './start-server.ts';

export async function withLivePlatform(env: Environment, work: (platform: Platform) => Promise<void>): Promise<void> {
  const platform = await openPlatform(liveParts(env), migrationsOf(features));
  await work(platform).finally(() => closePlatform(platform));
}

export function migrateLive(env: Environment): Promise<void> {
  return withLivePlatform(env, async () => console.log('The database is up to date.'));
}

/** Past two working admins, a new operator needs a second operator's approval in the console. */
export function inviteFirstOperator(env: Environment, username: string, name: string): Promise<void> {
  const operator = parseOrRefuse(newOperator, { username, name, role: 'admin' });
  return withLivePlatform(env, async ({ db, keys, clock }) => {
    const others = await db
      .selectFrom('operators')
      .select('id')
      .where('role', '=', 'admin')
      .where('disabled_at', 'is', null)
      .where('username', '<>', operator.username)
      .execute();
    if (others.length >= 2) throw new Error('There are already two admins. Invite further operators in the console.');
    const code = newSecret();
    await inviteOperator(db, keys, operator, hashSetupCode(keys, code), clock.now());
    console.log(
      `Open the console, choose "First sign-in", and enter ${operator.username} with this set-up code within three days:\n${code}`,
    );
  });
}

export function checkLiveBooks(env: Environment): Promise<void> {
  return withLivePlatform(env, async ({ db }) => {
    const findings = await checkBooks(
      db,
      features.flatMap(({ books }) => books ?? []),
    );
    findings.push(...(await findBrokenSeals(db)));
    if (findings.length > 0) throw new Error(findings.map(({ en }) => en).join('\n'));
    console.log('The books are in order.');
  });
}
