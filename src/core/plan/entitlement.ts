import * as v from 'valibot';
import type { Store } from '../device/store';
import type { Database } from '../storage/database';
import { openDocument } from '../storage/document';
import { DAY_MS } from '../time';

/** No store says that it declined a pending purchase, so the app stops calling it pending after this long. */
const PENDING_MS = 3 * DAY_MS;

const EntitlementSchema = v.object({
  pro: v.boolean(),
  status: v.picklist(['none', 'pending', 'purchased']),
  verifiedAt: v.nullable(v.string()),
});

/** Pro status as the store last confirmed it. It stands while the store cannot be reached. */
export async function openEntitlement(db: Database, store: Store, now: () => Date) {
  const document = await openDocument(db, 'entitlement', EntitlementSchema, {
    pro: false,
    status: 'none',
    verifiedAt: null,
  });
  const confirm = (pro: boolean) =>
    document.update({ pro, status: pro ? 'purchased' : 'none', verifiedAt: now().toISOString() });

  async function refresh() {
    const before = document.state.getState();
    const owned = await store.ownsPro().catch(() => undefined);
    if (owned === undefined) return;
    // Android's purchase sheet returns to the app before the purchase arrives, so a "no" can be out of date.
    const overtaken = document.state.getState() !== before;
    const age = now().getTime() - new Date(before.verifiedAt ?? 0).getTime();
    const waiting = before.status === 'pending' && age < PENDING_MS;
    if (owned || !(overtaken || waiting)) await confirm(owned);
  }

  store.onPurchase(() => void confirm(true));

  return {
    state: document.state,
    /** Asks the store quietly, and changes nothing when it does not answer. */
    refresh,
    async buy() {
      const outcome = await store.buy();
      if (outcome === 'purchased') await confirm(true);
      if (outcome === 'pending' && !document.state.getState().pro) {
        await document.update({ status: 'pending', verifiedAt: now().toISOString() });
      }
      return outcome;
    },
    async restore() {
      const owned = await store.restore();
      await confirm(owned);
      return owned;
    },
  };
}
