import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../../server/config';
import { startServer } from '../../server/start';
import { createServerSource } from '../../src/core/currency/server-source';
import { scratchFolder } from '../support/phone';
import { ecbReply, exchangeApiReply, serveReplies } from './sources';

const folder = scratchFolder();

const FIRST = { base: 'EUR', date: '2024-05-02', rates: { USD: 1.07, GBP: 0.85, AED: 3.93 } };

async function setUp(changes = {}) {
  const replies: Record<string, string | number> = {
    ecb: ecbReply('2024-05-02', { USD: '1.0700', GBP: 0.85 }),
    other: exchangeApiReply('2024-05-02', {
      usd: 1.0711,
      aed: 3.93,
      eur: 1,
      btc: 1.8e-5,
      dem: 1.96,
      '1inch': null,
    }),
    ...changes,
  };
  const urlOf = await serveReplies(replies);
  const environment = {
    PORT: '0',
    ECB_URL: urlOf('ecb'),
    EXCHANGE_API_URL: urlOf('other'),
    RATES_FILE: join(folder, `${randomUUID()}.json`),
  };
  async function start() {
    const { port, close } = await startServer(readConfig(environment), () => {});
    onTestFinished(close);
    const url = `http://127.0.0.1:${port}`;
    return {
      url,
      /** Through the app's own source. */
      table: createServerSource(`${url}/rates`).fetchTable,
      health: async () => (await fetch(`${url}/health`)).json(),
    };
  }
  return { replies, environment, start };
}

test('serves the ECB’s rates and the other source’s currencies, ready for a CDN', async () => {
  const server = await (await setUp()).start();
  const response = await fetch(`${server.url}/rates`);
  expect(await response.json()).toStrictEqual(FIRST);
  expect(response.headers.get('cache-control')).toMatch(/^public, max-age=3600/);

  const again = await fetch(`${server.url}/rates`, {
    headers: { 'If-None-Match': response.headers.get('etag') },
  });
  expect(again.status).toBe(304);
  expect(again.headers.get('cache-control')).toMatch(/^public/);
  expect(await server.health()).toMatchObject({ status: 'ok', failing: [] });
});

test.each([
  ['an error', 500, 500],
  ['a page of another kind', '<html><body>Sign in</body></html>', '<html></html>'],
  [
    'half a reply',
    ecbReply('2024-05-03', { USD: 2, GBP: 2 }).slice(0, -60),
    '{"date":"2024-05-03","eur":{"usd":2',
  ],
  ['no rates', ecbReply('2024-05-03', {}), exchangeApiReply('2024-05-03', { btc: 1 })],
  ['a bad rate', ecbReply('2024-05-03', { USD: 'N/A' }), exchangeApiReply('2024-05-03', { aed: 0 })],
  ['an older table', ecbReply('2024-05-01', { USD: 2 }), exchangeApiReply('2024-05-01', { aed: 2 })],
  ['a table from the future', ecbReply('2999-01-01', { USD: 2 }), exchangeApiReply('2999-01-01', { aed: 2 })],
])('keeps the last good table across a restart when the sources give %s', async (_, ecb, other) => {
  const { replies, start } = await setUp();
  await start();
  Object.assign(replies, { ecb, other });
  const restarted = await start();
  expect(await restarted.table()).toEqual(FIRST);
  expect(await restarted.health()).toMatchObject({ status: 'degraded', failing: ['ecb', 'exchangeApi'] });
});

test('one source goes on while the other fails, and old rates keep their own date', async () => {
  const { replies, start } = await setUp();
  await start();
  Object.assign(replies, { ecb: ecbReply('2024-05-03', { USD: 1.08, GBP: 0.86 }), other: 503 });
  expect(await (await start()).table()).toEqual({
    base: 'EUR',
    date: '2024-05-03',
    rates: { USD: 1.08, GBP: 0.86, AED: 3.93 },
    olderDates: { AED: '2024-05-02' },
  });

  Object.assign(replies, { ecb: 503, other: exchangeApiReply('2024-05-05', { usd: 1.1, aed: 4 }) });
  expect(await (await start()).table()).toMatchObject({ date: '2024-05-03', rates: { USD: 1.08, AED: 4 } });

  replies.other = exchangeApiReply('2024-05-20', { usd: 1.2, aed: 4.4 });
  expect(await (await start()).table()).toEqual({
    base: 'EUR',
    date: '2024-05-20',
    rates: { USD: 1.2, GBP: 0.86, AED: 4.4 },
    olderDates: { GBP: '2024-05-03' },
  });
});

test('with a damaged file and no source it says so, tries again soon, then refreshes on its schedule', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { replies, environment, start } = await setUp({ ecb: 500, other: 500 });
  writeFileSync(environment.RATES_FILE, '{"ecb":');
  const server = await start();
  const response = await fetch(`${server.url}/rates`);
  expect([response.status, response.headers.get('cache-control')]).toEqual([503, 'no-store']);
  expect(await server.health()).toMatchObject({ status: 'empty' });

  for (const [date, minutes] of [
    ['2024-05-02', 15],
    ['2024-05-03', 360],
  ] as const) {
    Object.assign(replies, { ecb: ecbReply(date, { USD: 1 }), other: exchangeApiReply(date, { aed: 4 }) });
    await vi.waitFor(
      async () => {
        vi.advanceTimersByTime(minutes * 60_000);
        expect((await server.table()).date).toBe(date);
      },
      { timeout: 20_000 },
    );
  }
});

test('the command takes its settings from the environment and stops when told', async () => {
  const { environment } = await setUp();
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env: environment });
  onTestFinished(() => void child.kill());
  const [url] = /http\S+/.exec(String(await once(child.stdout, 'data')));
  expect(await createServerSource(url).fetchTable()).toEqual(FIRST);
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('a wrong setting is named', () => {
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/PORT/);
});
