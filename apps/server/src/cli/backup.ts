import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { type Environment, readConfig } from '../platform/config.ts';
import { diskFiles } from '../platform/files/disk-files.ts';
import type { FileStore } from '../platform/files/file-store.ts';
import { openFiles } from '../platform/files/open-files.ts';

const DUMP = 'database.dump';

/** The password goes by the environment, since a command line can be read by every user of the machine. */
async function runTool(env: Environment, tool: string, ...args: string[]): Promise<string> {
  const { databaseUrl } = readConfig('live', env);
  if (!databaseUrl) throw new Error('Set DATABASE_URL.');
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password) || url.searchParams.get('password') || env.PGPASSWORD;
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const { stdout } = await promisify(execFile)(tool, ['--no-password', '--dbname', url.href, ...args], {
    env: { ...env, PGPASSWORD: password },
  }).catch((error) => {
    throw new Error(
      error.code === 'ENOENT' ? `${tool} is not installed. It comes with PostgreSQL's client programs.` : error.stderr,
    );
  });
  return stdout;
}

async function copyFiles(from: FileStore, to: FileStore): Promise<number> {
  let copied = 0;
  for await (const key of from.keys()) {
    await to.put(key, await from.get(key));
    copied++;
  }
  return copied;
}

const storeOf = (env: Environment): FileStore => openFiles(readConfig('live', env).dataDir, env);

/** A file is stored before the row that names it, so the database is copied first. The dump gets its name last. */
export async function backUp(env: Environment, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  if ((await readdir(folder)).length > 0) throw new Error(`${folder} is not empty.`);
  const draft = path.join(folder, `${DUMP}.part`);
  await runTool(env, 'pg_dump', '--format=custom', '--file', draft);
  const files = await copyFiles(storeOf(env), diskFiles(path.join(folder, 'files')));
  await rename(draft, path.join(folder, DUMP));
  console.log(`Saved the database and ${files} files. The backup opens only with the same SECRET_KEYS.`);
}

export async function restore(env: Environment, folder: string): Promise<void> {
  const dump = path.join(folder, DUMP);
  if (!existsSync(dump)) throw new Error(`${folder} is not a finished backup: it has no ${DUMP}.`);
  const tables = await runTool(env, 'psql', '-XAtc', 'select count(*) from pg_stat_user_tables');
  if (Number(tables) > 0) throw new Error('The database is not empty. Restore into a new one.');
  const files = await copyFiles(diskFiles(path.join(folder, 'files')), storeOf(env));
  await runTool(env, 'pg_restore', '--single-transaction', '--no-owner', '--no-privileges', dump);
  console.log(`Restored the database and ${files} files. Run "goldsilver books check" before serving.`);
  if (env.SECRET_KEYS) await (await import('./keys.ts')).checkRestoredKeys(env);
}
