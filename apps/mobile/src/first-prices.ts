// Runs while the app's own script is on its way. A page from the server holds current prices, in Persian and rials.
// A page from the service worker holds none, and this fetches them.
import type { Preferences } from './state/preferences';

async function dressPage(): Promise<void> {
  const {
    language = 'fa',
    unit = 'rial',
    theme = 'system',
  }: Partial<Preferences> = JSON.parse(localStorage.preferences ?? '{}').state ?? {};
  const page = Object.assign(document.documentElement, { lang: language, dir: language === 'fa' ? 'rtl' : 'ltr' });
  page.dataset.theme = theme;

  const isAsSent = !navigator.serviceWorker?.controller && language === 'fa' && unit === 'rial';
  if (isAsSent || location.pathname !== '/app/') return;
  const response = await fetch(`/app/first-prices?${new URLSearchParams({ language, unit })}`);
  const [prices, place] = [await response.text(), document.getElementById('first-prices')];
  if (response.ok && place) place.innerHTML = prices;
}

// Offline there is nothing to show, and the app says so when it starts.
dressPage().catch(() => undefined);
