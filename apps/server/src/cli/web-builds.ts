import path from 'node:path';
import type { WebBuilds } from '../http/web-builds.ts';

/** This file and the bundle in `apps/server/dist/cli` are equally deep, in the checkout and in the package. */
const apps = path.resolve(import.meta.dirname, '../../..');

export const webBuilds: WebBuilds = { app: path.join(apps, 'mobile/dist'), console: path.join(apps, 'console/dist') };
