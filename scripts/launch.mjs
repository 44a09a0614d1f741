// The entry of every npm script: gets Node 24, installs when needed, then runs scripts/<task>.ts.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import module from 'node:module';
import path from 'node:path';
import { findNode, handOver } from './find-node.mjs';
import { takeTurn } from './take-turn.mjs';

const root = path.resolve(import.meta.dirname, '..');

const node = await takeTurn(path.join(root, '.cache/install.lock'), () => {
  const found = findNode(path.join(root, '.cache'));
  process.env.PATH = [path.join(root, 'node_modules/.bin'), path.dirname(found), process.env.PATH].join(path.delimiter);

  // Under Node 20 npm silently skips optional packages that need a newer one, so only an install made here counts.
  const stamp = path.join(root, 'node_modules/.installed');
  const wanted = createHash('sha256')
    .update(readFileSync(path.join(root, 'package-lock.json')))
    .digest('hex');
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== wanted) {
    console.error('Installing packages, which takes about a minute…');
    const command = [
      existsSync(path.join(root, 'node_modules')) ? 'install' : 'ci',
      '--no-save',
      '--include=dev',
      '--no-audit',
      '--no-fund',
      '--ignore-scripts',
      '--global=false',
      '--dry-run=false',
    ];
    const { status } = spawnSync('npm', command, {
      cwd: root,
      stdio: ['ignore', 2, 2],
      shell: process.platform === 'win32',
    });
    if (status !== 0) throw new Error('npm could not install the packages.');
    writeFileSync(stamp, wanted);
  }
  return found;
});

if (node === process.execPath) {
  module.enableCompileCache(path.join(root, '.cache/compiled'));
  const [task] = process.argv.splice(2, 1);
  await import(`./${task}.ts`);
} else handOver(node, process.argv.slice(1));
