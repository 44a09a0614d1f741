import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, globSync, renameSync, rmSync, statfsSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { form, sampleBar } from '../api.ts';
import { identityForm, newPhone, photo, signIn } from '../people.ts';
import { buyThrough } from './buy-through.ts';
import { startSite } from './start-site.ts';

/** Moves `folder` to a small file system. It is mounted in a namespace of its own, so it needs no root and leaves nothing. */
async function moveToSmallDisk(folder: string): Promise<void> {
  const mountPoint = `${folder}-disk`;
  renameSync(folder, mountPoint);
  const script = 'mount -t tmpfs -o size=16m none "$0" && echo mounted && exec cat';
  const holder = spawn('unshare', ['--map-root-user', '--mount', 'sh', '-c', script, mountPoint]);
  onTestFinished(() => void holder.kill());
  await once(holder.stdout, 'data');
  const disk = `/proc/${holder.pid}/root${mountPoint}`;
  cpSync(mountPoint, disk, { recursive: true });
  symlinkSync(disk, folder);
}

test('a full photo disk is named, stores nothing by halves, stops no trade, and works again with room', async () => {
  const site = await startSite();
  const files = path.join(site.dataDir, 'files');
  await moveToSmallDisk(files);
  const [customer, operator] = [await signIn(site.server(), newPhone()), await site.server(1).operator()];
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const large = await sharp({ create: { width: 900, height: 900, channels: 3, background: 'grey', noise } })
    .jpeg()
    .toBuffer();
  const submission = () => identityForm({ selfie: large });
  const bar = await sampleBar(site.server());

  await buyThrough(site, async () => {
    // Room for the ID card, and for only a part of the selfie.
    const { bavail, bsize } = statfsSync(files);
    writeFileSync(path.join(files, 'filler'), Buffer.alloc(bavail * bsize - 64 * 1_024));
    const stored = () => globSync('*/*', { cwd: `${files}/` }).sort();
    const before = stored();
    const refusals = [
      await customer.refused('/kyc', await submission()),
      await operator.refused(`/operator/products/${bar.id}/picture`, form({ file: large })),
    ];
    expect(refusals).toMatchObject(Array(2).fill({ status: 503, code: 'storage_full' }));
    expect([before.length > 0, stored()]).toEqual([true, before]);
    expect((await customer.get('/me')).kycState).toBe('none');
    expect(await sampleBar(site.server())).toMatchObject({ pictureUrl: bar.pictureUrl });
  });

  rmSync(path.join(files, 'filler'));
  await customer.post('/kyc', await submission());
  await operator.post(`/operator/products/${bar.id}/picture`, form({ file: await photo() }));
  const [review] = (await operator.get('/operator/kyc?q=7400001231')).items;
  const { bytes } = await operator.send('GET', `/operator/kyc/${review.id}/photos/selfie`);
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 900, height: 900 });
});
