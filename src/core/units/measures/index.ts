import { DATA_RATE, DATA_SIZE } from './data';
import { ENERGY, POWER, TEMPERATURE } from './heat';
import { DENSITY, EVERYDAY_MASS, OTHER_MASS } from './matter';
import type { Measure } from './measure';
import { FORCE, PRESSURE, TORQUE } from './mechanics';
import { ANGLE, FREQUENCY, FUEL_ECONOMY, SPEED, TIME } from './motion';
import { AREA, LENGTH } from './space';
import { EVERYDAY_VOLUME, FLOW, KITCHEN_VOLUME, TRADE_VOLUME } from './volume';

/** The units that have a fixed definition, by category, commonest first. History stores their ids: rename none. */
export const MEASURED = {
  length: LENGTH,
  mass: { ...EVERYDAY_MASS, ...OTHER_MASS },
  temperature: TEMPERATURE,
  volume: { ...EVERYDAY_VOLUME, ...TRADE_VOLUME },
  cooking: { ...EVERYDAY_MASS, ...EVERYDAY_VOLUME, ...KITCHEN_VOLUME, metricPound: OTHER_MASS.metricPound },
  area: AREA,
  speed: SPEED,
  time: TIME,
  dataSize: DATA_SIZE,
  fuelEconomy: FUEL_ECONOMY,
  pressure: PRESSURE,
  power: POWER,
  torque: TORQUE,
  energy: ENERGY,
  angle: ANGLE,
  force: FORCE,
  dataRate: DATA_RATE,
  density: DENSITY,
  flow: FLOW,
  frequency: FREQUENCY,
};

type KeyOfAny<Table> = Table extends unknown ? keyof Table : never;
export type MeasureId = KeyOfAny<(typeof MEASURED)[keyof typeof MEASURED]>;

export const MEASURES: ReadonlyMap<string, Measure> = new Map(
  Object.values(MEASURED).flatMap((units) => Object.entries<Measure>(units)),
);

export function measureOf(id: string): Measure {
  const measure = MEASURES.get(id);
  if (!measure) throw new Error(`${id} has no definition.`);
  return measure;
}

/** The unit in which the rest is said: 5 feet 11, 11 stone 4. */
export const MINOR_UNITS: Partial<Record<string, MeasureId>> = {
  foot: 'inch',
  metre: 'centimetre',
  stone: 'pound',
  pound: 'ounce',
  day: 'hour',
  hour: 'minute',
  minute: 'second',
  degree: 'arcminute',
  arcminute: 'arcsecond',
};
