import { setImmediate as nextTurn } from 'node:timers/promises';

const ITEMS_A_TURN = 2_000;

/** A queue for work that needs much memory: each piece starts when the one before it has ended, however it ended. */
export function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
}

/** Like `forEach`, but a long list lets the process answer customers meanwhile. */
export async function eachInTurns<Item>(items: Item[], visit: (item: Item, index: number) => void): Promise<void> {
  for (const [index, item] of items.entries()) {
    if (index > 0 && index % ITEMS_A_TURN === 0) await nextTurn();
    visit(item, index);
  }
}
