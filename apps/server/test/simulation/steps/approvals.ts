import { randomUUID } from 'node:crypto';
import { grams, metals } from '../model/arithmetic.ts';
import { moveMetal } from '../model/vault.ts';
import { type Proposal, type Ruling, reasonsOf } from '../model/world.ts';
import { ask, countCommand, type Deck, type Run, type Step } from '../run.ts';
import { type Command, sendCommand } from '../send-command.ts';

/** A proposal moves nothing. Its `rule` is applied when a second operator approves it. */
export async function propose(
  run: Run,
  kind: string,
  request: Pick<Command, 'path' | 'body'>,
  rule: Proposal['rule'],
  refusals: Ruling['refusals'],
): Promise<void> {
  function apply(id: string): object {
    run.world.proposals.push({ id, rule });
    return { state: 'pending' };
  }
  await sendCommand(run, kind, {
    ...request,
    as: run.operators[0],
    needs: 'id',
    live: true,
    ruling: { refusals, apply },
  });
}

/** The vault is kept small, so that it often runs short. */
const moveVault: Step = async (run) => {
  const { dice, world } = run;
  const metal = dice.oneOf(metals);
  const usual = metal === 'gold' ? 30_000n : 1_500_000n;
  const isOut = world.unsold[metal] > dice.between(0n, 2n * usual);
  const mg = isOut ? dice.oneOf([world.unsold[metal], dice.upTo(world.unsold[metal])]) : dice.between(1n, 2n * usual);
  const isEmpty = dice.chance(10);
  const movement = { metal, direction: isOut ? 'out' : 'in', weightGrams: grams(isEmpty ? 0n : mg) };
  const body = { ...movement, purity: metal === 'gold' ? 750 : 999, receipt: 'Sample', costRial: '0' };
  const rule = (): Ruling => moveMetal(world, metal, isOut ? -mg : mg);
  await propose(run, 'propose vault movement', { path: '/operator/vault/movements', body }, rule, {
    invalid_request: isEmpty,
  });
};

const changeCommission: Step = async (run) => {
  const { dice, world, operators } = run;
  if (dice.chance(70)) return;
  const [value, ppm] = dice.oneOf([
    ['0.5', 5_000n],
    ['0.5', 5_000n],
    ['0.35', 3_500n],
    ['1.25', 12_500n],
    ['0', 0n],
  ] as const);
  const path = '/operator/settings/trading.commissionPercent';
  const { approval } = await ask(run, {
    method: 'PUT',
    path,
    as: operators[0],
    body: { value },
    requestId: randomUUID(),
  });
  countCommand(run, 'propose commission', `${value}%`);
  world.proposals.push({
    id: approval.id,
    rule: () => ({ refusals: {}, apply: () => Object.assign(world, { commissionPpm: ppm }) }),
  });
};

const approve: Step = async (run) => {
  const { dice, world, operators } = run;
  const proposal = dice.oneOf(world.proposals);
  if (!proposal) return;
  const byProposer = dice.chance(10);
  await sendCommand(run, 'approve proposal', {
    as: operators[byProposer ? 0 : 1],
    path: `/operator/approvals/${proposal.id}/approve`,
    needs: 'id',
    live: byProposer,
    ruling: {
      refusals: { forbidden: byProposer },
      apply(id) {
        world.proposals.splice(world.proposals.indexOf(proposal), 1);
        const ruling = proposal.rule();
        const [reason] = reasonsOf(ruling);
        if (reason) world.note(`approval refused as ${reason}`);
        else ruling.apply(id);
        return { state: reason ? 'failed' : 'applied' };
      },
    },
  });
};

export const approvalSteps: Deck = [
  [2, moveVault],
  [1, changeCommission],
  [7, approve],
];
