import type { Language } from '@goldsilver/domain/format';
import { onlineManager } from '@tanstack/react-query';
import bold from 'vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2';
import regular from 'vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2';

export const fonts: Record<string, number | string> = { Vazirmatn: regular, VazirmatnBold: bold };
export const depositReturn: 'app' | 'web' = 'web';

export function startDevice(): void {
  onlineManager.setOnline(navigator.onLine);
  if (!__DEV__) navigator.serviceWorker?.register('/app/service-worker.js').catch(console.warn);
}

export function applyLanguage(language: Language, title: string): void {
  Object.assign(document.documentElement, { lang: language, dir: language === 'fa' ? 'rtl' : 'ltr' });
  document.title = title;
}

/** The page leaves, and the gateway brings it back to the deposit's own screen. */
export function openGateway(url: string): Promise<void> {
  location.assign(url);
  return new Promise(() => undefined);
}

export async function shareText(text: string): Promise<void> {
  await (navigator.share ? navigator.share({ text }).catch(() => undefined) : navigator.clipboard.writeText(text));
}

export async function saveFile(name: string, response: Response): Promise<void> {
  Object.assign(document.createElement('a'), {
    download: name,
    href: URL.createObjectURL(await response.blob()),
  }).click();
}
