import { formatDigits, formatGrams, formatRial, type Language, metalName } from '@goldsilver/domain/format';
import { sum } from '@goldsilver/domain/money';
import type { MovementRequest } from './move-metal.ts';

const MOST_NAMED = 5;

function describeAlike(movements: MovementRequest[], language: Language): string {
  const [{ metal, direction }] = movements as [MovementRequest];
  function some(key: 'purity' | 'receipt' | 'serial'): string {
    const values = [...new Set(movements.flatMap((movement) => movement[key] ?? []))];
    return values.slice(0, MOST_NAMED).join(' / ') + (values.length > MOST_NAMED ? ' …' : '');
  }
  const weight = formatGrams(sum(movements.map(({ weightGrams }) => weightGrams)), language);
  const cost = formatRial(sum(movements.map(({ costRial }) => costRial)), language);
  const [name, purity] = [metalName(metal, language), formatDigits(some('purity'), language)];
  const [receipts, serials, isIn] = [some('receipt'), some('serial'), direction === 'in'];
  return language === 'fa'
    ? `${isIn ? 'ورود' : 'خروج'} ${weight} ${name} با عیار ${purity} ${isIn ? 'به' : 'از'} خزانه، به بهای ${cost}، رسید ${receipts}${serials && `، سریال ${serials}`}`
    : `${weight} of ${purity} ${name} ${isIn ? 'into' : 'out of'} the vault for ${cost}, receipt ${receipts}${serials && `, serial ${serials}`}`;
}

/** All that the second operator must check against the paperwork, the money included. */
export function describeMovements(movements: MovementRequest[], language: Language): string {
  return [...Map.groupBy(movements, ({ metal, direction }) => `${metal} ${direction}`).values()]
    .map((alike) => describeAlike(alike, language))
    .join(language === 'fa' ? '؛ ' : '; ');
}
