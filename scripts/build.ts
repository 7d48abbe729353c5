import { buildIfStale } from './stale';

const shared = ['package-lock.json', 'packages/kernel', 'packages/domain', 'packages/sync'];

// The builders are loaded only when needed, since this runs before every command.
await buildIfStale('apps/server/dist', [...shared, 'apps/server/src', 'scripts/build-server.ts'], async (folder) =>
  (await import('./build-server')).buildServer(folder),
);

if (!process.argv.includes('--server')) {
  await buildIfStale('apps/app/dist', [...shared, 'packages/ui', 'apps/app', 'scripts/build-web.ts'], async (folder) =>
    (await import('./build-web')).buildWeb(folder),
  );
}
