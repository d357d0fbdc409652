import { expect, test } from 'vitest';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { createHistory } from '../../src/core/history/history';
import { openSettings } from '../../src/core/settings/settings';
import { openDatabase } from '../../src/core/storage/database';

test('what was stored is there when the database is opened again', async () => {
  const sqlite = openNodeSqlite();
  await (await openSettings(await openDatabase(sqlite))).update({ language: "de'; drop table jobs; --" });
  const settings = await openSettings(await openDatabase(sqlite));
  expect(settings.state.getState()).toMatchObject({
    language: "de'; drop table jobs; --",
    stripLocation: true,
  });
});

test('a database from a newer app is refused, not altered', async () => {
  const sqlite = openNodeSqlite();
  await sqlite.getAllAsync('pragma user_version = 99', []);
  await expect(openDatabase(sqlite)).rejects.toThrow('newer app');
  expect(await sqlite.getAllAsync('select name from sqlite_schema', [])).toEqual([]);
});

test('pages of History hold each entry once, newest first, even when times are equal', async () => {
  let added = 0;
  const now = () => new Date(Math.floor(added / 4) * 1000);
  const history = createHistory(await openDatabase(openNodeSqlite()), now, async () => undefined);
  for (; added < 25; added += 1) await history.add({ kind: 'unit' });

  const seen = [];
  for (let page; (page = await history.list({ filter: 'units', limit: 7, after: seen.at(-1) })).length;)
    seen.push(...page);
  const times = seen.map(({ createdAt }) => createdAt);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(25);
  expect(times).toEqual(times.toSorted().reverse());
  expect(await history.list({ filter: 'files', limit: 7 })).toEqual([]);
});
