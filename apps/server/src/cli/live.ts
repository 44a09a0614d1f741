import { type Config, type Environment, readConfig } from '../platform/config.ts';
import { openFiles } from '../platform/files/open-files.ts';
import { createKeyring } from '../platform/keyring.ts';
import { createLog } from '../platform/log.ts';
import type { PlatformParts } from '../platform/platform.ts';
import { features } from './features.ts';
import { keyUses, requireKeys } from './key-dependants.ts';
import { liveProviders } from './live-providers.ts';
import type { Assembly } from './start-server.ts';

function requireAll(missing: string[]): void {
  if (missing.length > 0) throw new Error(`Live mode needs:\n${missing.map((what) => `  - ${what}`).join('\n')}`);
}

function unset(env: Environment, names: string[]): string[] {
  return names.filter((name) => !env[name]);
}

/** Enough to work on the live database, as the maintenance commands do. */
export function liveParts(env: Environment): PlatformParts {
  requireAll(unset(env, ['DATABASE_URL', 'SECRET_KEYS']));
  const config = readConfig('live', env);
  return {
    config,
    log: createLog(config.logLevel),
    keys: createKeyring(env.SECRET_KEYS ?? ''),
    files: openFiles(config.dataDir, env),
  };
}

function warningsAbout({ publicUrl, trustedProxies }: Config): string[] {
  return [
    ...(publicUrl?.startsWith('https:') ? [] : ['PUBLIC_URL is not https: PINs and tokens would travel in the clear.']),
    ...(trustedProxies
      ? []
      : ["TRUSTED_PROXIES is not set: behind a proxy, all customers would share that address's limits."]),
  ];
}

/** Real money: it names everything that is missing at once, and no local provider can be chosen. */
export function liveAssembly(env: Environment): Assembly {
  const { providers, missing } = liveProviders(env, createLog(readConfig('live', env).logLevel));
  requireAll([...unset(env, ['DATABASE_URL', 'SECRET_KEYS', 'PUBLIC_URL']), ...missing]);
  const parts = liveParts(env);
  for (const warning of warningsAbout(parts.config)) parts.log.warn(warning);
  const quickToCount = keyUses.filter(({ inFiles }) => !inFiles);
  return {
    ...parts,
    features,
    providers: () => providers,
    prepare: (services) => requireKeys(services, quickToCount),
  };
}
