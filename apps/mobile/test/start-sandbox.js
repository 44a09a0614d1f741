const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Each platform gets a real server of its own, since tests move its clock and prices. */
module.exports = async () => {
  // Jest compiles what this file requires, and the helper is Node's to load.
  const { spawnServer } = process.getBuiltinModule('node:module').createRequire(__filename)('./spawn-server.mjs');
  globalThis.sandboxes = await Promise.all(
    ['ios', 'android'].map(async (os) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'goldsilver-native-'));
      const child = await spawnServer({ DATA_DIR: folder, DATABASE_URL: undefined });
      process.env[`SANDBOX_${os}`] = child.url;
      return { folder, child };
    }),
  );
};
