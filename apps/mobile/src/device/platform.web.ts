import type { Language } from '@goldsilver/domain/format';
import { onlineManager } from '@tanstack/react-query';
import bold from 'vazirmatn/fonts/webfonts/Vazirmatn-Bold.woff2';
import regular from 'vazirmatn/fonts/webfonts/Vazirmatn-Regular.woff2';

export const depositReturn: 'app' | 'web' = 'web';

export function startDevice(): void {
  onlineManager.setOnline(navigator.onLine);
  // Fetched now and no sooner: the script has had the link to itself, and the first screen is yet to be drawn.
  for (const [family, file] of Object.entries({ Vazirmatn: regular, VazirmatnBold: bold })) {
    const font = new FontFace(family, `url(${file})`, { display: 'swap' });
    document.fonts.add(font);
    font.load().catch(console.warn);
  }
}

/** A browser shows text while the fonts are on their way. */
export function useFontsReady(): boolean {
  return true;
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
