import { defineConfig } from 'vitest/config';
import { patience } from '../support/patience.mts';

export default defineConfig({
  test: {
    ...patience,
    include: ['test/corpus/*.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
  },
});
