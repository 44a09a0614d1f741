import { existsSync } from 'node:fs';
import path from 'node:path';

export const HOW_TO_GET_CHROMIUM = 'Install Chromium (apt-get install chromium), or set CHROMIUM to its path.';

export function findChromium(): string | undefined {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM ??
    folders
      .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)))
      .find(existsSync)
  );
}

export function chromiumOptions(): { executablePath: string | undefined; args: string[] } {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
