import { randomUUID } from 'node:crypto';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './file-store.ts';

export function diskFiles(folder: string): FileStore {
  function pathOf(key: string): string {
    if (!/^[\w-]+(\/[\w-]+)*(\.\w+)?$/.test(key)) throw new Error(`Not a file key: ${key}`);
    return path.join(folder, key);
  }

  return {
    async put(key, bytes): Promise<void> {
      const file = pathOf(key);
      // Written beside its place and then renamed, so that a crash or a full disk leaves no half file.
      const draft = `${file}.${randomUUID()}.part`;
      await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      try {
        await writeFile(draft, bytes, { mode: 0o600, flush: true });
        await rename(draft, file);
      } finally {
        await rm(draft, { force: true });
      }
    },
    get: async (key) => readFile(pathOf(key)),
    delete: async (key) => rm(pathOf(key), { force: true }),
    async *keys(): AsyncIterable<string> {
      for await (const entry of glob('**', { cwd: folder, withFileTypes: true }))
        if (entry.isFile() && !entry.name.endsWith('.part'))
          yield path.relative(folder, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, '/');
    },
  };
}
