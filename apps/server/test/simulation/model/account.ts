import { grams, halfUp, type Metal, metals, percent, total, valueAt } from './arithmetic.ts';
import type { Account, Delivery, Facility, HistoryRow, Order, World } from './world.ts';

export const DELIVERY_FEE = 1_500_000n;

export const isResting = ({ status }: Order): boolean => status === 'open' || status === 'partial';
export const isUnshipped = ({ state }: Delivery): boolean => state === 'requested' || state === 'preparing';
export const owedOn = ({ instalments }: Facility): bigint => total(instalments.map(({ owed }) => owed));

export function emptyAccount(): Account {
  const holding = { mg: 0n, cost: 0n, realised: 0n, commission: 0n };
  return {
    rial: 0n,
    holdings: { gold: { ...holding }, silver: { ...holding } },
    history: [],
    orders: [],
    deposits: [],
    withdrawals: [],
    transfers: [],
    facilities: [],
    storeOrders: [],
    deliveries: [],
  };
}

function lockedRial({ orders, withdrawals, deliveries }: Account): bigint {
  return total([
    ...orders.filter(isResting).map((order) => order.lockedRial),
    ...withdrawals.filter(({ state }) => state === 'queued').map(({ rial }) => rial),
    ...deliveries.filter(isUnshipped).map(() => DELIVERY_FEE),
  ]);
}

function lockedMetal({ orders, transfers, deliveries, facilities }: Account, metal: Metal): bigint {
  const locks = [
    ...orders.filter((order) => isResting(order) && order.side === 'sell'),
    ...transfers.filter(({ state }) => state === 'pending'),
    ...deliveries.filter(isUnshipped),
    ...facilities.map((facility) => ({ metal: facility.metal, mg: facility.lockedMg })),
  ];
  return total(locks.filter((lock) => lock.metal === metal).map(({ mg }) => mg));
}

export const freeRial = (account: Account): bigint => account.rial - lockedRial(account);

export function freeMetal(account: Account, metal: Metal): bigint {
  return account.holdings[metal].mg - lockedMetal(account, metal);
}

export function addMetal({ holdings }: Account, metal: Metal, mg: bigint, cost: bigint): void {
  holdings[metal].mg += mg;
  holdings[metal].cost += cost;
}

/** Whatever leaves takes its share of the holding's cost, which is returned. */
export function removeMetal(account: Account, metal: Metal, mg: bigint): bigint {
  const holding = account.holdings[metal];
  const cost = halfUp(holding.cost * mg, holding.mg);
  addMetal(account, metal, -mg, -cost);
  return cost;
}

export function record(account: Account, row: HistoryRow): HistoryRow {
  account.history.push(row);
  return row;
}

export function portfolioView({ quotes }: World, account: Account): object {
  const value = (metal: Metal): bigint => valueAt(account.holdings[metal].mg, quotes[metal].sell);
  const [assets, debt] = [account.rial + total(metals.map(value)), total(account.facilities.map(owedOn))];
  return {
    totalRial: String(assets),
    debtRial: String(debt),
    netWorthRial: String(assets - debt),
    wallet: { balanceRial: String(account.rial), lockedRial: String(lockedRial(account)) },
    holdings: metals.map((metal) => {
      const { mg, cost, realised, commission } = account.holdings[metal];
      const profit = value(metal) - cost;
      return {
        metal,
        grams: grams(mg),
        lockedGrams: grams(lockedMetal(account, metal)),
        valueRial: String(value(metal)),
        costRial: String(cost),
        avgCostPerGram: mg ? Number(halfUp(cost * 1_000n, mg)) : null,
        profitRial: String(profit),
        profitPercent: cost ? percent(profit, cost) : null,
        realisedProfitRial: String(realised),
        commissionRial: String(commission),
        netProfitRial: String(profit + realised - commission),
      };
    }),
  };
}

export function historyView(
  { quotes }: World,
  { type, status, rial, metal, mg, price, commission }: HistoryRow,
): object {
  return {
    type,
    status,
    amountRial: rial?.toString() ?? null,
    metal: metal ?? null,
    grams: mg ? grams(mg) : null,
    price: price ? Number(price) : null,
    commissionRial: commission?.toString() ?? null,
    changePercent: metal && price ? percent(quotes[metal].sell - price, price) : null,
  };
}
