import type { Metal, Milligrams, PricePerGram, Side, TradeFigures } from '@goldsilver/domain/money';
import { type Changes, line } from '../../ledger/index.ts';

export interface Deal extends TradeFigures {
  /** Made in this decision. It names the ledger entry and the History row. */
  id: string;
  userId: string;
  metal: Metal;
  side: Side;
  milligrams: Milligrams;
  price: PricePerGram;
  /** Null for a facility's purchase or sale. */
  orderId: string | null;
}

/** Swaps rials for metal between a customer and the dealer. The caller has checked the balances and the vault. */
export function postTrade(changes: Changes, deal: Deal): void {
  const { id, userId, metal, side, milligrams, price, valueRial, commissionRial, totalRial } = deal;
  const bought = side === 'buy' ? 1n : -1n;
  const basis = side === 'buy' ? { costRial: valueRial, commissionRial } : { proceedsRial: valueRial, commissionRial };
  changes.post(
    side,
    [
      line.wallet(userId, -bought * totalRial),
      line.dealer('trading', 'rial', bought * valueRial),
      line.dealer('commission', 'rial', commissionRial),
      line.holding(userId, metal, bought * milligrams, basis),
      line.dealer('free_metal', metal, -bought * milligrams),
    ],
    id,
  );
  changes.record({
    id,
    user_id: userId,
    type: side,
    status: 'settled',
    amount_rial: totalRial,
    metal,
    milligrams,
    price,
    commission_rial: commissionRial,
    source_id: deal.orderId,
  });
}
