import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { type Ruling, reasonsOf } from './model/world.ts';
import type { Reply, Request } from './open-dealer.ts';
import { agree, countCommand, type Run } from './run.ts';

const REMEMBERED = 200;

export interface Command extends Omit<Request, 'method'> {
  method?: Request['method'];
  ruling: Ruling;
  /** What the route needs: a request id, or that and a PIN. Without either, the request is sent once. */
  needs?: 'id' | 'pin';
  /** Its answer shows the object as it is now, so a later replay can differ. */
  live?: boolean;
}

/** Ways in which the network and the customer get in the way. Each must end as one clean request would. */
const mishaps: Record<string, (run: Run, request: Request) => Promise<Reply>> = {
  async 'sent twice at once'({ dealer }, request) {
    const [first, second] = await Promise.all([dealer.send(request), dealer.send(request)]);
    assert.deepEqual(second, first);
    return first;
  },
  async 'answer lost, and sent again'({ dealer }, request) {
    const lost = await dealer.send(request);
    assert.deepEqual(await dealer.send(request), lost);
    return lost;
  },
  async 'answer lost, and resolved'(run, request) {
    const lost = await run.dealer.send(request);
    agree(lost, await resolve(run, request));
    return lost;
  },
  async 'overtaken by its own resolving'(run, request) {
    const late = { ...request, requestId: randomUUID() };
    agree(await resolve(run, late), { status: 200, body: { voided: true } });
    agree(await run.dealer.send(late), { status: 422, body: { code: 'request_id_reused' } });
    return run.dealer.send(request);
  },
  async 'wrong PIN first'({ dealer }, request) {
    agree(await dealer.send({ ...request, as: { ...request.as, pin: '999111' } }), { body: { code: 'wrong_pin' } });
    return dealer.send(request);
  },
};

function resolve({ dealer }: Run, { as, requestId }: Request): Promise<Reply> {
  return dealer.send({ method: 'POST', path: `/requests/${requestId}/resolve`, as });
}

function deliver(run: Run, request: Request, { needs, as }: Command): Promise<Reply> {
  const possible = needs === 'pin' ? 5 : as?.pin ? 4 : 2;
  const mishap = needs && run.dice.chance(20) && Object.entries(mishaps)[run.dice.below(possible)];
  if (!mishap) return run.dealer.send(request);
  run.world.note(`request ${mishap[0]}`);
  run.trail.push(`  (${mishap[0]})`);
  return mishap[1](run, request);
}

/** Sends a command, holds its answer to the model's ruling, and runs the jobs that it queued. Returns whether it was done. */
export async function sendCommand(run: Run, kind: string, command: Command): Promise<boolean> {
  const { method = 'POST', path, as, body, ruling, requestId = randomUUID() } = command;
  const request = { method, path, as, body, requestId };
  run.trail.push(`${kind}: ${method} ${path} ${JSON.stringify(body) ?? ''}`);
  const reply = await deliver(run, request, command);

  const reasons = reasonsOf(ruling);
  const outcome = reply.status < 300 ? 'done' : reply.body.code;
  const allowed = reasons.length > 0 ? reasons : ['done'];
  assert.ok(
    allowed.includes(outcome),
    `The model says ${allowed.join(' or ')}, and the server ${JSON.stringify(reply)}`,
  );
  if (outcome === 'done') agree(reply.body, ruling.apply(reply.body.id));
  countCommand(run, kind, outcome);

  if (command.needs && !command.live)
    run.past[Math.min(run.past.length, run.dice.below(REMEMBERED))] = { request, reply };
  await run.dealer.runQueued();
  return outcome === 'done';
}
