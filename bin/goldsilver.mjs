#!/usr/bin/env node
import module from 'node:module';
import { homedir } from 'node:os';
import path from 'node:path';
import { findNode, handOver } from '../scripts/find-node.mjs';

const node = findNode(path.join(process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache'), 'goldsilver'));
if (node === process.execPath) {
  module.enableCompileCache();
  await import('../apps/server/dist/cli/main.js');
} else handOver(node, import.meta.filename, process.argv.slice(2));
