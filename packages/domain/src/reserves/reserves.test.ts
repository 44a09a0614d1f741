import { hash } from 'node:crypto';
import { expect, test } from 'vitest';
import { toGrams } from '../money/index.ts';
import { climb, leafNode, signStatement, verifyProof } from './index.ts';

const sha256 = (text) => hash('sha256', text);

/** A proof from a dealer who builds and signs whatever tree suits them. */
function proofAmong(sums, heldGrams) {
  const { root, path } = climb(
    sums.map((sum, index) =>
      leafNode({ date: '2027-01-06', metal: 'gold', customerId: `c${index}`, salt: 'ab', sum }, sha256),
    ),
    sha256,
  );
  const items = ['gold', 'silver'].map((metal) => ({
    metal,
    owedGrams: toGrams(root.sum),
    heldGrams,
    root: root.hash,
    bars: [],
  }));
  const statement = signStatement(
    { date: '2027-01-06', takenAt: '', items, seal: '', sealedUntil: '' },
    new Uint8Array(32),
  );
  return {
    statement,
    customerId: 'c0',
    parts: [
      {
        metal: 'gold',
        salt: 'ab',
        sum: String(sums[0]),
        path: path.map((step) => ({ ...step, sum: String(step.sum) })),
      },
    ],
  };
}

test('an honest tree passes, and one that owes more than is held does not', () => {
  expect(verifyProof(proofAmong([5n, 7n, 1n], '0.013')).ok).toBe(true);
  expect(verifyProof(proofAmong([5n, 7n, 1n], '0.012')).fault).toBe('shortfall');
});

test('a negative leaf cannot hide a shortfall, though every hash agrees', () => {
  expect(verifyProof(proofAmong([5n, 7n, -9n], '0.003')).fault).toBe('tree');
});
