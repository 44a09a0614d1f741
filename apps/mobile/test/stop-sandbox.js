const { rmSync } = require('node:fs');

module.exports = async () => {
  for (const { folder, child } of globalThis.sandboxes) {
    await child.stop();
    rmSync(folder, { recursive: true });
  }
};
