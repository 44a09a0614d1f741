import { invalidRequest } from '../../platform/refusal.ts';

/** About a hundred million guesses, by zxcvbn's estimate. */
const LEAST_SCORE = 3;
/** The estimate's cost grows quickly with length, and a password that is weak this far is weak. */
const JUDGED_LENGTH = 64;
const OWN_WORDS = ['gold', 'silver', 'goldsilver', 'trading', 'operator', 'console', 'tala', 'noghre', 'طلا', 'نقره'];

/** Refuses leaked passwords, keyboard runs, and the operator's or the product's own name, however they are dressed up. */
export async function requireStrongPassword(
  password: string,
  operator: { username: string; name: string },
): Promise<void> {
  const [{ ZxcvbnFactory }, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  const judge = new ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs, maxLength: JUDGED_LENGTH });
  if (judge.check(password, [operator.username, ...operator.name.split(' '), ...OWN_WORDS]).score >= LEAST_SCORE)
    return;
  throw invalidRequest('password', {
    en: 'That password is easy to guess. Use several unrelated words.',
    fa: 'این گذرواژه به‌آسانی حدس زده می‌شود. چند واژهٔ بی‌ربط را کنار هم بگذارید.',
  });
}
