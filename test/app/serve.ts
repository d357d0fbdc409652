import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { buildEngine } from '../../scripts/engine-bundle';

const ROOT = resolve(__dirname, '../..');
const EXPORT = join(__dirname, 'dist');

const modified = (path: string) => statSync(resolve(ROOT, path), { throwIfNoEntry: false })?.mtimeMs ?? 0;

function isStale() {
  const sources = ['src', 'dev', 'test/app']
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) => join(folder, name)),
    )
    .filter((path) => /\.tsx?$/.test(path));
  const exported = modified(join(EXPORT, 'index.html'));
  return [...sources, 'build/engine/assets.js', 'package-lock.json'].some(
    (path) => modified(path) > exported,
  );
}

/** Serves a folder on loopback. */
export function serveFolder(root: string): Promise<{ url: string; close: () => void }> {
  const { fetch } = new Hono().use(serveStatic({ root }));
  return new Promise((listening) => {
    const server = serve({ fetch, hostname: '127.0.0.1', port: 0 }, ({ port }) =>
      listening({ url: `http://127.0.0.1:${port}`, close: () => void server.close() }),
    );
  });
}

/** Bundles the test entry with Metro, if it has changed, and serves it. */
export async function serveApp() {
  await buildEngine();
  if (isStale()) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: __dirname,
      env,
    });
  }
  return serveFolder(EXPORT);
}

export default async function globalSetup() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
