import { readFileSync } from 'node:fs';
import path from 'node:path';
import { root, run } from './run.ts';

/** A message that was never extracted would show as a hash, and an untranslated one in English. */
async function checkTranslations(app: string): Promise<void> {
  const catalogue = (): string => readFileSync(path.join(root, `apps/${app}/src/locales/fa.po`), 'utf8');
  const before = catalogue();
  await run('lingui extract --clean', { cwd: `apps/${app}`, quiet: true });
  if (catalogue() !== before)
    throw new Error(`The ${app} catalogue was out of date. It is now extracted: translate it and commit it.`);
  await run('lingui compile --typescript --strict', { cwd: `apps/${app}`, quiet: true });
}

await Promise.all([run('biome check --error-on-warnings'), checkTranslations('mobile'), checkTranslations('console')]);
