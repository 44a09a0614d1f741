import type { Db } from '../../platform/database/tables.ts';
import type { GatewayName } from '../../providers/index.ts';

/** One payment has one receipt. Forged ones pile up only while the gateway is silent, and each costs a call. */
const MOST_UNANSWERED = 5;

/** A receipt belongs to the first deposit that names it, so that it cannot be credited to one and refunded from another. */
export async function claimReceipt(db: Db, depositId: string, gateway: GatewayName, receipt: string): Promise<boolean> {
  const owner = await db
    .insertInto('deposit_receipts')
    .values({ gateway, receipt, deposit_id: depositId })
    .onConflict((conflict) => conflict.columns(['gateway', 'receipt']).doUpdateSet({ receipt }))
    .returning('deposit_id')
    .executeTakeFirstOrThrow();
  return owner.deposit_id === depositId;
}

async function listReceipts(db: Db, depositId: string): Promise<string[]> {
  const rows = await db.selectFrom('deposit_receipts').select('receipt').where('deposit_id', '=', depositId).execute();
  return rows.map(({ receipt }) => receipt);
}

/** Stores a callback's receipt, and gives all the deposit's. One past the limit is never verified, so the bank refunds it. */
export async function receiptsToVerify(
  db: Db,
  depositId: string,
  gateway: GatewayName,
  named?: string,
): Promise<string[]> {
  if (named)
    await db.transaction().execute(async (trx) => {
      await trx.selectFrom('deposits').select('id').where('id', '=', depositId).forNoKeyUpdate().execute();
      if ((await listReceipts(trx, depositId)).length < MOST_UNANSWERED)
        await claimReceipt(trx, depositId, gateway, named);
    });
  return listReceipts(db, depositId);
}

export async function forgetReceipt(db: Db, depositId: string, receipt: string): Promise<void> {
  await db.deleteFrom('deposit_receipts').where('deposit_id', '=', depositId).where('receipt', '=', receipt).execute();
}
