import { readFileSync, truncateSync } from 'node:fs';
import { expect, test } from 'vitest';
import { testPhone } from '../support/phone';
import { corpusFiles } from './corpus';

const { convert, write } = testPhone();
const jsonIn = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const tables = corpusFiles('data').filter(({ name }) => name.endsWith('.csv'));

async function through(path: string, ...targets: string[]) {
  let latest = path;
  for (const target of targets) {
    const { outputs, error } = await convert(latest, target);
    expect(error).toBeNull();
    [latest] = outputs;
  }
  return jsonIn(latest);
}

test.each(tables)(
  '$name gives its expected JSON, directly and by way of every other direction',
  async ({ path }) => {
    const expected = path.replace(/csv$/, 'expected.json');
    expect(await through(path, 'json')).toEqual(jsonIn(expected));
    expect(await through(path, 'yaml', 'csv', 'json')).toEqual(jsonIn(expected));
    expect(await through(expected, 'yaml', 'json', 'csv', 'json')).toEqual(jsonIn(expected));
  },
);

test('a file past the limit is refused with the limit', async () => {
  const path = write('large.csv', 'a,b\n');
  truncateSync(path, 50_000_001);
  expect((await convert(path, 'json')).error).toBe('This file is over the limit of 50 MB.');
});
