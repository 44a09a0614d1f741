import type { Proof, Verdict } from '@goldsilver/domain/reserves';
import { api } from '~/api/client';

/** The phone does the arithmetic itself. A store build can also pin the dealer's key, at build time. */
export async function checkOwnProof(customerId: string): Promise<{ proof: Proof; verdict: Verdict }> {
  const [proof, { verifyProof }] = await Promise.all([
    api.get('/reserves/proof'),
    import('@goldsilver/domain/reserves'),
  ]);
  return { proof, verdict: verifyProof(proof, { customerId, publicKey: process.env.EXPO_PUBLIC_RESERVES_KEY }) };
}
