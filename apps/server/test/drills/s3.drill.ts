import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openFiles } from '../../src/platform/files/open-files.ts';
import { freePort } from '../postgres.ts';

test('files on SeaweedFS are stored, listed, read and deleted, and a wrong key is refused', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'goldsilver-s3-'));
  const credentials = [{ accessKey: 'sample', secretKey: 'sample-secret' }];
  writeFileSync(
    path.join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'sample', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }] }),
  );
  const options = [
    'server',
    '-s3',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    `-dir=${folder}`,
    '-s3.config=s3.json',
    '-master.telemetry=false',
    '-master.volumeSizeLimitMB=16',
  ];
  const port = await freePort();
  for (const part of ['master', 'volume', 'filer', 's3'])
    options.push(`-${part}.port=${part === 's3' ? port : await freePort()}`, `-${part}.port.grpc=${await freePort()}`);
  const weed = spawn('weed', options, { cwd: folder, stdio: 'ignore' });
  await once(weed, 'spawn');
  onTestFinished(async () => {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
    rmSync(folder, { recursive: true });
  });
  const env = {
    S3_URL: `http://127.0.0.1:${port}/goldsilver`,
    S3_ACCESS_KEY: 'sample',
    S3_SECRET_KEY: 'sample-secret',
  };
  const owner = new AwsClient({ accessKeyId: 'sample', secretAccessKey: 'sample-secret', service: 's3', retries: 0 });
  await vi.waitFor(async () => expect((await owner.fetch(env.S3_URL, { method: 'PUT' })).status).toBe(200), 60_000);

  const files = openFiles(folder, env);
  for (const key of ['kyc/one', 'kyc/two', 'pictures/three.webp']) await files.put(key, Buffer.from(key));
  await files.delete('kyc/two');
  expect(await Array.fromAsync(files.keys())).toEqual(['kyc/one', 'pictures/three.webp']);
  expect(String(await files.get('kyc/one'))).toBe('kyc/one');
  await expect(openFiles(folder, { ...env, S3_SECRET_KEY: 'wrong' }).get('kyc/one')).rejects.toThrow('403');
});
