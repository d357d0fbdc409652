import type Fraction from 'fraction.js';
import { exact } from '../numbers/exact';
import { US_CUP } from './measures/constants';

/** Dry goods are spooned in and levelled. docs/units.md names the sources. */
const GRAMS_PER_US_CUP = {
  flour: 120,
  breadFlour: 120,
  ryeFlour: 106,
  almondFlour: 96,
  cornstarch: 112,
  cornmeal: 138,
  sugar: 200,
  casterSugar: 190,
  brownSugar: 213,
  icingSugar: 113,
  butter: 227,
  oil: 213,
  coconutOil: 226,
  /** A gram a millilitre. */
  water: 236.5882365,
  milk: 242,
  cream: 232,
  sourCream: 242,
  creamCheese: 227,
  gratedCheese: 113,
  honey: 336,
  mapleSyrup: 312,
  peanutButter: 270,
  cocoa: 84,
  chocolateChips: 170,
  oats: 89,
  rice: 198,
  breadcrumbs: 112,
  almonds: 142,
  raisins: 149,
  salt: 288,
  bakingPowder: 192,
  bakingSoda: 288,
};

export type Ingredient = keyof typeof GRAMS_PER_US_CUP;

/** In kilograms a cubic metre. */
export const DENSITIES: ReadonlyMap<string, Fraction> = new Map(
  Object.entries(GRAMS_PER_US_CUP).map(([name, grams]) => [name, exact(grams).div(1000).div(US_CUP)]),
);
