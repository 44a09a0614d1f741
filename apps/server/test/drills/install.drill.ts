import { execFile, spawn, spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { balances, order, sandboxAt } from '../api.ts';
import { identityForm, newPhone, signIn } from '../people.ts';
import { BUILT, spawnServer, untilReady } from '../spawn-server.ts';

const ROOT = path.resolve(import.meta.dirname, '../../../..');
const timeout = 900_000;

/** A folder outside the checkout, whose path holds Node 20, npm and the system's programs, and nothing of ours. */
function bareMachine() {
  const onPath = (name: string) =>
    process.env.PATH.split(path.delimiter)
      .map((folder) => path.join(folder, name))
      .filter(existsSync);
  const node = onPath('node').find((file) => String(spawnSync(file, ['--version']).stdout).startsWith('v20.'));
  if (!node) throw new Error('This drill needs Node 20 somewhere on the path.');
  const cwd = mkdtempSync(path.join(tmpdir(), 'goldsilver-install-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  mkdirSync(path.join(cwd, 'bin'));
  symlinkSync(node, path.join(cwd, 'bin/node'));
  symlinkSync(onPath('npm').at(-1), path.join(cwd, 'bin/npm'));
  const inherited = Object.entries(process.env).filter(([name]) => !/^(npm_|NODE_ENV|VITEST|DATABASE_URL)/.test(name));
  const env = { ...Object.fromEntries(inherited), PATH: `${cwd}/bin:/usr/bin:/bin`, XDG_CACHE_HOME: `${cwd}/cache` };

  return {
    cwd,
    npm: (...args: string[]) => promisify(execFile)('npm', args, { cwd, env, maxBuffer: 2 ** 26 }),
    async expectSandbox(program: string) {
      const child = await untilReady(
        spawn(path.join(cwd, program), ['sandbox'], {
          cwd,
          env: { ...env, PORT: '0' },
          stdio: ['ignore', 'pipe', 'pipe'],
        }),
      );
      await useEveryPart(child.url).finally(async () => expect(await child.stop()).toBe(0));
    },
  };
}

async function useEveryPart(url: string) {
  const server = sandboxAt(url);
  for (const page of ['/app/', '/console/']) {
    const script = /<script[^>]* src="([^"]+)"/.exec(await server.visitor.get(page))[1];
    const { status, headers } = await server.visitor.send('GET', new URL(script, url + page).href);
    expect([status, headers.get('content-type')]).toEqual([200, expect.stringContaining('javascript')]);
  }
  await server.price();
  const trader = await server.trader({ rial: '10000000' });
  await trader.post('/orders', order('buy', { grams: '1' }));
  expect(await balances(trader)).toMatchObject({ rial: '955000', gold: '1.000' });
  // Photos need a native library, which an older Node's npm can leave out without a word.
  await (await signIn(server, newPhone())).post('/kyc', await identityForm());
}

test('the package from npm pack runs the sandbox, starting from Node 20', { timeout }, async () => {
  const machine = bareMachine();
  await machine.npm('pack', ROOT);
  const tarball = readdirSync(machine.cwd).find((file) => file.endsWith('.tgz'));
  await machine.npm('install', '--global', '--prefix', machine.cwd, `./${tarball}`);
  await machine.expectSandbox('bin/goldsilver');
});

test('the last commit, installed from a git URL, runs the sandbox, starting from Node 20', { timeout }, async () => {
  const machine = bareMachine();
  writeFileSync(path.join(machine.cwd, 'package.json'), '{}');
  await machine.npm('install', `git+${pathToFileURL(ROOT)}`);
  await machine.expectSandbox('node_modules/.bin/goldsilver');
});

test.each([
  ['', ['--max-semi-space-size=16', '--heap-growing-percent=50']],
  ['--max-semi-space-size=64', ['--heap-growing-percent=50']],
])('with NODE_OPTIONS of "%s" a server keeps its process id and takes %j', async (NODE_OPTIONS, options) => {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-heap-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const child = await spawnServer({ DATA_DIR, NODE_OPTIONS }, [BUILT]);
  const words = readFileSync(`/proc/${child.pid}/cmdline`, 'utf8').split('\0');
  expect(await child.stop()).toBe(0);
  expect(words.filter((word) => word.startsWith('--'))).toEqual(options);
});
