import { createBench } from './bench/bench';
import { openCapabilities } from './capabilities/capabilities';
import { openRates } from './currency/rates';
import type { Device } from './device';
import { whenIdle } from './jobs/runner';
import { openWorkshop } from './jobs/workshop';
import { createAds } from './plan/ads';
import { openEntitlement } from './plan/entitlement';
import { openRecipes } from './recipes/recipes';
import { openSettings } from './settings/settings';
import { openExchange } from './share/exchange';
import { openDatabase } from './storage/database';
import { openUnitMode } from './units/unit-mode';

/** Opens everything that the screens use. An entry calls it once a process. */
export async function openApp(device: Device) {
  const { build, now, files, sharedFolder: folder } = device;
  const db = await openDatabase(device.database);
  const settings = await openSettings(db);
  const entitlement = await openEntitlement(db, device.store, now);
  const isPro = () => entitlement.state.getState().pro;
  const workshop = await openWorkshop(device, { db, owner: 'app', isPro });
  const capabilities = await openCapabilities({
    db,
    engine: workshop.engine,
    build,
    now,
    whenIdle: () => whenIdle(workshop.runner),
  });
  const ads = createAds({ slot: device.adSlot, db, runner: workshop.runner, now, isPro });
  // Only this Bench's batches bring an ad, and never those of a share sheet's.
  const bench = createBench({ ...workshop, capabilities, settings, onStarted: ads.afterBatch });
  const recipes = await openRecipes(db, now, isPro);
  const rates = await openRates(db, device);
  const units = await openUnitMode({ db, bench, history: workshop.history, rates });
  const followed = [settings, entitlement, recipes, capabilities].map(({ state }) => state);
  const exchange = folder && (await openExchange({ ...workshop, db, files, folder, now, followed }));

  return {
    ...workshop,
    device,
    settings,
    entitlement,
    ads,
    capabilities,
    bench,
    recipes,
    rates,
    units,
    exchange,
  };
}

export type App = Awaited<ReturnType<typeof openApp>>;
