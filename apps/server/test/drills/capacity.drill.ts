import { readFileSync } from 'node:fs';
import { Agent, request } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { balances, order, tally, withId } from '../api.ts';
import { buyThrough } from './buy-through.ts';
import { type Site, startSite } from './start-site.ts';

const FLOOD = 15_000;
const MAX_MEGABYTES = 1_024;

function expectBoundedMemory({ children }: Site): void {
  const megabytes = Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${children[1].pid}/status`, 'utf8'))[1]) / 1_024;
  console.log(`Peak memory: ${Math.round(megabytes)} MB`);
  expect(megabytes).toBeLessThan(MAX_MEGABYTES);
}

/** Sends requests on a connection each, without waiting for answers. `fetch` is too heavy for so many. */
function flooder(url: string, { token, pin }) {
  const agent = new Agent({ keepAlive: true, maxFreeSockets: FLOOD });
  onTestFinished(() => agent.destroy());
  function send(method: string, path: string, body?: string) {
    const headers = { authorization: `Bearer ${token}`, 'x-pin': pin, 'content-type': 'application/json', ...withId() };
    const started = performance.now();
    return new Promise<{ status: number; text: string; ms: number }>((resolve, reject) => {
      request(url + path, { method, headers, agent }, async (response) => {
        const text = (await response.toArray()).join('');
        resolve({ status: response.statusCode, text, ms: performance.now() - started });
      })
        .on('error', reject)
        .end(body);
    });
  }
  /** Opens the connections a few at a time, within the kernel's backlog, so that the flood can come at once. */
  async function warmUp(): Promise<void> {
    const held = [];
    while (held.length < FLOOD) {
      const opened = Array.from({ length: 250 }, () => request(`${url}/health/live`, { agent }).end());
      held.push(...(await Promise.all(opened.map((sent) => new Promise((resolve) => sent.on('response', resolve))))));
    }
    await Promise.all(held.map((response) => response.toArray()));
  }
  return { send, warmUp };
}

test.each([
  ['orders', 'POST', '/orders', JSON.stringify(order('buy', { grams: '1' }))],
  ['reads', 'GET', '/portfolio', undefined],
])(`of ${FLOOD} %s against a stalled database, those past the queue are refused at once`, async (_, ...call) => {
  const site = await startSite();
  const trader = await site.server().trader({ rial: '900000000000' });
  const { send, warmUp } = flooder(site.children[1].url, trader);
  await warmUp();
  let answers = [];

  await buyThrough(site, async () => {
    const release = await site.hold('lock table holdings');
    const sent = Array.from({ length: FLOOD }, () => send(...call));
    // The first answer can only be a refusal, and says that the queue is full.
    const first = await Promise.race(sent);
    const alive = await site.server(1).visitor.send('GET', '/health/live');
    const late = await send(...call);
    await release();
    answers = [late, ...(await Promise.all(sent))];
    expect([JSON.parse(first.text), alive.status]).toMatchObject([
      { status: 503, maxWaiting: expect.any(Number) },
      200,
    ]);
    console.log(`One more got ${late.status} in ${Math.round(late.ms)} ms`, tally(answers.map(({ status }) => status)));
  });

  expect(answers.filter(({ status }) => status >= 300 && status !== 503)).toEqual([]);
  const bought = call[0] === 'POST' ? answers.filter(({ status }) => status < 300).length : 0;
  expect((await balances(trader)).gold).toBe(`${bought}.000`);
  expectBoundedMemory(site);
});
