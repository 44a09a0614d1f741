import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

interface Options {
  cwd?: string;
  env?: Record<string, string>;
  /** Keeps the output, and shows it only on failure. */
  quiet?: boolean;
}

/** Runs a shell command from the repository's root, and throws when it fails. */
export async function run(command: string, { cwd = '.', env, quiet = false }: Options = {}): Promise<string> {
  const child = spawn(command, {
    shell: true,
    cwd: path.join(root, cwd),
    // Expo would otherwise call home, which is often out of reach from Iran.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}\n${command} failed`);
  return output;
}
