import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';
import type { Database } from '../storage/database';
import { localDay } from './day';
import type { DailyAllowance } from './free-limits';

type Counts = Record<DailyAllowance, number>;

const NONE: Counts = { audio: 0, video: 0, archive: 0 };

export async function countConversion(db: Database, allowance: DailyAllowance, moment: Date): Promise<void> {
  await db
    .insertInto('usage')
    .values({ date: localDay(moment), [allowance]: 1 })
    .onConflict((conflict) =>
      conflict.column('date').doUpdateSet((eb) => ({ [allowance]: eb(allowance, '+', 1) })),
    )
    .execute();
}

interface Usage {
  state: Observable<{ date: string; counts: Counts }>;
  /** Today's completed items: none once the local day has changed. */
  today(): Counts;
  reload(): Promise<void>;
}

export async function openUsage(db: Database, now: () => Date): Promise<Usage> {
  async function read() {
    const date = localDay(now());
    const query = db.selectFrom('usage').select(['audio', 'video', 'archive']).where('date', '=', date);
    return { date, counts: (await query.executeTakeFirst()) ?? NONE };
  }
  const first = await read();
  const state = createStore(() => first);
  return {
    state,
    today() {
      const { date, counts } = state.getState();
      return date === localDay(now()) ? counts : NONE;
    },
    reload: async () => state.setState(await read()),
  };
}
