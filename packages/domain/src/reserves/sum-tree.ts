import type { Day } from '../calendar/index.ts';
import type { Metal, Milligrams } from '../money/index.ts';

/** SHA-256 of UTF-8 text, in hex. The server passes a native one, and the phone a portable one. */
export type Sha256 = (text: string) => string;

export interface SumNode {
  hash: string;
  sum: Milligrams;
}

export interface Leaf {
  date: Day;
  metal: Metal;
  customerId: string;
  salt: string;
  sum: Milligrams;
}

/** Stands beside a node that has no neighbour. */
export const EMPTY_NODE: SumNode = { hash: '0'.repeat(64), sum: 0n };

/** Bound to one customer, day and metal, so that it cannot be shown to anyone else or on another day. */
export function leafNode({ date, metal, customerId, salt, sum }: Leaf, sha256: Sha256): SumNode {
  return { sum, hash: sha256(`leaf ${date} ${metal} ${customerId} ${salt} ${sum}`) };
}

/** Both sums are hashed, not only their total, so that weight cannot be shifted between the two sides. */
export function parentNode(left: SumNode, right: SumNode, sha256: Sha256): SumNode {
  return { sum: left.sum + right.sum, hash: sha256(`node ${left.hash} ${left.sum} ${right.hash} ${right.sum}`) };
}

/** The root of `nodes`, and the neighbours met on the way up from the one at `position`. */
export function climb(
  nodes: SumNode[],
  sha256: Sha256,
  position = 0,
): { root: SumNode; path: (SumNode & { onLeft: boolean })[] } {
  const path: (SumNode & { onLeft: boolean })[] = [];
  let level = nodes;
  for (let at = position; level.length > 1; at >>= 1) {
    const below = level;
    path.push({ ...(below[at ^ 1] ?? EMPTY_NODE), onLeft: at % 2 === 1 });
    level = Array.from({ length: Math.ceil(below.length / 2) }, (_, index) =>
      parentNode(below[2 * index] ?? EMPTY_NODE, below[2 * index + 1] ?? EMPTY_NODE, sha256),
    );
  }
  return { root: level[0] ?? EMPTY_NODE, path };
}
