import { defineConfig } from 'vitest/config';
import { patience } from './test/support/patience.mts';

export default defineConfig({
  test: {
    ...patience,
    include: ['test/**/*.test.ts'],
    exclude: ['test/corpus/**', 'test/phone/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: 'test/support/seed.ts',
  },
});
