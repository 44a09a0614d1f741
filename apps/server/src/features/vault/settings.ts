import type { Metal } from '@goldsilver/domain/money';
import { setting } from '../../platform/setting-kinds.ts';
import type { Setting, Settings } from '../../platform/settings.ts';

const GOLD_FINENESS = 750;

export const silverFineness: Setting<'999' | '925'> = {
  ...setting.choice(
    'vault.silverFineness',
    { en: 'Fineness of held silver', fa: 'عیار نقرهٔ نگهداری‌شده' },
    ['999', '925'],
    { needsConfirming: true },
  ),
  async fixed(db) {
    const moved = await db
      .selectFrom('vault_movements')
      .select('id')
      .where('metal', '=', 'silver')
      .limit(1)
      .executeTakeFirst();
    return (
      moved && {
        en: 'The fineness was fixed when silver first entered the vault.',
        fa: 'عیار با نخستین ورود نقره به خزانه قطعی شده است.',
      }
    );
  },
};

export const lowStock = {
  gold: setting.grams(
    'vault.goldWarningGrams',
    { en: 'Warn when free gold is under', fa: 'هشدار کمبود طلای آزاد' },
    '500',
    { money: false },
  ),
  silver: setting.grams(
    'vault.silverWarningGrams',
    { en: 'Warn when free silver is under', fa: 'هشدار کمبود نقرهٔ آزاد' },
    '10000',
    { money: false },
  ),
};

/** Parts per thousand of the grams that customers hold. */
export function finenessOf(metal: Metal, settings: Settings): number {
  return metal === 'gold' ? GOLD_FINENESS : Number(settings.get(silverFineness));
}
