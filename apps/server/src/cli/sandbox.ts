import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type Environment, readConfig } from '../platform/config.ts';
import { openFiles } from '../platform/files/open-files.ts';
import { createKeyring, generateKey } from '../platform/keyring.ts';
import { createLog } from '../platform/log.ts';
import {
  localGateway,
  localInquiry,
  localSms,
  localTransfers,
  SAMPLE_PHONE,
  SAMPLE_PIN,
  sampleOperators,
  sandbox,
  seedSandbox,
} from '../sandbox/index.ts';
import { features } from './features.ts';
import { priceSources } from './live-providers.ts';
import type { Assembly } from './start-server.ts';

/** The sandbox's key is made on its first start. A hard link puts it in place whole, and only one of two starters wins. */
async function sandboxKey(dataDir: string): Promise<string> {
  const file = path.join(dataDir, 'secret-key');
  const draft = `${file}.${crypto.randomUUID()}`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(draft, generateKey(), { mode: 0o600, flush: true });
  await link(draft, file).catch((error: NodeJS.ErrnoException) =>
    error.code === 'EEXIST' ? undefined : Promise.reject(error),
  );
  await rm(draft);
  return readFile(file, 'utf8');
}

export async function sandboxAssembly(
  env: Environment,
  report: (line: string) => void = () => undefined,
): Promise<Assembly> {
  const config = readConfig('sandbox', env);
  return {
    config,
    log: createLog(config.logLevel),
    keys: createKeyring(env.SECRET_KEYS || (await sandboxKey(config.dataDir))),
    files: openFiles(config.dataDir, env),
    features: [sandbox, ...features],
    providers: (platform) => ({
      sms: localSms(platform),
      gateways: [localGateway(platform)],
      inquiry: localInquiry,
      transfer: localTransfers(platform),
      ...priceSources(env),
    }),
    prepare: (services) => seedSandbox(services, { priceFile: env.PRICE_FILE || undefined, report }),
  };
}

export function sandboxBanner(url: string): string {
  return `
Sandbox: play money, and sample people.
  App            ${url}/app/      mobile ${SAMPLE_PHONE}, PIN ${SAMPLE_PIN}; the sign-in screen shows the code
  Console        ${url}/console/  ${sampleOperators.usernames.join(' or ')}, password ${sampleOperators.password}; the page fills in the code
  API reference  ${url}/docs
`;
}
