import { expect, test } from 'vitest';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { refusalOf } from '../../src/core/plan/free-limits';
import { reusable } from '../../src/core/recipes/recipe';
import { openRecipes } from '../../src/core/recipes/recipes';
import { SUGGESTIONS } from '../../src/core/recipes/suggestions';
import { openDatabase } from '../../src/core/storage/database';

const REFUSED = { reason: 'recipes', limit: 3 };
const named = (name: string, more = {}) => ({ name, domain: 'image', target: 'jpeg', options: {}, ...more });

async function install(user = { pro: false }) {
  const db = await openDatabase(openNodeSqlite());
  const open = () =>
    openRecipes(
      db,
      () => new Date(),
      () => user.pro,
    );
  const stored = async () => (await open()).state.getState();
  return {
    recipes: await open(),
    stored,
    names: async () => (await stored()).map(({ name }) => name).join(''),
  };
}

test('Free keeps three, also when four are saved at once', async () => {
  const { recipes, names } = await install();
  expect(await Promise.all([...'abcd'].map((name) => recipes.add(named(name))))).toEqual([
    null,
    null,
    null,
    REFUSED,
  ]);
  expect(await names()).toBe('abc');
});

test('after a refund the fourth stays, and cannot change until it is among the first three', async () => {
  const user = { pro: true };
  const { recipes, names } = await install(user);
  for (const name of 'abcd') await recipes.add(named(name));
  const [a, b, c, d] = recipes.state.getState().map(({ id }) => id);
  user.pro = false;

  const tries = [recipes.update(d, named('x')), recipes.move(d, -1), recipes.move(c, 1)];
  expect(await Promise.all(tries)).toEqual([REFUSED, REFUSED, REFUSED]);
  await Promise.all([recipes.move(b, -1), recipes.move(b, -1)]);
  expect(await names()).toBe('bacd');
  await recipes.remove(a);
  await recipes.update(d, named('x'));
  expect(await names()).toBe('bcx');
});

test('a recipe is stored with a tidy name and only the options that its target takes', async () => {
  const { recipes, stored } = await install();
  await recipes.add(named("  Tom's\n photos ", { options: { quality: 70, mute: true, width: undefined } }));
  await recipes.add(named('🌄'.repeat(40)));
  expect((await stored()).map(({ name, options }) => [name, options])).toEqual([
    ["Tom's photos", { quality: 70 }],
    ['🌄'.repeat(40), {}],
  ]);
});

test.each([
  { name: ' ' },
  { name: 'x'.repeat(41) },
  { domain: 'spreadsheet' },
  { target: 'mp3' },
  { options: { targetKB: 9 } },
  { options: { quality: '80' } },
  { options: { sharpen: true } },
])('%j is not stored', async (flaw) => {
  const { recipes, stored } = await install();
  await expect(recipes.add(named('a', flaw))).rejects.toMatchObject({ name: 'ValiError' });
  expect(await stored()).toEqual([]);
});

test('a job’s crop box is left out of a recipe, and its shape kept', () => {
  const cropFraction = { x: 0.1, y: 0, width: 0.75, height: 1 };
  expect(reusable(named('', { options: { cropFraction, cropAspect: 1 } })).options).toEqual({
    cropAspect: 1,
  });
});

test.each(SUGGESTIONS)('the suggestion $id is stored whole, and runs on Free', async ({ id, ...preset }) => {
  const { recipes, stored } = await install();
  await recipes.add(named(id, preset));
  expect(await stored()).toMatchObject([preset]);
  const standing = { pro: false, used: { audio: 0, video: 0, archive: 0 } };
  expect(refusalOf(preset.domain, { ...preset, inputs: [] }, standing)).toBeNull();
});
