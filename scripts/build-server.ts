import { basename } from 'node:path';
import { build } from 'esbuild';
import { filesIn } from './stale';

export async function buildServer(outdir: string): Promise<void> {
  const entries = [
    'apps/server/src/cli.ts',
    ...filesIn('apps/server/src').filter((file) => file.endsWith('.worker.ts')),
  ];
  await build({
    entryPoints: entries.map((file) => ({ in: file, out: basename(file, '.ts') })),
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.19',
    plugins: [
      {
        // The workspace's own packages are TypeScript, so only they are bundled.
        name: 'external-dependencies',
        setup: ({ onResolve }) =>
          onResolve({ filter: /^[@\w]/ }, ({ path, kind }) =>
            kind === 'entry-point' || path.startsWith('@trades/') ? undefined : { external: true },
          ),
      },
    ],
  });
}
