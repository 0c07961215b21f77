import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    // Each worker keeps one server and one database for all of its files.
    isolate: false,
    maxWorkers: 2,
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/domain/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/**/*.test.ts'],
          exclude: ['apps/server/test/faults/**', '**/node_modules/**'],
          globalSetup: 'apps/server/test/global-setup.ts',
          setupFiles: 'apps/server/test/each-test.ts',
          testTimeout: 60_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
})
