#!/usr/bin/env node
import module from 'node:module';
import { homedir } from 'node:os';
import path from 'node:path';
import { findNode, handOver } from '../scripts/find-node.mjs';

// V8 sizes its heap by the machine's memory, and would leave a busy server with some 150 MB more of garbage.
// `npm start` names the same two in package.json.
const SERVER_HEAP = ['--max-semi-space-size=16', '--heap-growing-percent=50'];

const given = [process.env.NODE_OPTIONS, ...process.execArgv].join(' ');
const wanted = ['serve', 'sandbox'].includes(process.argv[2]) ? SERVER_HEAP : [];
const missing = wanted.filter((option) => !given.includes(option.split('=')[0]));

const node = findNode(path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'goldsilver'));
if (node === process.execPath && missing.length === 0) {
  module.enableCompileCache();
  await import('../apps/server/dist/cli/main.js');
} else handOver(node, [...missing, import.meta.filename, ...process.argv.slice(2)]);
