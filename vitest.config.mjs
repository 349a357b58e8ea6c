import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each worker's backends open up to 13 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['test/{unit,api}/**/*.test.js'],
          // Importing the backend once per worker, instead of once per file, halves the run time.
          isolate: false,
        },
      },
      {
        extends: true,
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.js'],
          globalSetup: 'test/support/productionBuildSetup.js',
          testTimeout: 600_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
