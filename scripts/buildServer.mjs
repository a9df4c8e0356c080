import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

/** One file, which needs only the root package's dependencies beside it. */
export async function buildServer() {
  await build({
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
  });
}
