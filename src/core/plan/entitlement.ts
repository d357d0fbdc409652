import * as v from 'valibot';
import type { Store } from '../device/store';
import type { Database } from '../storage/database';
import { openDocument } from '../storage/document';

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

  store.onPurchase(() => void confirm(true));

  return {
    state: document.state,
    /** Asks the store quietly, and changes nothing when it does not answer. */
    refresh: () => store.ownsPro().then(confirm, () => undefined),
    async buy() {
      const outcome = await store.buy();
      if (outcome === 'purchased') await confirm(true);
      if (outcome === 'pending') await document.update({ status: 'pending' });
      return outcome;
    },
    async restore() {
      const owned = await store.restore();
      await confirm(owned);
      return owned;
    },
  };
}
