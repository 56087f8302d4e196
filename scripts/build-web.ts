import { readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { expo } from './expo';

// Expo only exports to a folder inside the app.
const EXPORTED = 'apps/mobile/dist/web';
const TARGET = 'dist/web';

async function writeServiceWorker(): Promise<void> {
  await generateSW({
    swDest: join(EXPORTED, 'service-worker.js'),
    globDirectory: EXPORTED,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    dontCacheBustURLsMatching: /[-.][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(console|health|openapi\.json)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

async function precompress(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.gz`, await promisify(gzip)(content));
  await writeFile(
    `${file}.br`,
    await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  );
}

export async function buildWeb(): Promise<void> {
  await expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  await writeServiceWorker();
  const files = await readdir(EXPORTED, { recursive: true });
  await Promise.all(
    files.filter((file) => /\.(m?js|css|ttf)$/.test(file)).map((file) => precompress(join(EXPORTED, file))),
  );
  await rm(TARGET, { recursive: true, force: true });
  await rename(EXPORTED, TARGET);
}
