import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Day } from '../calendar/index.ts';
import { fromGrams, type Metal, type Milligrams, metals } from '../money/index.ts';
import { leafNode, parentNode, type SumNode } from './sum-tree.ts';

export interface Statement {
  date: Day;
  takenAt: string;
  items: {
    metal: Metal;
    owedGrams: string;
    heldGrams: string;
    root: string;
    bars: { serial: string | null; grams: string; receipt: string }[];
  }[];
  /** The head of the hash chain over all postings up to `sealedUntil`. */
  seal: string;
  sealedUntil: string;
  publicKey: string;
  signature: string;
}

export interface Proof {
  statement: Statement;
  customerId: string;
  /** A balance is split into parts, each a leaf of its own. Sums are milligrams. */
  parts: { metal: Metal; salt: string; sum: string; path: { hash: string; sum: string; onLeft: boolean }[] }[];
}

export type Verdict =
  | { ok: true; counted: Record<Metal, Milligrams> }
  | { ok: false; fault: 'signature' | 'customer' | 'tree' | 'shortfall' };

/** The bytes that are signed: every figure, in a fixed order that does not depend on how the JSON was written. */
function statementBytes({
  date,
  takenAt,
  items,
  seal,
  sealedUntil,
}: Omit<Statement, 'publicKey' | 'signature'>): Uint8Array {
  const figures = items.map(({ metal, owedGrams, heldGrams, root, bars }) => [
    metal,
    owedGrams,
    heldGrams,
    root,
    bars.map(({ serial, grams, receipt }) => [serial, grams, receipt]),
  ]);
  return utf8ToBytes(JSON.stringify(['goldsilver reserves 1', date, takenAt, figures, seal, sealedUntil]));
}

export function publicKeyOf(secretKey: Uint8Array): string {
  return bytesToHex(ed25519.getPublicKey(secretKey));
}

export function signStatement(figures: Omit<Statement, 'publicKey' | 'signature'>, secretKey: Uint8Array): Statement {
  return {
    ...figures,
    publicKey: publicKeyOf(secretKey),
    signature: bytesToHex(ed25519.sign(statementBytes(figures), secretKey)),
  };
}

function isSigned(statement: Statement): boolean {
  const wellFormed = /^[\da-f]{128}$/.test(statement.signature) && /^[\da-f]{64}$/.test(statement.publicKey);
  return (
    wellFormed &&
    ed25519.verify(hexToBytes(statement.signature), statementBytes(statement), hexToBytes(statement.publicKey))
  );
}

const portableSha256 = (text: string): string => bytesToHex(sha256(utf8ToBytes(text)));

/** Undefined for a malformed or negative node, which could hide other customers' balances. */
function rootOf(
  { metal, salt, sum, path }: Proof['parts'][number],
  { statement, customerId }: Proof,
): SumNode | undefined {
  const wellFormed =
    /^\d+$/.test(sum) &&
    /^[\da-f]+$/.test(salt) &&
    path.every((step) => /^\d+$/.test(step.sum) && /^[\da-f]{64}$/.test(step.hash));
  if (!wellFormed) return undefined;
  return path.reduce(
    (node, step) => {
      const other = { hash: step.hash, sum: BigInt(step.sum) };
      return step.onLeft ? parentNode(other, node, portableSha256) : parentNode(node, other, portableSha256);
    },
    leafNode({ date: statement.date, metal, customerId, salt, sum: BigInt(sum) }, portableSha256),
  );
}

/** Proves that the customer was counted in the signed total, and that the stated holding covers it. It needs no server. */
export function verifyProof(proof: Proof, expected: { customerId?: string; publicKey?: string } = {}): Verdict {
  const { statement, parts } = proof;
  // While the dealer changes keys there are two, separated by a comma.
  const isTrusted = !expected.publicKey || expected.publicKey.split(/\s*,\s*/).includes(statement.publicKey);
  if (!isSigned(statement) || !isTrusted) return { ok: false, fault: 'signature' };
  if (expected.customerId && expected.customerId !== proof.customerId) return { ok: false, fault: 'customer' };
  if (statement.items.map(({ metal }) => metal).join() !== metals.join()) return { ok: false, fault: 'tree' };
  // The same leaf shown twice would count twice.
  if (new Set(parts.map(({ metal, salt }) => metal + salt)).size < parts.length) return { ok: false, fault: 'tree' };

  const counted = { gold: 0n, silver: 0n };
  for (const part of parts) {
    const [item, root] = [statement.items.find(({ metal }) => metal === part.metal), rootOf(part, proof)];
    if (!item || root?.hash !== item.root || root.sum !== fromGrams(item.owedGrams))
      return { ok: false, fault: 'tree' };
    counted[part.metal] += BigInt(part.sum);
  }
  return statement.items.some(({ owedGrams, heldGrams }) => fromGrams(heldGrams) < fromGrams(owedGrams))
    ? { ok: false, fault: 'shortfall' }
    : { ok: true, counted };
}
