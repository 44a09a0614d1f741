import { execFileSync, spawnSync } from 'node:child_process';
import { chownSync, existsSync, globSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

export const HOW_TO_GET_POSTGRES =
  'Install PostgreSQL 15 or later (apt-get install postgresql), or set TEST_DATABASE_URL.';

/** The folder of the installed server's programs. */
export function findPostgres(): string | undefined {
  const folders = [
    ...globSync('/usr/lib/postgresql/*/bin').sort().reverse(),
    ...(process.env.PATH ?? '').split(path.delimiter),
  ];
  return folders.find((folder) => ['initdb', 'postgres'].every((program) => existsSync(path.join(folder, program))));
}

export async function freePort(): Promise<number> {
  const server = createServer();
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

export interface Cluster {
  url: string;
  /** Stops without a checkpoint, as a crash would. */
  crash(): void;
  start(): void;
  /** Makes a standby the primary. */
  promote(): void;
  stop(): void;
}

/**
 * A throw-away cluster on loopback, which follows `primary` as its standby when that is given.
 * PostgreSQL refuses to run as root, so root runs it as `postgres`.
 */
export async function startCluster(
  programs: string,
  settings: Record<string, string>,
  primary?: Cluster,
): Promise<Cluster> {
  const folder = mkdtempSync(path.join(tmpdir(), 'goldsilver-postgres-'));
  const idOf = (flag: string): number => Number(spawnSync('id', [flag, 'postgres']).stdout);
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(path.join(programs, program), ['-D', folder, ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const port = await freePort();
  const all = { port, listen_addresses: '127.0.0.1', unix_socket_directories: "''", max_connections: 400, ...settings };
  const options = Object.entries(all).map(([name, value]) => `-c ${name}=${value}`);
  const start = (): void => run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options.join(' '), 'start');
  const crash = (): void => run('pg_ctl', '-w', '-m', 'immediate', 'stop');
  if (primary) run('pg_basebackup', '--dbname', primary.url, '--write-recovery-conf', '--checkpoint=fast', '--no-sync');
  else run('initdb', '-U', 'app', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();
  return {
    url: `postgres://app@127.0.0.1:${port}/postgres`,
    crash,
    start,
    promote: () => run('pg_ctl', '-w', 'promote'),
    stop(): void {
      if (existsSync(path.join(folder, 'postmaster.pid'))) crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

/** A connection of its own, as an administrator would open. */
export async function connect(url: string): Promise<pg.Client> {
  // Drills stop the database under it.
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  return client;
}

/** Makes a database on the server at `url`, and returns its address. */
export async function createDatabase(url: string, template = 'template0'): Promise<string> {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  const client = await connect(url);
  await client.query(`create database ${name} template ${template}`).finally(() => client.end());
  return new URL(`/${name}`, url).href;
}
