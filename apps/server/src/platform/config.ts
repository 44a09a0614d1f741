import { isIP } from 'node:net';
import path from 'node:path';
import { z } from 'zod';

/** Play money or real money. A database is stamped with one when it is created. */
export type Mode = 'sandbox' | 'live';

export type Environment = Record<string, string | undefined>;

export interface Config {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  /** What ships with the server: the starter video, and the sandbox's samples. */
  assetsFolder: string;
  /** What a scraper must present to read /metrics. Unset, nothing can. */
  metricsToken?: string;
  /** Unset means the embedded database. */
  databaseUrl?: string;
  /** Where customers reach this server. Unset means the address that each request came to. */
  publicUrl?: string;
  /** Addresses or ranges whose X-Forwarded-For is believed. */
  trustedProxies?: string;
  /** The one other origin whose pages may call the API, as the app's development server does. */
  corsOrigin?: string;
  logLevel: string;
}

/** A range of everything would let any caller choose its own address. */
function isProxy(entry: string): boolean {
  const [address = '', range] = entry.trim().split('/');
  return ['loopback', 'linklocal', 'uniquelocal'].includes(address) || (isIP(address) !== 0 && range !== '0');
}

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4_000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every(isProxy),
      'must list addresses or ranges such as 10.0.0.0/8, with commas between',
    )
    .optional(),
  CORS_ORIGIN: z.url().optional(),
  METRICS_TOKEN: z.string().min(16).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).optional(),
});

/** Checks variables against `variables`, naming each one that is wrong. An empty variable counts as unset. */
export function readEnvironment<T>(variables: z.ZodType<T>, env: Environment): T {
  const result = variables.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!result.success) throw new Error(`The configuration is not valid:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readConfig(mode: Mode, env: Environment): Config {
  const values = readEnvironment(schema, env);
  return {
    mode,
    host: values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR),
    // This file and the bundle in dist/cli are equally deep.
    assetsFolder: path.resolve(import.meta.dirname, '../../assets'),
    metricsToken: values.METRICS_TOKEN,
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL?.replace(/\/$/, ''),
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigin: values.CORS_ORIGIN,
    logLevel: values.LOG_LEVEL ?? (mode === 'live' ? 'info' : 'warn'),
  };
}
