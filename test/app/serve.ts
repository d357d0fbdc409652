import { execFile } from 'node:child_process';
import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { buildEngine } from '../../scripts/engine-bundle';
import { buildLicences } from '../../scripts/licences';
import { probeOnce } from './probe';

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
  buildLicences();
  await buildEngine();
  const findings = probeOnce();
  if (isStale()) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
      cwd: __dirname,
      env,
    });
  }
  writeFileSync(join(EXPORT, 'probe.json'), JSON.stringify(await findings));
  return serveFolder(EXPORT);
}

export default async function globalSetup() {
  const { url, close } = await serveApp();
  process.env.APP_URL = url;
  return close;
}
