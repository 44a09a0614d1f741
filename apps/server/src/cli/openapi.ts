import type { Services } from '../features/feature.ts';
import { createHttp } from '../http/create-http.ts';
import { readConfig } from '../platform/config.ts';
import { createLog } from '../platform/log.ts';
import { sandbox } from '../sandbox/index.ts';
import { features } from './features.ts';

/** Declaring routes touches no service, so the document needs no database. */
export async function printOpenApi(): Promise<void> {
  const services = {
    features: [sandbox, ...features],
    config: readConfig('sandbox', {}),
    log: createLog('silent'),
    providers: {},
  } as Services;
  const http = await createHttp(services);
  await http.ready();
  console.log(JSON.stringify(http.swagger()));
}
