import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import type { Database } from './database';

/** One stored value, held in memory for the screens. */
interface StoredDocument<T> {
  state: Observable<T>;
  /** Shows at once, and resolves when it is stored. */
  update(change: Partial<T>): Promise<void>;
}

export async function openDocument<T extends object>(
  db: Database,
  name: string,
  schema: v.GenericSchema<unknown, T>,
  initial: NoInfer<T>,
): Promise<StoredDocument<T>> {
  const row = await db.selectFrom('documents').select('value').where('name', '=', name).executeTakeFirst();
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), row?.value);
  const state = createStore<T>(() => (stored.success ? stored.output : initial));
  return {
    state,
    async update(change) {
      state.setState(change);
      await db
        .replaceInto('documents')
        .values({ name, value: JSON.stringify(state.getState()) })
        .execute();
    },
  };
}
