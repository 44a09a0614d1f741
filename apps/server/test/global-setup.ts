import type { TestProject } from 'vitest/node';
import { findPostgres, startCluster } from './postgres.ts';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl: string | undefined;
  }
}

/** One cluster for the run. Without one, each test file opens an embedded database. */
export default async function setUp(project: TestProject) {
  const { TEST_DATABASE, TEST_DATABASE_URL } = process.env;
  if (TEST_DATABASE === 'embedded') return;
  const programs = TEST_DATABASE_URL ? undefined : findPostgres();
  const cluster = programs ? await startCluster(programs, { fsync: 'off' }) : undefined;
  project.provide('postgresUrl', cluster?.url ?? TEST_DATABASE_URL);
  return () => cluster?.stop();
}
