import { defineConfig } from 'vitest/config';

// Vitest runs every `.test.ts` file. Screen tests (`.test.tsx`) run under Jest: see mobile/jest.config.cjs.
export default defineConfig({
  test: {
    projects: [
      // The rules in core need no database.
      { extends: true, test: { name: 'core', include: ['core/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'apps',
          include: ['{server,mobile,dev}/**/*.test.ts'],
          globalSetup: 'server/test/createTemplateDatabase.ts',
        },
      },
    ],
    // A worker for each core could exceed PostgreSQL's default limit of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
