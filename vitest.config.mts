import { defineConfig } from 'vitest/config';

// Vitest runs every `.test.ts` file. Screen tests (`.test.tsx`) run under Jest: see mobile/jest.config.cjs.
export default defineConfig({
  test: {
    include: ['{core,server,mobile,dev,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
