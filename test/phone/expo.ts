import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = resolve(import.meta.dirname, '../..');

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };

/** Runs one of Expo's programs, off the network, and gives what it printed. */
export async function run(program: string, values: string[], { cwd = ROOT, env = {} } = {}) {
  const { stdout } = await promisify(execFile)(resolve(ROOT, 'node_modules/.bin', program), values, {
    cwd,
    env: { ...process.env, NODE_ENV: undefined, ...OFFLINE, ...env },
    maxBuffer: Infinity,
  });
  return stdout;
}
