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

export function s3Files({ url, ...credentials }: Bucket): FileStore {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  async function send(method: string, path: string, bytes?: Buffer): Promise<Buffer> {
    const response = await client.fetch(`${url.replace(/\/$/, '')}/${path}`, {
      method,
      body: bytes && new Uint8Array(bytes),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const answer = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`The file store answered ${response.status} to a ${method}`);
    return answer;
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
