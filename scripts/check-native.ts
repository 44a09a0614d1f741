// Builds both phones' Hermes bundles and native projects. Neither needs an SDK, and neither runs the app.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build, translations } from './build-steps.ts';
import { root, run } from './run.ts';

const cwd = 'apps/mobile';
const env = { CI: '1', EXPO_PUBLIC_API_URL: 'https://dealer.example' };
const manifest = path.join(root, cwd, 'package.json');
const before = readFileSync(manifest);

await build(translations);
// Hermes' compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
await run(`expo export -p android -p ios --output-dir .expo/native ${bytecode}`, { cwd, env });
try {
  await run('expo prebuild --no-install', { cwd, env });
} finally {
  writeFileSync(manifest, before);
  for (const project of ['android', 'ios']) rmSync(path.join(root, cwd, project), { recursive: true, force: true });
}
