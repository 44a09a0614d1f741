import { afterAll, beforeAll } from 'vitest';
import { type Sandbox, sandboxAt } from './api.ts';
import { type ServerProcess, spawnServer } from './spawn-server.ts';
import { type TestServer, useServer } from './use-server.ts';

/** The test's own server, and a second in another process on the same PostgreSQL. */
export function useTwoServers(): [TestServer, Sandbox] {
  const first = useServer();
  const second = {} as Sandbox;
  let child: ServerProcess;
  beforeAll(async () => {
    child = await spawnServer(first.env);
    Object.assign(second, sandboxAt(child.url));
  });
  afterAll(() => child.stop());
  return [first, second];
}
