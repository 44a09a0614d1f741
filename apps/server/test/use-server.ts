import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';
import { sandboxAssembly } from '../src/cli/sandbox.ts';
import { type Assembly, type Server, startServer } from '../src/cli/start-server.ts';
import type { Services } from '../src/features/feature.ts';
import { type Sandbox, sandboxAt } from './api.ts';
import { createDatabase } from './postgres.ts';

export const postgresUrl = inject('postgresUrl');

export type TestServer = Sandbox & { services: Services; env: Record<string, string | undefined> };

interface Options {
  env?: () => Record<string, string>;
  /** Changes the assembly, to put a real adapter against a mock. */
  assemble?(assembly: Assembly): Assembly;
}

/**
 * A sandbox on a database of its own for this test file. Each test starts at the specification's quote, and ends
 * with the books check.
 */
export function useServer(options: Options = {}): TestServer {
  const handle = {} as TestServer;
  let server: Server;
  let dataDir: string;

  beforeAll(async () => {
    dataDir = await mkdtemp(path.join(tmpdir(), 'goldsilver-test-'));
    const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl));
    const env = { PORT: '0', DATA_DIR: dataDir, DATABASE_URL, LOG_LEVEL: 'error', ...options.env?.() };
    const assembly = { ...(await sandboxAssembly(env)), timers: false };
    server = await startServer(options.assemble?.(assembly) ?? assembly);
    Object.assign(handle, sandboxAt(server.url), { services: server.services, env });
  });

  beforeEach(async () => {
    await handle.price();
    await handle.price(100_000, 99_000, 'silver');
  });

  afterEach(async () => {
    expect(await (await handle.operator()).get('/operator/books/check')).toEqual({ ok: true, problems: [] });
  });

  afterAll(async () => {
    await server.stop();
    await rm(dataDir, { recursive: true, force: true });
  });

  return handle;
}
