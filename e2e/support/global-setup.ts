import { findPostgres, startCluster } from '../../apps/server/test/postgres.ts';

export default async function setUp() {
  const programs = process.env.TEST_DATABASE_URL ? undefined : findPostgres();
  if (!programs) return;
  const cluster = await startCluster(programs, { fsync: 'off' });
  process.env.TEST_DATABASE_URL = cluster.url;
  return () => cluster.stop();
}
