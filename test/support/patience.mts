/** For every Vitest run: machines differ in speed, and a second try tells a flaky test from a broken one. */
export const patience = { expect: { poll: { timeout: 20_000 } }, retry: process.env.CI ? 1 : 0 };
