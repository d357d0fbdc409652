import { createBench } from './bench/bench';
import { openCapabilities } from './capabilities/capabilities';
import { openRates } from './currency/rates';
import type { Device } from './device';
import { whenIdle } from './jobs/runner';
import { openWorkshop } from './jobs/workshop';
import { openEntitlement } from './plan/entitlement';
import { openRecipes } from './recipes/recipes';
import { openSettings } from './settings/settings';
import { openDatabase } from './storage/database';
import { openUnitMode } from './units/unit-mode';

/** Opens everything that the screens use. An entry calls it once a process. */
export async function openApp(device: Device) {
  const { build, now } = device;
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
  const bench = createBench({ ...workshop, capabilities, settings });
  const recipes = await openRecipes(db, now, isPro);
  const rates = await openRates(db, device);
  const units = await openUnitMode({ db, bench, history: workshop.history, rates });

  return { ...workshop, device, settings, entitlement, capabilities, bench, recipes, rates, units };
}

export type App = Awaited<ReturnType<typeof openApp>>;
