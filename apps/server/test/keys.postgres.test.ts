import { execFile } from 'node:child_process';
import { createHmac, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { verifyProof } from '@goldsilver/domain/reserves';
import { expect, onTestFinished, test } from 'vitest';
import { sandboxAssembly } from '../src/cli/sandbox.ts';
import { startServer } from '../src/cli/start-server.ts';
import { generateKey } from '../src/platform/keyring.ts';
import { apiAt, order, sandboxAt } from './api.ts';
import { identityForm, newPhone, signIn } from './people.ts';
import { createDatabase } from './postgres.ts';
import { MAIN } from './spawn-server.ts';
import { postgresUrl } from './use-server.ts';

const DAY_SECONDS = 86_400;
const sell = order('sell', { grams: '0.1' });
const [oldKey, newKey] = [generateKey(), generateKey()];
const [oldId, newId] = [oldKey, newKey].map((key) => key.split(':')[0]);

/** One database and folder, which is started again with other keys as an operator would. */
async function installation() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'goldsilver-keys-'));
  const env = { PORT: '0', LOG_LEVEL: 'error', DATA_DIR, DATABASE_URL: await createDatabase(postgresUrl) };
  let running;
  onTestFinished(async () => {
    await running?.stop();
    rmSync(DATA_DIR, { recursive: true });
  });
  return {
    env,
    async startWith(...keys) {
      await running?.stop();
      env.SECRET_KEYS = keys.join();
      running = await startServer({ ...(await sandboxAssembly(env)), timers: false });
      const server = sandboxAt(running.url);
      await server.price();
      return server;
    },
    cli: async (command, more) =>
      (await promisify(execFile)(process.execPath, [MAIN, ...command.split(' ')], { env: { ...env, ...more } })).stdout,
  };
}

async function returning(server, { phone, deviceKey, pin }) {
  return apiAt(server.url, { ...(await signIn(server, phone, deviceKey)), pin });
}

function signedSell(server, { token }, secret) {
  const id = randomUUID();
  const signature = createHmac('sha256', secret)
    .update(`POST\n/orders\n${id}\n${JSON.stringify(sell)}`)
    .digest('hex');
  return apiAt(server.url, { token }).send('POST', '/orders', sell, {
    'idempotency-key': id,
    'x-signature': signature,
  });
}

test('an old key is moved off and retired, and all that it protected still works', async () => {
  const { startWith, cli } = await installation();
  let server = await startWith(oldKey);
  const [active, away] = [await server.trader({ gold: '1' }), await server.trader({ gold: '1' })];
  const own = await signIn(server, active.phone, active.deviceKey);
  const { secret } = await own.post('/me/biometrics', { pin: active.pin });
  await (await signIn(server, newPhone())).post('/kyc', await identityForm());
  const admin = await server.operator();
  const invitation = await admin.post('/operator/operators', { username: 'clerk', name: 'Clerk', role: 'support' });
  const review = (await admin.get('/operator/kyc')).items.find(({ nationalId }) => nationalId === '7400001231');
  const selfie = async () =>
    (await (await server.operator()).send('GET', `/operator/kyc/${review.id}/photos/selfie`)).bytes;
  const selfieBefore = await selfie();
  await server.passSeconds(DAY_SECONDS);
  const oldProof = await active.get('/reserves/proof');

  server = await startWith(newKey, oldKey);
  const status = await cli('keys status');
  expect(status).toContain(`${newId} (current)\n  nothing depends on it`);
  expect(status).toContain(`${oldId} (old)\n  PINs: 3\n  biometric secrets: 1\n  identity photos: 2\n`);
  expect(status).toContain(oldProof.statement.publicKey);
  await expect(cli(`keys retire ${newId}`)).rejects.toThrow('is the current key');
  await expect(cli(`keys retire ${oldId} --reset-pins`)).rejects.toThrow('card numbers: 3. Run "goldsilver keys move"');
  expect(await cli('keys move')).toContain('identity photos: 2 moved');
  expect(await cli('keys move')).not.toMatch(/[1-9] moved/);

  // A fingerprint gives way to the PIN once, which moves it.
  await server.price();
  expect((await signedSell(server, own, secret)).body.code).toBe('pin_required');
  expect((await apiAt(server.url, active).refused('/orders', sell, { 'x-pin': '999111' })).code).toBe('wrong_pin');
  await apiAt(server.url, active).post('/orders', sell);
  expect((await signedSell(server, own, secret)).body.status).toBe('filled');
  await expect(cli(`keys retire ${oldId}`)).rejects.toThrow(/PINs: 2\..*\n {2}operators' invitations: 1\./);
  await (await server.operator()).post(`/operator/approvals/${invitation.id}/reject`, { reason: 'New keys' });
  await server.passSeconds(DAY_SECONDS);
  expect((await server.visitor.get('/reserves')).publicKey).toBe(oldProof.statement.publicKey);
  expect(await cli(`keys retire ${oldId} --reset-pins`)).toContain('PINs reset: 2.');

  server = await startWith(newKey);
  expect(await cli('keys status')).not.toContain(oldId);
  const renewed = await server.visitor.post('/auth/refresh', { refreshToken: own.refreshToken });
  expect((await signedSell(server, renewed, secret)).body.status).toBe('filled');
  const trader = apiAt(server.url, { ...renewed, pin: active.pin });
  expect((await trader.post('/orders', sell)).status).toBe('filled');
  expect((await trader.post('/deposits', { cardId: active.cardId, amountRial: '500000' })).status).toBe('pending');
  expect(await selfie()).toEqual(selfieBefore);
  await server.visitor.post(
    '/operator/auth/sign-in',
    await server.visitor.post('/sandbox/operators/admin1/credentials'),
  );

  await server.passSeconds(DAY_SECONDS);
  const newProof = await trader.get('/reserves/proof');
  const publicKey = [oldProof, newProof].map(({ statement }) => statement.publicKey).join();
  const stored = await server.visitor.get(`/reserves?date=${oldProof.statement.date}`);
  expect(status).toContain(`on it\n  public key for reserves: ${newProof.statement.publicKey}`);
  expect(verifyProof({ ...oldProof, statement: stored }, { publicKey }).ok).toBe(true);
  expect(verifyProof(newProof, { publicKey }).ok).toBe(true);

  // The customer who never came back is locked, and an SMS code alone cannot choose a new PIN.
  const late = await returning(server, away);
  expect(await late.refused('/orders', sell)).toMatchObject({ code: 'pin_locked', until: null });
  expect((await late.send('PUT', '/me/pin', { pin: '582047' })).body.code).toBe('pin_locked');
  expect((await (await signIn(server, away.phone)).refused('/auth/unlock', { pin: away.pin })).code).toBe('pin_locked');
  expect((await late.get('/notices')).items.map(({ link }) => link)).toContain('/recovery');
  const { nationalId } = await (await server.operator()).get(`/operator/customers/${away.id}`);
  await late.post('/recovery', await identityForm({ nationalId, purpose: 'pin', newPin: '582047' }));
  const compliance = await server.operator('compliance');
  await compliance.post(`/operator/kyc/${(await compliance.get('/operator/kyc')).items[0].id}/verify`);
  await server.price();
  expect((await late.send('POST', '/orders', sell, { 'x-pin': '582047' })).body.status).toBe('filled');
});

test('giving the PIN on a new device moves it too, and a restore names a key that is missing', async () => {
  const { startWith, cli, env } = await installation();
  const trader = await (await startWith(oldKey)).trader();
  const server = await startWith(newKey, oldKey);
  await (await signIn(server, trader.phone)).post('/auth/unlock', { pin: trader.pin });
  expect(await cli('keys status')).toContain(`${newId} (current)\n  PINs: 1\n`);

  await cli(`backup ${env.DATA_DIR}/backup`, { PATH: process.env.PATH });
  const elsewhere = { PATH: process.env.PATH, SECRET_KEYS: newKey, DATABASE_URL: await createDatabase(postgresUrl) };
  await expect(cli(`restore ${env.DATA_DIR}/backup`, elsewhere)).rejects.toThrow(`${oldId}, for card numbers: 2`);
  expect(await cli('keys status', elsewhere)).toContain(`${oldId} (MISSING from SECRET_KEYS)`);
});
