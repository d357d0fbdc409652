import { expect, test } from 'vitest';
import { openNodeSqlite } from '../../dev/convert/node-sqlite';
import { createStandInStore } from '../../dev/stand-ins/store';
import { deferred } from '../../src/core/deferred';
import { openEntitlement } from '../../src/core/plan/entitlement';
import { openDatabase } from '../../src/core/storage/database';

async function install(account = {}) {
  const db = await openDatabase(openNodeSqlite());
  const store = createStandInStore(account);
  const clock = { day: 1 };
  const open = () => openEntitlement(db, store, () => new Date(2027, 2, clock.day));
  async function afterLaunch() {
    const { refresh, state } = await open();
    await refresh();
    return state.getState();
  }
  return { store, clock, afterLaunch, entitlement: await open() };
}

test('Pro stands while the store is unreachable, and ends when the store confirms a refund', async () => {
  const { store, entitlement, afterLaunch } = await install();
  await entitlement.buy();
  store.account.setState({ owned: false, reachable: false });
  await expect(entitlement.restore()).rejects.toThrow();
  expect(await afterLaunch()).toMatchObject({ pro: true });
  store.account.setState({ reachable: true });
  expect(await afterLaunch()).toMatchObject({ pro: false, status: 'none' });
});

test('a cancelled purchase changes nothing', async () => {
  const { entitlement } = await install({ outcome: 'cancelled' });
  expect(await entitlement.buy()).toBe('cancelled');
  expect(entitlement.state.getState()).toMatchObject({ pro: false, status: 'none' });
});

test('a pending purchase shows for three days, and unlocks Pro whenever it is approved', async () => {
  const { store, clock, entitlement, afterLaunch } = await install({ outcome: 'pending' });
  await entitlement.buy();
  clock.day = 3;
  expect(await afterLaunch()).toMatchObject({ pro: false, status: 'pending' });
  clock.day = 5;
  expect(await afterLaunch()).toMatchObject({ pro: false, status: 'none' });
  store.approve();
  expect(entitlement.state.getState()).toMatchObject({ pro: true, status: 'purchased' });
});

test('a slow "no" from before a purchase does not take it away', async () => {
  const { store, entitlement } = await install();
  const answer = deferred<boolean>();
  store.ownsPro = () => answer.promise;
  const refreshing = entitlement.refresh();
  await entitlement.buy();
  answer.resolve(false);
  await refreshing;
  expect(entitlement.state.getState().pro).toBe(true);
});
