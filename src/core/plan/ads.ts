import type { AdSlot, BannerView } from '../device/ads';
import type { Job } from '../jobs/job';
import { type Runner, whenEnded } from '../jobs/runner';
import type { Database } from '../storage/database';
import { inTime } from '../time';
import { localDay } from './day';

const TIMEOUT_MS = 5000;
const SMALLEST_BATCH = 3;

interface Ads {
  /** `null` when there is none to show. It is asked for once a launch. */
  banner(): Promise<BannerView | null>;
  /** Waits for the job to end, and shows the day's full-screen ad if that is then due. It never rejects. */
  afterBatch(job: Job): Promise<void>;
  /** Keeps the full-screen ad away, even one that is loading, until the returned function is called. */
  hold(): () => void;
}

interface Dependencies {
  slot: AdSlot | undefined;
  db: Database;
  runner: Pick<Runner, 'jobs'>;
  now: () => Date;
  isPro: () => boolean;
}

/** Resolves to whether that changed anything. */
async function markShown(db: Database, date: string, fullscreenAdShown: 0 | 1): Promise<boolean> {
  const changed = await db
    .insertInto('usage')
    .values({ date, fullscreenAdShown })
    .onConflict((conflict) =>
      conflict
        .column('date')
        .doUpdateSet({ fullscreenAdShown })
        .where('usage.fullscreenAdShown', '!=', fullscreenAdShown),
    )
    .returning('date')
    .execute();
  return changed.length > 0;
}

export function createAds({ slot, db, runner, now, isPro }: Dependencies): Ads {
  const holds = new Set<object>();
  let banner: Promise<BannerView | null> | undefined;
  let loading: AbortController | undefined;

  async function showFullscreen(network: AdSlot) {
    const today = localDay(now());
    const control = (loading = new AbortController());
    try {
      // Marked first, so that closing the app on an ad cannot bring a second one.
      if (!(await markShown(db, today, 1))) return;
      await inTime(TIMEOUT_MS, (signal) => network.showFullscreen(signal), control).catch(() =>
        markShown(db, today, 0),
      );
    } finally {
      loading = undefined;
    }
  }

  return {
    async banner() {
      if (!slot || isPro()) return null;
      return (banner ??= inTime(TIMEOUT_MS, (signal) => slot.showBanner(signal)).catch(() => null));
    },
    async afterBatch({ id }) {
      if (!slot) return;
      const { items } = await whenEnded(runner, id);
      const due = items.filter(({ state }) => state === 'done').length >= SMALLEST_BATCH && !isPro();
      if (due && !loading && holds.size === 0) await showFullscreen(slot).catch(() => undefined);
    },
    hold() {
      const hold = {};
      holds.add(hold);
      loading?.abort();
      return () => void holds.delete(hold);
    },
  };
}
