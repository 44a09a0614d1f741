import assert from 'node:assert/strict';
import { agree, countCommand, type Deck, type Step } from '../run.ts';

/** An old request arrives again, perhaps months later. It gets its first answer, a refusal included, and moves nothing. */
const replay: Step = async (run) => {
  const earlier = run.dice.oneOf(run.past);
  if (!earlier) return;
  const { request, reply } = earlier;
  run.trail.push(`replay: ${request.path} ${JSON.stringify(request.body) ?? ''}`);
  if (request.as?.pin && run.dice.chance(25)) {
    const other = {
      ...request,
      path: '/orders',
      body: { metal: 'gold', side: 'buy', type: 'market', grams: '0.012', worstPrice: 999_999_999 },
    };
    agree(await run.dealer.send(other), { status: 422, body: { code: 'request_id_reused' } });
    countCommand(run, 'old request id', 'request_id_reused');
  } else {
    assert.deepEqual(await run.dealer.send(request), reply);
    countCommand(run, 'old request id', reply.status < 300 ? 'done' : 'refused as before');
  }
  await run.dealer.runQueued();
};

export const replaySteps: Deck = [[8, replay]];
