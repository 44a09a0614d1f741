import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

export const MAIN = path.resolve(import.meta.dirname, '../src/cli/main.ts');

/** The bundle that `npm start` runs. */
export const BUILT = path.resolve(import.meta.dirname, '../../../bin/goldsilver.mjs');

export interface ServerProcess {
  url: string;
  pid: number;
  /** What it printed before it was ready. */
  banner: string[];
  /** Its log from then on, which is dropped while nothing listens. */
  log: Readable;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** A sandbox in a process of its own, as a user starts it. */
export function spawnServer(
  env: Record<string, string | undefined>,
  program: string[] = [MAIN],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...program, 'sandbox'], {
    env: { ...process.env, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  return untilReady(child);
}

export async function untilReady(child: ChildProcessByStdio<null, Readable, Readable>): Promise<ServerProcess> {
  const exited = once(child, 'exit');
  const banner: string[] = [];
  child.stderr.on('data', (chunk) => banner.push(String(chunk)));
  for await (const line of createInterface(child.stdout)) {
    banner.push(line);
    const url = /^Ready at (\S+)/.exec(line)?.[1];
    if (!url || !child.pid) continue;
    setImmediate(() => child.stdout.resume());
    async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    }
    return { url, pid: child.pid, banner, log: child.stdout, stop };
  }
  await exited;
  throw new Error(`The server did not start:\n${banner.join('\n')}`);
}
