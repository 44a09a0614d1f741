import { copyFileSync, globSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

/** Compressed once here, so that the server only sends files. */
function compress(folder: string): void {
  for (const file of globSync(path.join(folder, '**/*.{js,css,html}'))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 11 } }));
  }
}

function copyFonts(folder: string): void {
  mkdirSync(path.join(folder, 'fonts'), { recursive: true });
  for (const font of ['Vazirmatn-Regular.woff2', 'Vazirmatn-Bold.woff2']) {
    copyFileSync(
      fileURLToPath(import.meta.resolve(`vazirmatn/fonts/webfonts/${font}`)),
      path.join(folder, 'fonts', font),
    );
  }
}

/** The service worker keeps the whole build, so that the app starts with no network. It never touches the API. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{js,html,css,woff2,webmanifest}', '*.png'],
    swDest: path.join(folder, 'service-worker.js'),
    navigateFallback: '/app/index.html',
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

export async function finishApp(folder: string): Promise<void> {
  const { build } = await import('esbuild');
  await build({
    entryPoints: [path.join(folder, '../src/first-prices.ts')],
    outdir: folder,
    bundle: true,
    minify: true,
  });
  await writeServiceWorker(folder);
  compress(folder);
}

export function finishConsole(folder: string): void {
  copyFonts(folder);
  compress(folder);
}
