import { available, costRemoved, type Metal, type Milligrams } from '@goldsilver/domain/money';
import type { AuditEvent } from '../platform/audit.ts';
import { newId } from '../platform/ids.ts';
import type { Refusal } from '../platform/refusal.ts';
import type { Account, Asset, Basis, Line } from './accounts.ts';
import type { Balances, Holding } from './balances.ts';
import type { LockedBooks, TotalKey } from './locked-books.ts';
import type { EntryKind } from './names.ts';
import { insufficientFunds, insufficientMetal, vaultShort } from './refusals.ts';
import type { TransactionRow, TransactionStatus } from './tables.ts';
import { Writes } from './writes.ts';

type NewTransaction = Pick<TransactionRow, 'id' | 'user_id' | 'type' | 'status'> & Partial<TransactionRow>;

function moveHolding(
  holding: Holding,
  amount: Milligrams,
  { costRial, proceedsRial, commissionRial = 0n }: Basis,
): Holding {
  const costChange = amount > 0n ? costRial : -costRemoved(holding, -amount);
  if (costChange === undefined) throw new Error('Metal entered a holding without a cost');
  return {
    balance: holding.balance + amount,
    locked: holding.locked,
    costRial: holding.costRial + costChange,
    realisedRial: holding.realisedRial + (proceedsRial === undefined ? 0n : proceedsRial + costChange),
    commissionRial: holding.commissionRial + commissionRial,
  };
}

function add(amounts: Map<TotalKey, bigint>, key: TotalKey, amount: bigint): void {
  amounts.set(key, (amounts.get(key) ?? 0n) + amount);
}

/** One call's draft of the books. What it reads includes what it has changed; nothing counts until `keep`. */
export class Changes extends Writes {
  /** What the audit log says of an operator's command. Without it: the customer as subject, and the answer as `after`. */
  audit: Pick<AuditEvent, 'subjectId' | 'before' | 'after'> = {};
  readonly #books: LockedBooks;
  readonly #balances = new Map<string, Balances>();
  readonly #totalChanges = new Map<TotalKey, bigint>();

  constructor(books: LockedBooks, now: Date) {
    super(now);
    this.#books = books;
  }

  newId(): string {
    return newId(this.now);
  }

  balances(userId: string): Readonly<Balances> {
    const balances = this.#balances.get(userId) ?? this.#books.customers.get(userId)?.current;
    if (!balances) throw new Error(`Customer ${userId} is not among those that this command locks`);
    return balances;
  }

  /** Accounts other than `free_metal` need `locksTotals`. */
  total(account: Account, asset: Asset): bigint {
    const key: TotalKey = `${account} ${asset}`;
    const read = this.#books.totals.get(key);
    if (read === undefined) throw new Error(`The total of ${key} is not locked`);
    return read + (this.#books.totalChanges.get(key) ?? 0n) + (this.#totalChanges.get(key) ?? 0n);
  }

  /** The refusal to return when the customer does not have `amount` free. */
  shortOf(userId: string, asset: Asset, amount: bigint): Refusal | undefined {
    const free = available(this.balances(userId)[asset]);
    if (amount <= free) return undefined;
    return asset === 'rial' ? insufficientFunds(amount, free) : insufficientMetal(asset, amount, free);
  }

  /** The backing rule: the refusal to return when the dealer does not have `milligrams` unsold in the vault. */
  vaultShortOf(metal: Metal, milligrams: Milligrams): Refusal | undefined {
    const free = this.total('free_metal', metal);
    return milligrams > free ? vaultShort(metal, free) : undefined;
  }

  /** Every lock needs a row that explains it, in a feature's `locks` query. */
  lock(userId: string, asset: Asset, amount: bigint): void {
    const balances = this.balances(userId);
    this.#balances.set(userId, {
      ...balances,
      [asset]: { ...balances[asset], locked: balances[asset].locked + amount },
    });
  }

  unlock(userId: string, asset: Asset, amount: bigint): void {
    this.lock(userId, asset, -amount);
  }

  /** One entry, which must sum to zero in each asset. An `entryId` must have been made in this same decision. */
  post(kind: EntryKind, lines: Line[], entryId: string = this.newId()): void {
    const sums = { rial: 0n, gold: 0n, silver: 0n };
    let index = 0;
    for (const { account, userId, asset, amount, basis = {} } of lines) {
      if (amount === 0n) continue;
      sums[asset] += amount;
      this.insert('postings', {
        entry_id: entryId,
        line: index++,
        at: this.now,
        kind,
        account,
        user_id: userId,
        asset,
        amount,
      });
      add(this.#totalChanges, `${account} ${asset}`, amount);
      if (userId === null) continue;
      const balances = { ...this.balances(userId) };
      if (asset !== 'rial') balances[asset] = moveHolding(balances[asset], amount, basis);
      else if (account === 'debt') balances.rial = { ...balances.rial, debt: balances.rial.debt - amount };
      else balances.rial = { ...balances.rial, balance: balances.rial.balance + amount };
      this.#balances.set(userId, balances);
    }
    if (sums.rial !== 0n || sums.gold !== 0n || sums.silver !== 0n)
      throw new Error(`The ${kind} entry does not balance`);
  }

  /** Adds a row to the customer's History. */
  record(transaction: NewTransaction): void {
    this.insert('transactions', {
      id: transaction.id,
      user_id: transaction.user_id,
      type: transaction.type,
      status: transaction.status,
      amount_rial: transaction.amount_rial,
      metal: transaction.metal,
      milligrams: transaction.milligrams,
      price: transaction.price,
      commission_rial: transaction.commission_rial,
      card_id: transaction.card_id,
      source_id: transaction.source_id,
      created_at: this.now,
    });
  }

  conclude(transactionId: string, status: TransactionStatus): void {
    this.update('transactions', { id: transactionId }, { status });
  }

  /** The runner's last step for an accepted call. Constraints check the same; this fails one call rather than its batch. */
  keep(batch: Writes): void {
    for (const [userId, { rial, gold, silver }] of this.#balances) {
      const broken =
        rial.debt < 0n || [rial, gold, silver].some(({ balance, locked }) => locked < 0n || locked > balance);
      if (broken) throw new Error(`A command would overdraw customer ${userId}`);
    }
    for (const [userId, customer] of this.#balances) {
      const locked = this.#books.customers.get(userId);
      if (locked) locked.current = customer;
    }
    for (const [key, amount] of this.#totalChanges) add(this.#books.totalChanges, key, amount);
    batch.append(this);
  }
}
