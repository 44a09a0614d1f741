import { AwsClient } from 'aws4fetch';
import type { FileStore } from './file-store.ts';

const TIMEOUT_MS = 30_000;

export interface Bucket {
  /** The bucket's own address, such as `https://s3.example/goldsilver`. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

/** With the code that a disk would give, so that callers tell a full store or an outage from a bug in one way. */
function failure(message: string, code: string | undefined): Error {
  return Object.assign(new Error(message), { code });
}

export function s3Files({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  async function send(method: string, path: string, bytes?: Buffer): Promise<Buffer> {
    const unreachable = ({ message }: Error): never => {
      throw failure(`The file store did not answer a ${method}: ${message}`, 'EIO');
    };
    const response = await client
      .fetch(`${url.replace(/\/$/, '')}/${path}`, {
        method,
        body: bytes && new Uint8Array(bytes),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .catch(unreachable);
    const answer = Buffer.from(await response.arrayBuffer().catch(unreachable));
    if (response.ok) return answer;
    const code = response.status === 507 ? 'ENOSPC' : response.status >= 500 ? 'EIO' : undefined;
    throw failure(`The file store answered ${response.status} to a ${method}`, code);
  }

  return {
    put: async (key, bytes) => void (await send('PUT', key, bytes)),
    get: (key) => send('GET', key),
    delete: async (key) => void (await send('DELETE', key)),
    async *keys(): AsyncIterable<string> {
      for (let after: string | undefined = ''; after !== undefined; ) {
        const listing = String(
          await send('GET', `?${new URLSearchParams({ 'list-type': '2', 'start-after': after })}`),
        );
        // The server's own keys hold nothing that XML would escape.
        const keys: string[] = listing.match(/(?<=<Key>)[^<]+/g) ?? [];
        yield* keys;
        after = keys.at(-1);
      }
    },
  };
}
