import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_FLAGS } from './scripts/chromium';

export default defineConfig({
  testDir: 'test/screens',
  testMatch: '*.spec.ts',
  globalSetup: './test/app/serve.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // A second try tells a flaky test from a broken one, and the report names it.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    // Without a graphics card Chromium would emulate one, which costs more than drawing in software.
    launchOptions: { executablePath: findChromium(), args: [...QUIET_FLAGS, '--disable-gpu'] },
  },
});
