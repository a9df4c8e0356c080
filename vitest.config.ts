import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['domain/src/**/*.test.ts', 'server/src/**/*.test.ts', 'e2e/sync/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Tests make their own servers and workspaces, so files can share a worker's loaded modules.
    isolate: false,
  },
});
