import { fork } from 'node:child_process';
import { Refusal } from '../refusal.ts';
import { unpacksTooLarge } from './import-limits.ts';
import type { WorkbookAnswer } from './workbook-process.ts';

const HEAP_MEGABYTES = 600;
const LONGEST_MS = 60_000;

/**
 * A workbook of two kilobytes can name a cell in its billionth row, and the reader would make every row before it.
 * So it is read by a process of its own, with capped memory and time, and without the server's environment.
 */
export async function readWorkbook(bytes: Buffer): Promise<string[][]> {
  const { program } = await import('./workbook-process.ts');
  const child = fork(program, {
    execArgv: [`--max-old-space-size=${HEAP_MEGABYTES}`],
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    serialization: 'advanced',
    timeout: LONGEST_MS,
    killSignal: 'SIGKILL',
  });
  const answer = await new Promise<WorkbookAnswer>((resolve, reject) => {
    child
      .once('message', resolve)
      .on('error', reject)
      .once('exit', () => reject(unpacksTooLarge()));
    child.send(bytes);
  }).finally(() => child.kill('SIGKILL'));
  if ('rows' in answer) return answer.rows;
  throw 'refusal' in answer ? new Refusal(answer.refusal) : new Error(answer.fault);
}
