import { freeRial } from '../model/account.ts';
import { least } from '../model/arithmetic.ts';
import {
  cancelWithdrawal,
  MAX_WITHDRAWAL,
  requestWithdrawal,
  returnWithdrawal,
  settleWithdrawal,
} from '../model/withdrawals.ts';
import type { Customer, Deck, Run, Step } from '../run.ts';
import { sendCommand } from '../send-command.ts';
import { propose } from './approvals.ts';

export async function withdraw(run: Run, customer: Customer, rial: bigint): Promise<void> {
  await sendCommand(run, 'withdrawal', {
    as: customer,
    path: '/withdrawals',
    needs: 'pin',
    body: { amountRial: String(rial), cardId: customer.cardId },
    ruling: requestWithdrawal(run.world, customer.account, rial),
  });
}

const request: Step = (run, customer) =>
  withdraw(run, customer, run.dice.upTo(least(freeRial(customer.account), MAX_WITHDRAWAL)));

const cancel: Step = async (run, customer) => {
  const withdrawal = run.dice.mostly(customer.account.withdrawals, ({ state }) => state === 'queued');
  if (!withdrawal) return;
  const path = `/withdrawals/${withdrawal.id}/cancel`;
  await sendCommand(run, 'cancel withdrawal', {
    as: customer,
    path,
    needs: 'id',
    ruling: cancelWithdrawal(withdrawal),
  });
};

const settle: Step = async (run, { account }) => {
  const withdrawal = run.dice.mostly(account.withdrawals, ({ state }) => state === 'sentToPaya');
  if (!withdrawal) return;
  const path = `/operator/withdrawals/${withdrawal.id}/settle`;
  await sendCommand(run, 'settle Paya row', {
    as: run.operators[0],
    path,
    needs: 'id',
    ruling: settleWithdrawal(withdrawal),
  });
};

const bankReturns: Step = async (run, { account }) => {
  const withdrawal = run.dice.mostly(
    account.withdrawals.slice(-4),
    ({ state }) => state === 'sentToPaya' || state === 'settled',
  );
  if (!withdrawal) return;
  const rule = (): ReturnType<typeof returnWithdrawal> => returnWithdrawal(run.world, account, withdrawal);
  const command = { path: `/operator/withdrawals/${withdrawal.id}/return`, body: { reason: 'Closed account' } };
  await propose(run, 'propose Paya return', command, rule, rule().refusals);
};

export const withdrawalSteps: Deck = [
  [12, request],
  [5, cancel],
  [7, settle],
  [2, bankReturns],
];
