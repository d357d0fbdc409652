import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { own } from './child';

/** The user's display, or else a virtual one, which lasts until it is closed. */
export async function openDisplay(): Promise<{ env: Record<string, string>; close?: () => Promise<void> }> {
  if (process.env.DISPLAY || process.env.WAYLAND_DISPLAY) return { env: {} };

  // Xvfb takes a free display, and prints its number once it is ready.
  const server = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp', '-noreset'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [number] = (await once(server.stdout, 'data')) as [Buffer];
  return { env: { DISPLAY: `:${number.toString().trim()}` }, close: own(server) };
}
