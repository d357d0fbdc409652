import { expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { CURRENCIES } from '../../src/core/currency/currencies';
import firstTable from '../../src/core/currency/first-table.json';
import { dateOf, rateOf } from '../../src/core/currency/rate-table';
import { openRates } from '../../src/core/currency/rates';
import { createServerSource } from '../../src/core/currency/server-source';
import { openDatabase } from '../../src/core/storage/database';
import { currencyNames } from '../../src/locales/en/currency-names';
import { serveReplies } from '../server/sources';

const HOUR = 3600_000;
const GOOD = { base: 'EUR', date: '2027-01-07', rates: { USD: 1.07, GBP: 0.85 } };
const reply = (changes = {}) => JSON.stringify({ ...GOOD, ...changes });

async function setUp() {
  const replies: Record<string, string | number | null> = { rates: reply() };
  const clock = { time: Date.UTC(2027, 0, 8, 9) };
  const db = await openDatabase(openNodeSqlite());
  const online = createStore(() => true);
  const rateSource = createServerSource((await serveReplies(replies))('rates'));
  const open = () => openRates(db, { rateSource, online, now: () => new Date(clock.time) });
  const rates = await open();
  return { replies, clock, online, open, rates, dollar: () => rates.state.getState().table.rates.USD };
}

test('every currency has a name and a bundled rate', () => {
  expect(Object.keys(currencyNames).sort()).toEqual([...CURRENCIES].sort());
  expect(CURRENCIES.filter((code) => !(rateOf(firstTable, code) > 0))).toEqual([]);
});

test('rates are downloaded when online and over 12 hours old, and outlast a relaunch', async () => {
  const { replies, clock, online, open, rates, dollar } = await setUp();
  online.setState(false);
  await rates.updateIfStale();
  expect(rates.state.getState()).toEqual({ table: firstTable, fetchedAt: null });

  online.setState(true);
  await rates.updateIfStale();
  expect(dollar()).toBe(1.07);

  replies.rates = reply({ date: '2027-01-08', rates: { USD: 1.08 } });
  clock.time += 12 * HOUR;
  await rates.updateIfStale();
  expect(dollar()).toBe(1.07);
  clock.time += 1;
  await rates.updateIfStale();
  expect(dollar()).toBe(1.08);

  const { table } = (await open()).state.getState();
  expect(table.rates).toMatchObject({ USD: 1.08, GBP: 0.85, JPY: firstTable.rates.JPY });
  expect(['USD', 'GBP', 'JPY'].map((code) => dateOf(table, ['EUR', code]))).toEqual([
    '2027-01-08',
    '2027-01-07',
    firstTable.date,
  ]);
});

test.each([
  ['an error', 500],
  ['a sign-in page', '<html></html>'],
  ['nothing', ''],
  ['no rates', reply({ rates: {} })],
  ['a rate of zero', reply({ rates: { USD: 0 } })],
  ['a rate in words', reply({ rates: { USD: '1.2' } })],
  ['no date', reply({ date: 'today' })],
  ['an older table', reply({ date: '2027-01-06', rates: { USD: 2 } })],
  ['a table from the future', reply({ date: '2030-01-01', rates: { USD: 2 } })],
])('%s never replaces a good table', async (_, bad) => {
  const { replies, clock, rates } = await setUp();
  expect(await rates.update()).toBe(true);
  const good = rates.state.getState();
  replies.rates = bad;
  clock.time += HOUR;
  expect(await rates.update()).toBe(false);
  expect(rates.state.getState()).toEqual(good);
  expect(rates.status.getState()).toBe('failed');
});

test('a server that does not answer is given up after 8 s', async () => {
  const { replies, rates } = await setUp();
  replies.rates = null;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const updating = rates.update();
  await vi.advanceTimersByTimeAsync(7999);
  expect(rates.status.getState()).toBe('updating');
  await vi.advanceTimersByTimeAsync(1);
  expect(await updating).toBe(false);
});
