import { readFile } from 'node:fs/promises';
import { toGrams } from '@goldsilver/domain/money';
import { verifyProof } from '@goldsilver/domain/reserves';
import { proofSchema } from '../features/reserves/index.ts';
import { parseOrRefuse } from '../platform/api/validate.ts';

const faults = {
  signature: 'the statement is not signed by that key',
  customer: "it is another customer's proof",
  tree: 'the balance is not in the published total',
  shortfall: 'the statement owes more metal than it holds',
};

export async function verifyProofFile(file: string, expected: { key?: string; customer?: string }): Promise<void> {
  const proof = parseOrRefuse(proofSchema, JSON.parse(await readFile(file, 'utf8')));
  const verdict = verifyProof(proof, { publicKey: expected.key, customerId: expected.customer });
  if (!verdict.ok) throw new Error(`The proof fails: ${faults[verdict.fault]}.`);
  const { date, publicKey } = proof.statement;
  console.log(
    `Customer ${proof.customerId} was counted on ${date} with ${toGrams(verdict.counted.gold)} g of gold and ${toGrams(verdict.counted.silver)} g of silver.\nSigned by ${publicKey}`,
  );
  if (!expected.key)
    console.log("Anyone can sign a statement. Give the dealer's published key with --key to check who did.");
}
