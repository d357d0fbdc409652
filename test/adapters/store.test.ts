// expo-iap's native half cannot run here. Its stand-in answers as the library's types and source say.
import { expect, test, vi } from 'vitest';
import { createPhoneStore } from '../../src/phone/store';

const PAID = { productId: 'pro', purchaseState: 'purchased' };
const PENDING = { productId: 'pro', purchaseState: 'pending', isAcknowledgedAndroid: false };
const failure = (code: string) => Object.assign(new Error(code), { code });
const failing = (code: string) => () => Promise.reject(failure(code));

function open(answers = {}) {
  const send = {};
  const iap = {
    initConnection: vi.fn(async () => true),
    fetchProducts: async () => [{ id: 'pro', displayPrice: '9,99 €' }],
    getAvailablePurchases: async () => [],
    restorePurchases: vi.fn(async () => {}),
    requestPurchase: vi.fn(async () => null),
    finishTransaction: vi.fn(async () => {}),
    purchaseUpdatedListener: (listener) => (send.purchase = listener),
    purchaseErrorListener: (listener) => (send.error = listener),
    ...answers,
  };
  const store = createPhoneStore(iap, 'pro');
  const told = vi.fn();
  store.onPurchase(told);
  return { store, iap, send, told };
}

const holding = (...purchases) => ({ getAvailablePurchases: async () => purchases });

test.each([
  ['purchase', PAID, 'purchased'],
  ['purchase', PENDING, 'pending'],
  ['error', failure('deferred-payment'), 'pending'],
  ['error', failure('user-cancelled'), 'cancelled'],
])('a %s event %j ends a purchase as %s', async (kind, event, outcome) => {
  const { store, iap, send } = open({ requestPurchase: async () => void setTimeout(send[kind], 0, event) });
  expect(await store.buy()).toBe(outcome);
  const finished = outcome === 'purchased' ? [[{ purchase: PAID, isConsumable: false }]] : [];
  expect(iap.finishTransaction.mock.calls).toEqual(finished);
});

test.each([
  ['purchased', { requestPurchase: async () => PAID }],
  ['cancelled', { requestPurchase: failing('user-cancelled') }],
  ['purchased', { requestPurchase: failing('already-owned'), ...holding(PAID) }],
  ['pending', { requestPurchase: failing('already-owned'), ...holding(PENDING) }],
])('with no event, the call itself ends a purchase as %s', async (outcome, answers) => {
  expect(await open(answers).store.buy()).toBe(outcome);
});

test('a failed purchase rejects, and the next one connects again and succeeds', async () => {
  const { store, iap } = open();
  iap.requestPurchase.mockRejectedValueOnce(failure('service-disconnected')).mockResolvedValue([PAID]);
  await expect(store.buy()).rejects.toThrow('service-disconnected');
  expect([await store.buy(), await store.price()]).toEqual(['purchased', '9,99 €']);
  expect(iap.initConnection).toHaveBeenCalledTimes(2);
});

test('only a paid purchase of Pro that arrives by itself is told', () => {
  const { send, told } = open({ finishTransaction: failing('network-error') });
  for (const other of [PENDING, { ...PAID, productId: 'other' }, { ...PAID, revocationDateIOS: 1 }])
    send.purchase(other);
  expect(told).not.toHaveBeenCalled();
  send.purchase(PAID);
  expect(told).toHaveBeenCalledOnce();
});

test.each([
  [[PAID], true],
  [[], false],
  [[PENDING], false],
  [[{ ...PAID, revocationDateIOS: 1 }], false],
])('holding %j, Pro is owned: %s, and only Restore may ask to sign in', async (purchases, owned) => {
  const { store, iap } = open(holding(...purchases));
  expect(await store.ownsPro()).toBe(owned);
  expect(iap.restorePurchases).not.toHaveBeenCalled();
  expect(await store.restore()).toBe(owned);
  expect(iap.restorePurchases).toHaveBeenCalledOnce();
});

test('a purchase that was paid while the app was closed is acknowledged', async () => {
  const purchase = { ...PAID, isAcknowledgedAndroid: false };
  const { store, iap } = open(holding(purchase));
  await store.ownsPro();
  expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
});

test.each([
  ['refuses to connect', { initConnection: failing('init-connection') }],
  ['does not connect', { initConnection: async () => false }],
  ['fails the query', { getAvailablePurchases: failing('service-error') }],
  ['lists nothing and is offline', { fetchProducts: failing('network-error') }],
  ['lists nothing and knows no product', { fetchProducts: async () => [] }],
])('a store that %s never reads as "not owned"', async (_, answers) => {
  const { store } = open(answers);
  await expect(store.ownsPro()).rejects.toThrow();
  await expect(store.restore()).rejects.toThrow();
});

test('a failed sync still restores a purchase that the phone holds, and never denies one', async () => {
  const restorePurchases = failing('sync-error');
  expect(await open({ restorePurchases, ...holding(PAID) }).store.restore()).toBe(true);
  await expect(open({ restorePurchases }).store.restore()).rejects.toThrow('sync-error');
});
