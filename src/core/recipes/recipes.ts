import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import { recipeRefusal, type Refusal } from '../plan/free-limits';
import type { Database } from '../storage/database';
import { type Recipe, type RecipeFields, RecipeSchema } from './recipe';

/** Each change resolves to the free limit that refused it, if one did, and rejects fields that are not valid. */
interface Recipes {
  /** In the user's order. */
  state: Observable<Recipe[]>;
  add(fields: RecipeFields): Promise<Refusal | null>;
  update(id: string, fields: RecipeFields): Promise<Refusal | null>;
  /** Changes places with the recipe above (-1) or below (1). */
  move(id: string, step: -1 | 1): Promise<Refusal | null>;
  remove(id: string): Promise<void>;
}

async function readRecipes(db: Database): Promise<Recipe[]> {
  const rows = await db.selectFrom('recipes').selectAll().orderBy('position').execute();
  return rows.flatMap(({ id, createdAt, options, ...row }) => {
    const read = v.safeParse(RecipeSchema, { ...row, options: JSON.parse(options) as unknown });
    return read.success ? [{ ...read.output, id, createdAt }] : [];
  });
}

function columnsOf(fields: RecipeFields) {
  const { options, ...rest } = v.parse(RecipeSchema, fields);
  return { ...rest, options: JSON.stringify(options) };
}

export async function openRecipes(db: Database, now: () => Date, isPro: () => boolean): Promise<Recipes> {
  const first = await readRecipes(db);
  const state = createStore(() => first);
  // One change at a time, so that two quick saves cannot both take the last free place.
  const inTurn = pLimit(1);

  const ids = () => state.getState().map(({ id }) => id);
  const reload = async () => state.setState(await readRecipes(db), true);

  /** `place` is the furthest place in the list that the change touches. */
  async function change(place: number, write: (within: Database) => Promise<unknown>) {
    const refusal = recipeRefusal(place, isPro());
    if (!refusal) await db.transaction().execute(write).then(reload);
    return refusal;
  }

  function add(fields: RecipeFields) {
    return change(ids().length, async (within) => {
      const taken = await within.selectFrom('recipes').select('position').execute();
      const position = Math.max(-1, ...taken.map((row) => row.position)) + 1;
      const row = { ...columnsOf(fields), id: nanoid(), createdAt: now().toISOString(), position };
      await within.insertInto('recipes').values(row).execute();
    });
  }

  function update(id: string, fields: RecipeFields) {
    return change(ids().indexOf(id), (within) =>
      within.updateTable('recipes').set(columnsOf(fields)).where('id', '=', id).execute(),
    );
  }

  function move(id: string, step: number) {
    const from = ids().indexOf(id);
    const order = ids().filter((other) => other !== id);
    order.splice(Math.max(0, from + step), 0, id);
    return change(Math.max(from, order.indexOf(id)), async (within) => {
      for (const [position, each] of order.entries()) {
        await within.updateTable('recipes').set({ position }).where('id', '=', each).execute();
      }
    });
  }

  return {
    state,
    add: (fields) => inTurn(add, fields),
    update: (id, fields) => inTurn(update, id, fields),
    move: (id, step) => inTurn(move, id, step),
    remove: (id) => inTurn(() => db.deleteFrom('recipes').where('id', '=', id).execute().then(reload)),
  };
}
