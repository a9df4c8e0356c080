import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { run } from './steps.mjs';

const OUT = 'dist/web';

async function precompress() {
  const names = (await readdir(OUT, { recursive: true })).filter((name) => /\.(js|css|wasm|ttf)$/.test(name));
  const files = names.map((name) => join(OUT, name));
  await Promise.all(files.map(async (file) => writeFile(`${file}.gz`, await promisify(gzip)(await readFile(file)))));
}

export async function buildWeb() {
  run(`npx expo export --platform web --output-dir ../${OUT}`, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }, 'mobile');
  await precompress();
  // Everything is cached ahead, since a screen that loads on demand must also open offline.
  await generateSW({
    swDest: join(OUT, 'sw.js'),
    globDirectory: OUT,
    globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico,webmanifest}'],
    // By default this passes over `node_modules`, which is in the path of fonts and icons.
    globIgnores: [],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: 'index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}
