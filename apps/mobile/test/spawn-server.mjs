export { spawnServer } from '../../server/test/spawn-server.ts';
