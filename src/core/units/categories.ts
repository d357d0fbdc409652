import { CURRENCIES, CURRENCY_DECIMALS } from '../currency/currencies';
import { DENSITIES } from './ingredients';
import { MEASURED, MEASURES } from './measures';
import { type Chart, CHARTS, type SizeCategory } from './sizes/charts';

export type Category = keyof typeof MEASURED | SizeCategory | 'currency';

/** A unit's id is that of a measure, a currency's code, or a size system. */
interface Pair {
  from: string;
  to: string;
  /** The ingredient in cooking, and the wearer for sizes. */
  variant?: string;
}

/** All that unit mode shows follows from this. */
export interface UnitEntry extends Pair {
  category: Category;
  /** As it was typed. */
  value: string;
}

/** What each category starts with, in the order that they are offered and that a phrase is tried. */
export const FIRST_PAIRS: Record<Category, Pair> = {
  length: { from: 'foot', to: 'centimetre' },
  mass: { from: 'pound', to: 'kilogram' },
  temperature: { from: 'celsius', to: 'fahrenheit' },
  currency: { from: 'EUR', to: 'USD' },
  volume: { from: 'usGallon', to: 'litre' },
  cooking: { from: 'usCup', to: 'gram', variant: 'flour' },
  area: { from: 'squareFoot', to: 'squareMetre' },
  speed: { from: 'milePerHour', to: 'kilometrePerHour' },
  time: { from: 'hour', to: 'minute' },
  dataSize: { from: 'gigabyte', to: 'megabyte' },
  shoes: { from: 'sizeEu', to: 'sizeUs', variant: 'women' },
  clothing: { from: 'sizeEu', to: 'sizeUs', variant: 'women' },
  fuelEconomy: { from: 'usMpg', to: 'litrePer100Km' },
  pressure: { from: 'psi', to: 'bar' },
  power: { from: 'horsepower', to: 'kilowatt' },
  torque: { from: 'poundFoot', to: 'newtonMetre' },
  energy: { from: 'kilocalorie', to: 'kilojoule' },
  angle: { from: 'degree', to: 'radian' },
  force: { from: 'poundForce', to: 'newton' },
  dataRate: { from: 'megabitPerSecond', to: 'megabytePerSecond' },
  density: { from: 'poundPerCubicFoot', to: 'kilogramPerCubicMetre' },
  flow: { from: 'usGallonPerMinute', to: 'litrePerMinute' },
  frequency: { from: 'revolutionPerMinute', to: 'hertz' },
};

export const CATEGORIES = Object.keys(FIRST_PAIRS) as Category[];

export const isSized = (category: Category): category is SizeCategory => category in CHARTS;

type Scope = Pick<UnitEntry, 'category' | 'variant'>;

export const chartOf = ({ category, variant }: Scope): Chart | undefined =>
  isSized(category) && variant ? CHARTS[category][variant] : undefined;

/** Until a wearer is chosen, sizes have the systems of the women's chart, which has them all. */
export function unitsOf({ category, variant }: Scope): string[] {
  if (isSized(category)) return Object.keys(CHARTS[category][variant ?? 'women'] ?? {});
  return category === 'currency' ? CURRENCIES : Object.keys(MEASURED[category]);
}

export function variantsOf(category: Category): string[] {
  if (isSized(category)) return Object.keys(CHARTS[category]);
  return category === 'cooking' ? [...DENSITIES.keys()] : [];
}

export const symbolOf = (unit: string): string | undefined =>
  CURRENCY_DECIMALS.has(unit) ? unit : MEASURES.get(unit)?.symbol;
