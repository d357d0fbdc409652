import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { Keeper } from './keeper';

/** An hour in any cache; a CDN may also answer for a day while it asks again, and for a week if we are down. */
const CACHED = {
  'Cache-Control': 'public, max-age=3600, stale-while-revalidate=86400, stale-if-error=604800',
};
const UNCACHED = { 'Cache-Control': 'no-store' };

export const createRoutes = (keeper: Keeper) =>
  new Hono()
    .get('/rates', etag(), (context) => {
      const table = keeper.table();
      return table
        ? context.json(table, 200, CACHED)
        : context.json({ error: 'No source has answered yet.' }, 503, UNCACHED);
    })
    .get('/health', (context) => {
      const health = keeper.health();
      if (!keeper.table()) return context.json({ status: 'empty', ...health }, 503, UNCACHED);
      return context.json(
        { status: health.failing.length > 0 ? 'degraded' : 'ok', ...health },
        200,
        UNCACHED,
      );
    });
