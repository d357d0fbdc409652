import { defineConfig } from 'vitest/config';
import { patience } from '../support/patience.mts';

export default defineConfig({
  test: {
    ...patience,
    include: ['test/phone/*.test.ts'],
    // Metro takes every core.
    fileParallelism: false,
    testTimeout: 120_000,
    hookTimeout: 900_000,
  },
});
