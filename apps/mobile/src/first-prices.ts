// Runs while the app's own script is on its way. A page from the server holds current prices, in Persian and rials.
// A page from the service worker holds none, and this fetches them.
import type { Preferences } from './state/preferences';
import { systemTextScale } from './ui/system-text-scale.web';
import { combinedScale, fontSizeAt, isCrowded, MOST_TITLE_SCALE, metrics, textSizes } from './ui/type-scale';

function stored(name: string): object {
  return JSON.parse(localStorage[name] ?? '{}').state ?? {};
}

/** Gives the page's styles the sizes that the app will use, so that the prices stay in place when it takes over. */
function sizeText(page: HTMLElement, scale: number): void {
  for (const size of textSizes) {
    const { fontSize, lineHeight } = metrics(
      size,
      fontSizeAt(size, size === 'title' ? Math.min(scale, MOST_TITLE_SCALE) : scale),
    );
    page.style.setProperty(`--${size}`, `${fontSize}px`);
    page.style.setProperty(`--${size}-line`, `${lineHeight}px`);
  }
  page.toggleAttribute('data-crowded', isCrowded(innerWidth, scale));
}

async function dressPage(): Promise<void> {
  const {
    language = 'fa',
    unit = 'rial',
    theme = 'system',
    textScale = 1,
  }: Partial<Preferences> = stored('preferences');
  const page = Object.assign(document.documentElement, { lang: language, dir: language === 'fa' ? 'rtl' : 'ltr' });
  page.dataset.theme = theme;
  page.toggleAttribute('data-signed-in', 'token' in stored('session'));
  sizeText(page, combinedScale(textScale, systemTextScale()));

  const isAsSent = !navigator.serviceWorker?.controller && language === 'fa' && unit === 'rial';
  if (isAsSent || location.pathname !== '/app/') return;
  const response = await fetch(`/app/first-prices?${new URLSearchParams({ language, unit })}`);
  const [prices, place] = [await response.text(), document.getElementById('first-prices')];
  if (response.ok && place) place.innerHTML = prices;
}

// Offline there is nothing to show, and the app says so when it starts.
dressPage().catch(() => undefined);
