import { MINUTE_MS } from '@goldsilver/domain/calendar';
import { formatRial } from '@goldsilver/domain/format';
import pMap from 'p-map';
import { defineCommand, line, systemCaller } from '../../ledger/index.ts';
import type { Db } from '../../platform/database/tables.ts';
import type { Job } from '../../platform/jobs.ts';
import { alreadyDecided, ignoreRefusal, notFound } from '../../platform/refusal.ts';
import type { PaymentGateway } from '../../providers/index.ts';
import type { Services } from '../feature.ts';
import type { Deposit } from './tables.ts';

/** A deposit that no gateway opened was never shown to the payer. */
const UNOPENED_MINUTES = 30;
const AT_ONCE = 8;

export function getDeposit(db: Db, id: string): Promise<Deposit> {
  return db.selectFrom('deposits').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

export function gatewayOf({ providers }: Services, deposit: Deposit): PaymentGateway | undefined {
  return providers.gateways.find(({ name }) => name === deposit.gateway);
}

/** Even a deposit given up as failed is credited once the gateway has verified it, since the money was taken. */
const creditDeposit = defineCommand<{ id: string; userId: string; receipt: string }, Deposit, null>({
  name: 'deposits.credit',
  guard: 'verified',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getDeposit(db, input.id),
  decide({ id, userId, receipt }, { loaded: { status, amount_rial }, changes, now }) {
    if (status === 'settled') return alreadyDecided();
    changes.post('deposit', [line.wallet(userId, amount_rial), line.dealer('gateway', 'rial', -amount_rial)]);
    changes.update('deposits', { id }, { status: 'settled', receipt, problem: null, settled_at: now });
    changes.conclude(id, 'settled');
    const body = {
      en: `${formatRial(amount_rial, 'en')} is in your wallet.`,
      fa: `${formatRial(amount_rial, 'fa')} به کیف پول شما واریز شد.`,
    };
    changes.notify({
      userId,
      kind: 'deposits',
      title: { en: 'Deposit received', fa: 'واریز انجام شد' },
      body,
      link: `/deposits/${id}`,
    });
    return null;
  },
});

export const failDeposit = defineCommand<
  { id: string; userId: string; reason?: string },
  Deposit,
  Record<string, never>
>({
  name: 'deposits.fail',
  guard: 'verified',
  customers: ({ userId }) => [userId],
  load: (db, [{ input }]) => getDeposit(db, input.id),
  decide(input, { loaded, changes }) {
    if (loaded.status !== 'pending') return alreadyDecided();
    changes.update('deposits', { id: input.id }, { status: 'failed' });
    changes.conclude(input.id, 'failed');
    changes.audit = { before: { status: 'pending', problem: loaded.problem }, after: { ...input, status: 'failed' } };
    return {};
  },
});

export async function isReceiptSpent(db: Db, { gateway }: Deposit, receipt: string): Promise<boolean> {
  return (
    (await db
      .selectFrom('deposits')
      .select('id')
      .where('gateway', '=', gateway)
      .where('receipt', '=', receipt)
      .executeTakeFirst()) !== undefined
  );
}

/** Gateways mask in different ways, so each digit that both show must agree, and the last four must be shown. */
function isSameCard(ours: string, theirs: string): boolean {
  const masked = theirs.replace(/[\s-]/g, '');
  return (
    masked.length === ours.length &&
    masked.endsWith(ours.slice(-4)) &&
    [...masked].every((digit, index) => !/\d/.test(digit) || ours[index] === '*' || ours[index] === digit)
  );
}

/** Asks the gateway, and acts on its answer alone. It throws while the outcome is unknown, and is safe to repeat. */
export async function settleDeposit(
  services: Services,
  deposit: Deposit,
  claimedReceipt = deposit.claimed_receipt ?? undefined,
): Promise<void> {
  const { db, clock, runner } = services;
  const { id, user_id: userId, token, amount_rial: amountRial } = deposit;
  const isOlderThan = (minutes: number): boolean =>
    clock.now().getTime() - deposit.created_at.getTime() > minutes * MINUTE_MS;
  const fail = (): Promise<unknown> => runner.run(failDeposit, { id, userId }, systemCaller()).catch(ignoreRefusal);
  const gateway = gatewayOf(services, deposit);
  if (deposit.status === 'settled' || (token && !gateway)) return;
  if (!token || !gateway) return void (isOlderThan(UNOPENED_MINUTES) && (await fail()));

  const receipt = claimedReceipt && !(await isReceiptSpent(db, deposit, claimedReceipt)) ? claimedReceipt : undefined;
  const verdict = await gateway.verify({ token, amountRial, receipt }).catch(async (error) => {
    if (receipt) await db.updateTable('deposits').set({ claimed_receipt: receipt }).where('id', '=', id).execute();
    throw error;
  });
  const flag = (problem: Deposit['problem']): Promise<unknown> =>
    db
      .updateTable('deposits')
      .set({ problem, claimed_receipt: receipt ?? null })
      .where('id', '=', id)
      .where('status', '<>', 'settled')
      .execute();

  if (verdict.state === 'paid') {
    const card = await db
      .selectFrom('bank_cards')
      .select('masked')
      .where('id', '=', deposit.card_id)
      .executeTakeFirstOrThrow();
    if (verdict.amountRial !== amountRial) await flag('wrong_amount');
    else if (!isSameCard(card.masked, verdict.maskedCard)) await flag('wrong_card');
    else await runner.run(creditDeposit, { id, userId, receipt: verdict.receipt }, systemCaller()).catch(ignoreRefusal);
  } else if (verdict.state === 'wrong_amount') await flag('wrong_amount');
  else if (
    verdict.state === 'failed' ||
    (!deposit.problem && isOlderThan(gateway.expiresAfterMinutes ?? Number.POSITIVE_INFINITY))
  )
    await fail();
}

/** Payers close the browser before it comes back, so every open deposit is asked about. */
export const sweepDeposits: Job<Services> = {
  name: 'deposits.sweep',
  everySeconds: 60,
  async run(services) {
    const open = await services.db
      .selectFrom('deposits')
      .selectAll()
      .where('status', '=', 'pending')
      .where('problem', 'is', null)
      .orderBy('id', 'desc')
      .execute();
    await pMap(
      open,
      (deposit) =>
        settleDeposit(services, deposit).catch((err) => services.log.warn({ err }, 'a deposit is still unknown')),
      { concurrency: AT_ONCE },
    );
  },
};
