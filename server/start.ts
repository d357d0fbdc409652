import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';
import { MINUTE_MS } from '../src/core/time';
import type { Config } from './config';
import { openKeeper } from './keeper';
import { createRoutes } from './routes';

const RETRY_MINUTES = 15;

/** Serves the stored table at once, and resolves when the sources have first been asked. */
export async function startServer(config: Config, log: (message: string) => void) {
  const keeper = await openKeeper(config, log);
  const server = serve({ fetch: createRoutes(keeper).fetch, hostname: config.HOST, port: config.PORT });
  await once(server, 'listening');

  let timer: NodeJS.Timeout | undefined;
  async function refresh() {
    const minutes = (await keeper.refresh())
      ? config.REFRESH_MINUTES
      : Math.min(RETRY_MINUTES, config.REFRESH_MINUTES);
    if (server.listening) timer = setTimeout(() => void refresh(), minutes * MINUTE_MS);
  }
  await refresh();

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearTimeout(timer);
      await once(server.close(), 'close');
    },
  };
}
