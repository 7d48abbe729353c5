import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const DATABASE_TESTS = ['{apps/server,tests}/**/*.db.test.ts'];
// A browser can stall on a busy machine. The report names each test that needed its second try.
const BROWSER_RETRIES = process.env.CI ? 1 : 0;
const slow = { testTimeout: 120_000, hookTimeout: 120_000 };
// Loading the server's libraries anew for each file would take longer than most files' tests.
const withServer = { ...slow, isolate: false, setupFiles: 'tests/support/fresh-file.ts' };

export default defineConfig({
  test: {
    // The default would leave one of two cores idle.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{packages,apps}/*/src/**/*.test.ts', 'tests/command/*.test.ts'],
          exclude: DATABASE_TESTS,
          ...slow,
        },
      },
      { test: { name: 'embedded', include: DATABASE_TESTS, ...withServer } },
      {
        test: {
          name: 'postgres',
          include: DATABASE_TESTS,
          globalSetup: 'tests/support/postgres-cluster.ts',
          ...withServer,
        },
      },
      {
        test: {
          name: 'chromium',
          include: ['tests/{acceptance,e2e}/**/*.test.ts'],
          retry: BROWSER_RETRIES,
          ...withServer,
        },
      },
    ],
  },
});
