import { formatGrams, metalName } from '@goldsilver/domain/format';
import type { Feature } from '../feature.ts';
import { vaultMovement } from './move-metal.ts';
import { readCover } from './read-cover.ts';
import { routes } from './routes.ts';
import { lowStock, silverFineness } from './settings.ts';
import { books, migrations } from './tables.ts';

export { barsInVault, findBarsNamedIn } from './bars.ts';
export { moveMetal, recordMovement, releaseFromCustody } from './move-metal.ts';
export { readCover } from './read-cover.ts';
export { coverSchema, coverView, purityColumn, weightColumn } from './routes.ts';
export { finenessOf } from './settings.ts';

export const vault: Feature = {
  name: 'vault',
  migrations,
  routes,
  books,
  approvals: [vaultMovement],
  settings: [silverFineness, ...Object.values(lowStock)],
  alerts: async ({ db, settings }) =>
    (await readCover(db))
      .filter(({ metal, free }) => free < settings.get(lowStock[metal]))
      .map(({ metal, free }) => ({
        name: 'vault_low',
        page: 'vault',
        text: {
          en: `Only ${formatGrams(free, 'en')} of ${metal} is left to sell.`,
          fa: `فقط ${formatGrams(free, 'fa')} ${metalName(metal, 'fa')} برای فروش مانده است.`,
        },
      })),
};
