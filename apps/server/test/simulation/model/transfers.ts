import { addMetal, freeMetal, record, removeMetal } from './account.ts';
import { grams, type Metal, valueAt } from './arithmetic.ts';
import type { Account, Ruling, Transfer, World } from './world.ts';

export function startTransfer(world: World, account: Account, metal: Metal, mg: bigint): Ruling {
  return {
    refusals: { insufficient_metal: mg > freeMetal(account, metal) },
    apply(id) {
      const row = record(account, {
        type: 'transferOut',
        status: 'pending',
        metal,
        mg,
        price: world.quotes[metal].sell,
      });
      const transfer: Transfer = { id, metal, mg, state: 'pending', row };
      account.transfers.push(transfer);
      return transferView(transfer);
    },
  };
}

/** A transfer stays locked until the provider has said what became of it. `told` is what it has said, by transfer. */
export function followTransfers(world: World, told: Map<string, 'done' | 'refused'>): void {
  for (const account of world.accounts)
    for (const transfer of account.transfers.filter(({ state }) => state === 'pending')) {
      const answer = told.get(transfer.id ?? '');
      world.note(`transfer ${answer ?? 'left locked by a time-out'}`);
      if (!answer) continue;
      if (answer === 'done') removeMetal(account, transfer.metal, transfer.mg);
      transfer.state = answer === 'done' ? 'done' : 'failed';
      transfer.row.status = answer === 'done' ? 'settled' : 'failed';
    }
}

/** Each is credited once, at the sell price, as soon as the vault backs it. */
export function receiveTransfers(world: World): void {
  for (const arrival of world.arrivals) {
    const { account, metal, mg, credited } = arrival;
    if (credited || mg > world.unsold[metal]) continue;
    const price = world.quotes[metal].sell;
    arrival.credited = true;
    world.unsold[metal] -= mg;
    addMetal(account, metal, mg, valueAt(mg, price));
    const row = record(account, { type: 'transferIn', status: 'settled', metal, mg, price });
    account.transfers.push({ metal, mg, state: 'done', row });
    world.note('transfer in credited');
  }
}

export function transferView({ id, state, metal, mg }: Transfer): object {
  return { id, state, metal, grams: grams(mg) };
}
