// A few kilobytes that show today's prices while the app's own script is on its way. React then replaces them.
import type { Schemas } from '@goldsilver/client';
import { formatMoney } from '@goldsilver/domain/format';
import type { Preferences } from './state/preferences';

const labels = {
  gold: { fa: 'خرید هر گرم طلا', en: 'Buy a gram of gold' },
  silver: { fa: 'خرید هر گرم نقره', en: 'Buy a gram of silver' },
};

async function showPrices(): Promise<void> {
  const { language = 'fa', unit = 'rial' }: Partial<Preferences> =
    JSON.parse(localStorage.preferences ?? '{}').state ?? {};
  const { items }: Schemas['Prices'] = await (await fetch('/prices')).json();
  const place = document.getElementById('first-prices');
  if (!place) return;
  place.dir = language === 'fa' ? 'rtl' : 'ltr';
  place.textContent = items
    .filter(({ stale }) => !stale)
    .map(({ metal, buy }) => `${labels[metal][language]}\n${formatMoney(BigInt(buy), language, unit)}`)
    .join('\n\n');
}

// Offline there is nothing to show, and the app says so when it starts.
showPrices().catch(() => undefined);
