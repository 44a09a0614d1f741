import path from 'node:path';
import { z } from 'zod';
import { type Environment, readEnvironment } from '../config.ts';
import { diskFiles } from './disk-files.ts';
import type { FileStore } from './file-store.ts';
import { s3Files } from './s3-files.ts';

const variables = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string(),
  S3_SECRET_KEY: z.string(),
});

export function openFiles(dataDir: string, env: Environment): FileStore {
  if (!env.S3_URL) return diskFiles(path.join(dataDir, 'files'));
  const { S3_URL, S3_REGION, S3_ACCESS_KEY, S3_SECRET_KEY } = readEnvironment(variables, env);
  return s3Files({ url: S3_URL, region: S3_REGION, accessKeyId: S3_ACCESS_KEY, secretAccessKey: S3_SECRET_KEY });
}
