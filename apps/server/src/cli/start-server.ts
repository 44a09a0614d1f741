import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import type { Feature, Services } from '../features/feature.ts';
import { createAuthorise } from '../features/identity/index.ts';
import { readPriceBoard } from '../features/prices/index.ts';
import { createHttp } from '../http/create-http.ts';
import { drain } from '../http/drain.ts';
import { serveWebBuilds } from '../http/web-builds.ts';
import { createRunner, ledgerMigrations } from '../ledger/index.ts';
import type { Migrations } from '../platform/database/tables.ts';
import { closePlatform, openPlatform, type Platform, type PlatformParts } from '../platform/platform.ts';
import { createTokens } from '../platform/tokens.ts';
import type { Providers } from '../providers/index.ts';
import { webBuilds } from './web-builds.ts';

/** What tells a sandbox from a live server. */
export interface Assembly extends PlatformParts {
  features: Feature[];
  providers(platform: Platform): Providers;
  /** Runs before the first request is taken. */
  prepare?(services: Services): Promise<void>;
  /** Tests turn recurring jobs off, and run them by moving the clock. */
  timers?: boolean;
}

export interface Server {
  services: Services;
  http: FastifyInstance;
  url: string;
  stop(): Promise<void>;
}

export function migrationsOf(features: Feature[]): Migrations {
  return Object.assign({}, ledgerMigrations, ...features.map(({ migrations }) => migrations));
}

export async function startServer({
  features,
  providers,
  prepare,
  timers = true,
  ...parts
}: Assembly): Promise<Server> {
  const platform = await openPlatform(parts, migrationsOf(features));
  try {
    const services: Services = {
      ...platform,
      features,
      providers: providers(platform),
      runner: await createRunner(platform, createAuthorise(platform)),
      tokens: { customer: createTokens(parts.keys, 'customer'), operator: createTokens(parts.keys, 'operator') },
    };
    platform.jobs.register(
      features.flatMap(({ jobs }) => jobs ?? []),
      services,
    );
    await prepare?.(services);
    // Otherwise the first visitor's prices would wait in line with every job's first run.
    await readPriceBoard(services);
    const http = await createHttp(services);
    await serveWebBuilds(http, webBuilds, services);
    await platform.jobs.startWorkers();
    await http.listen({ host: parts.config.host, port: parts.config.port });
    if (timers) platform.jobs.startTimers();

    const { address, port } = http.server.address() as AddressInfo;
    const host = address === '0.0.0.0' || address === '::' ? '127.0.0.1' : parts.config.host;
    async function stop(): Promise<void> {
      await drain(http);
      await closePlatform(platform);
    }
    return { services, http, url: `http://${host.includes(':') ? `[${host}]` : host}:${port}`, stop };
  } catch (error) {
    await closePlatform(platform);
    throw error;
  }
}
