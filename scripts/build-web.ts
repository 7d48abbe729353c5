import { execSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { generateSW } from 'workbox-build';

export async function buildWeb(folder: string): Promise<void> {
  console.error('Building the web app…');
  execSync(`npx expo export --platform web --output-dir ${relative('apps/app', folder)}`, {
    cwd: 'apps/app',
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  await build({ entryPoints: ['apps/app/service-worker/push.ts'], outdir: folder, bundle: true, minify: true });

  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is in the path of SQLite's WebAssembly.
    globIgnores: ['metadata.json', 'push.js'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: `${folder}/sw.js`,
    importScripts: ['push.js'],
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(files\/|health|openapi\.json)/],
  });

  const texts = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => /\.(js|wasm)$/.test(name));
  await Promise.all(texts.map((name) => compress(`${folder}/${name}`)));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}
