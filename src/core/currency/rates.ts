import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import type { Observable } from '../observable';
import type { Database } from '../storage/database';
import { openDocument } from '../storage/document';
import { HOUR_MS } from '../time';
import firstTable from './first-table.json';
import { acceptTable, RateTableSchema, withFallback } from './rate-table';

const FRESH_MS = 12 * HOUR_MS;

const StoredSchema = v.object({
  table: RateTableSchema,
  /** `null` for the bundled table. */
  fetchedAt: v.nullable(v.pipe(v.string(), v.isoTimestamp())),
});

type UpdateStatus = 'idle' | 'updating' | 'failed';

export interface Rates {
  state: Observable<v.InferOutput<typeof StoredSchema>>;
  status: Observable<UpdateStatus>;
  /** Downloads the day's table, and says whether that worked. If not, the stored one stays. */
  update(): Promise<boolean>;
  /** The same, but only when online and the stored table is over 12 hours old. */
  updateIfStale(): Promise<void>;
}

export async function openRates(
  db: Database,
  { rateSource, online, now }: Pick<Device, 'rateSource' | 'online' | 'now'>,
): Promise<Rates> {
  const stored = await openDocument(db, 'rates', StoredSchema, { table: firstTable, fetchedAt: null });
  const status = createStore<UpdateStatus>(() => 'idle');
  let running: Promise<boolean> | undefined;

  async function download() {
    status.setState('updating');
    try {
      const held = stored.state.getState().table;
      const table = withFallback(acceptTable(await rateSource.fetchTable(), held, now()), held);
      await stored.update({ table, fetchedAt: now().toISOString() });
      status.setState('idle');
      return true;
    } catch {
      status.setState('failed');
      return false;
    }
  }

  const update = () => (running ??= download().finally(() => (running = undefined)));

  function isFresh() {
    const { fetchedAt } = stored.state.getState();
    const age = fetchedAt ? now().getTime() - new Date(fetchedAt).getTime() : Infinity;
    // After the clock is put back, the age is unknown.
    return age >= 0 && age <= FRESH_MS;
  }

  return {
    state: stored.state,
    status,
    update,
    async updateIfStale() {
      if (online.getState() && !isFresh()) await update();
    },
  };
}
