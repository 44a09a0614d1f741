import { randomUUID } from 'node:crypto';
import { DEPOSIT_LIMITS, startDeposit, verifyDeposit } from '../model/deposits.ts';
import type { Deposit } from '../model/world.ts';
import { agree, ask, type Customer, countCommand, type Deck, type Run, type Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';

/** The callback always claims that a fortune was paid. Only what the gateway tells the server may count. */
async function callBack(run: Run, { account }: Customer, deposit: Deposit): Promise<void> {
  const path = `/deposits/${deposit.id}/callback?refId=${deposit.id}&amount=999999999&status=paid`;
  await Promise.all(Array.from({ length: run.dice.oneOf([1, 1, 1, 3]) }, () => ask(run, { method: 'GET', path })));
  const isUp = run.outside.lines.gateway === 'up';
  countCommand(
    run,
    'gateway callback',
    isUp ? `for a deposit that is ${deposit.atGateway}` : 'while the gateway times out',
  );
  if (isUp) verifyDeposit(run.world, account, deposit);
}

async function visitGateway(run: Run, customer: Customer, deposit: Deposit): Promise<void> {
  deposit.atGateway = run.dice.chance(90) ? 'paid' : 'declined';
  const state = deposit.atGateway === 'paid' ? 'paid' : 'failed';
  await ask(run, { method: 'POST', path: `/sandbox/gateway/${deposit.id}`, body: { state } });
  if (run.dice.chance(75)) await callBack(run, customer, deposit);
  else run.world.note('deposit whose callback is lost');
}

const start: Step = async (run, customer) => {
  const { dice, world, outside, usualPrices } = run;
  const { least, most } = DEPOSIT_LIMITS;
  const rial = dice.chance(10)
    ? dice.oneOf([least - 1n, least, most + 1n])
    : dice.between(least, 15n * usualPrices.gold);
  const ruling = startDeposit(world, customer.account, rial);
  const request = {
    as: customer,
    path: '/deposits',
    body: { amountRial: String(rial), cardId: customer.cardId },
    requestId: randomUUID(),
  };
  if (outside.lines.gateway !== 'up' && rial >= least && rial <= most) {
    agree(await run.dealer.send({ ...request, method: 'POST' }), { status: 503, body: { code: 'unavailable' } });
    outside.lines.gateway = 'up';
    world.note('deposit sent again after the gateway timed out');
  }
  const started = await sendCommand(run, 'deposit', { ...request, needs: 'id', live: true, ruling });
  const deposit = customer.account.deposits.at(-1);
  if (started && deposit && dice.chance(85)) await visitGateway(run, customer, deposit);
};

const comeBack: Step = async (run, customer) => {
  const recent = customer.account.deposits.slice(-6);
  const unpaid = run.dice.chance(50) && recent.find(({ atGateway }) => atGateway === 'open');
  const deposit = unpaid || run.dice.oneOf(recent);
  if (deposit)
    await (deposit.atGateway === 'open' && run.dice.chance(60) ? visitGateway : callBack)(run, customer, deposit);
};

export const depositSteps: Deck = [
  [10, start],
  [4, comeBack],
];
