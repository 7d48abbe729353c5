import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const DATABASE_TESTS = ['{apps/server,tests}/**/*.db.test.ts'];
const slow = { testTimeout: 120_000, hookTimeout: 120_000 };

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
      { test: { name: 'embedded', include: DATABASE_TESTS, ...slow } },
      {
        test: { name: 'postgres', include: DATABASE_TESTS, globalSetup: 'tests/support/postgres-cluster.ts', ...slow },
      },
      { test: { name: 'chromium', include: ['tests/{acceptance,e2e}/**/*.test.ts'], ...slow } },
    ],
  },
});
