import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/phone/*.test.ts'],
    // Metro takes every core.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
