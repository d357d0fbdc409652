import type * as ExpoIap from 'expo-iap';
import { type Deferred, deferred } from '../core/deferred';
import type { Store } from '../core/device/store';

type Outcome = Awaited<ReturnType<Store['buy']>>;

/** Errors that are answers. After `held`, the store knows whether the earlier purchase is paid or pending. */
const ANSWERS: Partial<Record<`${ExpoIap.ErrorCode}`, Outcome | 'held'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'held',
  'duplicate-purchase': 'held',
};

const isPaid = (purchase: ExpoIap.Purchase) =>
  purchase.purchaseState === 'purchased' && !('revocationDateIOS' in purchase && purchase.revocationDateIOS);

function outcomeOf(purchases: ExpoIap.Purchase[]): Outcome | undefined {
  if (purchases.some(isPaid)) return 'purchased';
  return purchases.some(({ purchaseState }) => purchaseState === 'pending') ? 'pending' : undefined;
}

/** The App Store or Google Play through expo-iap, for one non-consumable product. */
export function createPhoneStore(iap: typeof ExpoIap, sku: string): Store {
  const listeners: (() => void)[] = [];
  const isPro = ({ productId }: ExpoIap.Purchase) => productId === sku;
  let connection: Promise<boolean> | undefined;
  let buying: Deferred<Outcome> | undefined;

  /** Connects on first use, and again after a failure: Google Play drops connections. */
  const connected =
    <T>(work: () => Promise<T>) =>
    async () => {
      try {
        if (!(await (connection ??= iap.initConnection()))) throw new Error('The store cannot be reached.');
        return await work();
      } catch (error) {
        connection = undefined;
        throw error;
      }
    };

  /** Google refunds a purchase left unfinished for three days. A failure here is made good at the next look. */
  const finish = (purchase: ExpoIap.Purchase) =>
    iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);

  async function price() {
    const [product] = (await iap.fetchProducts({ skus: [sku], type: 'in-app' })) ?? [];
    if (!product?.displayPrice) throw new Error(`The store does not offer ${sku}.`);
    return product.displayPrice;
  }

  async function held() {
    const purchases = (await iap.getAvailablePurchases()).filter(isPro);
    for (const purchase of purchases.filter(isPaid)) {
      if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false)
        void finish(purchase);
    }
    return outcomeOf(purchases);
  }

  async function ownsPro() {
    if ((await held()) === 'purchased') return true;
    // A failed query can come back as an empty list, so "no" counts only from a store that can name the price.
    await price();
    return false;
  }

  /** On iOS the sync rejects when the user backs out of signing in, though the phone may hold the purchase. */
  const restore = () =>
    iap.restorePurchases().then(ownsPro, async (error: unknown) => {
      if ((await held()) === 'purchased') return true;
      throw error;
    });

  function settle(purchases: ExpoIap.Purchase[]) {
    const outcome = outcomeOf(purchases.filter(isPro));
    if (outcome) buying?.resolve(outcome);
  }

  async function answerIn(error: unknown): Promise<Outcome> {
    const { code } = error as { code?: ExpoIap.ErrorCode };
    const answer = code && ANSWERS[code];
    const outcome = answer === 'held' ? await held() : answer;
    if (!outcome) throw error;
    return outcome;
  }

  // The outcome comes as an event, or from the call alone: iOS sends no event for a transaction already seen.
  function buy() {
    buying ??= deferred();
    iap
      .requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } })
      .then((result) => settle([result ?? []].flat()), buying.reject);
    return buying.promise.finally(() => (buying = undefined)).catch(answerIn);
  }

  iap.purchaseErrorListener((error) => buying?.reject(error));
  iap.purchaseUpdatedListener((purchase) => {
    settle([purchase]);
    if (!isPro(purchase) || !isPaid(purchase)) return;
    for (const listener of listeners) listener();
    void finish(purchase);
  });

  return {
    price: connected(price),
    buy: connected(buy),
    ownsPro: connected(ownsPro),
    restore: connected(restore),
    onPurchase: (listener) => void listeners.push(listener),
  };
}
