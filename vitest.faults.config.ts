import { defineConfig } from 'vitest/config'

// These start real processes and their own PostgreSQL, and take minutes.
export default defineConfig({
  test: {
    include: ['apps/server/test/faults/*.test.ts'],
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
})
