import { MINUTE_MS } from '@goldsilver/domain/calendar';
import pMap from 'p-map';
import { systemCaller } from '../../ledger/index.ts';
import { getOwned } from '../../platform/api/own-routes.ts';
import type { Db } from '../../platform/database/tables.ts';
import { firstIdAt } from '../../platform/ids.ts';
import type { Job } from '../../platform/jobs.ts';
import { ignoreRefusal } from '../../platform/refusal.ts';
import type { Payment, PaymentGateway, Verdict } from '../../providers/index.ts';
import type { Services } from '../feature.ts';
import { creditDeposit, failDeposit } from './conclude-deposit.ts';
import { gatewayOf } from './read-deposit.ts';
import { claimReceipt, forgetReceipt, receiptsToVerify } from './receipts.ts';
import type { Deposit } from './tables.ts';

/** A deposit that no gateway opened was never shown to the payer. */
const UNOPENED_MINUTES = 30;
/** A gateway can call an abandoned payment open for ever. */
const ABANDONED_MINUTES = 24 * 60;
const AT_ONCE = 8;

/** Gateways mask in different ways, so each digit that both show must agree, and the last four must be shown. */
function isSameCard(ours: string, theirs: string): boolean {
  const masked = theirs.replace(/[\s-]/g, '');
  return (
    masked.length === ours.length &&
    masked.endsWith(ours.slice(-4)) &&
    [...masked].every((digit, index) => !/\d/.test(digit) || ours[index] === '*' || ours[index] === digit)
  );
}

async function flag(db: Db, id: string, problem: Deposit['problem'], receipt?: string): Promise<void> {
  await db
    .updateTable('deposits')
    .set({ problem, claimed_receipt: receipt })
    .where('id', '=', id)
    .where('status', '<>', 'settled')
    .execute();
}

/** Money that the gateway has taken is credited if it is what was asked for, and otherwise goes to an operator. */
async function acceptPayment(
  { db, runner }: Services,
  { id, user_id: userId, card_id, amount_rial }: Deposit,
  { receipt, amountRial, maskedCard }: Extract<Verdict, { state: 'paid' }>,
): Promise<void> {
  const card = await getOwned(db, 'bank_cards', card_id);
  if (amountRial !== amount_rial) await flag(db, id, 'wrong_amount', receipt);
  else if (!isSameCard(card.masked, maskedCard)) await flag(db, id, 'wrong_card', receipt);
  else await runner.run(creditDeposit, { id, userId, receipt }, systemCaller()).catch(ignoreRefusal);
}

async function verifyPayment(
  services: Services,
  deposit: Deposit,
  gateway: PaymentGateway,
  payment: Payment,
): Promise<Verdict['state']> {
  const { db } = services;
  const verdict = await gateway.verify(payment);
  if (verdict.state === 'wrong_amount') await flag(db, deposit.id, 'wrong_amount');
  // The gateway's spelling of the receipt is claimed too, since it may know one payment by several.
  else if (verdict.state === 'paid' && (await claimReceipt(db, deposit.id, gateway.name, verdict.receipt)))
    await acceptPayment(services, deposit, verdict);
  else {
    if (payment.receipt) await forgetReceipt(db, deposit.id, payment.receipt);
    return verdict.state === 'failed' ? 'failed' : 'open';
  }
  return verdict.state;
}

/** Asks the gateway, and acts on its answer alone. It throws while the outcome is unknown, and is safe to repeat. */
export async function settleDeposit(
  services: Services,
  deposit: Deposit,
  callback: Record<string, unknown> = {},
): Promise<void> {
  const { db, clock, runner } = services;
  const { id, user_id: userId, token, amount_rial: amountRial } = deposit;
  const isOlderThan = (minutes: number): boolean =>
    clock.now().getTime() - deposit.created_at.getTime() > minutes * MINUTE_MS;
  const fail = (): Promise<unknown> => runner.run(failDeposit, { id, userId }, systemCaller()).catch(ignoreRefusal);
  const gateway = gatewayOf(services, deposit);
  if (!token && isOlderThan(UNOPENED_MINUTES)) await fail();
  if (!token || !gateway || deposit.status === 'settled') return;

  // Verifying takes the money. The receipt is stored first, so that the sweep can finish whatever is cut short.
  const receipts = gateway.receiptIn ? await receiptsToVerify(db, id, gateway.name, gateway.receiptIn(callback)) : [];
  const states = await pMap(
    receipts.length > 0 ? receipts : [undefined],
    (receipt) => verifyPayment(services, deposit, gateway, { token, amountRial, receipt }),
    { concurrency: AT_ONCE, stopOnError: false },
  );
  const isUnpaid = !deposit.problem && states.every((state) => state === 'open');
  if (states.includes('failed') || (isUnpaid && isOlderThan(gateway.expiresAfterMinutes ?? ABANDONED_MINUTES)))
    await fail();
}

/** Payers close the browser before it comes back, so every open deposit is asked about, as is a receipt that came late. */
export const sweepDeposits: Job<Services> = {
  name: 'deposits.sweep',
  everySeconds: 60,
  async run(services) {
    const { db, clock, log } = services;
    const deposits = db.selectFrom('deposits').selectAll().where('problem', 'is', null).orderBy('id', 'desc');
    const open = await deposits.where('status', '=', 'pending').execute();
    const paidLate = await deposits
      .where('status', '=', 'failed')
      .where('id', '>=', firstIdAt(new Date(clock.now().getTime() - ABANDONED_MINUTES * MINUTE_MS)))
      .where(({ exists, selectFrom }) =>
        exists(selectFrom('deposit_receipts').select('deposit_id').whereRef('deposit_id', '=', 'deposits.id')),
      )
      .execute();
    await pMap(
      [...open, ...paidLate],
      (deposit) => settleDeposit(services, deposit).catch((err) => log.warn({ err }, 'a deposit is still unknown')),
      { concurrency: AT_ONCE },
    );
  },
};
