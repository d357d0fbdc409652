import { CURRENCIES } from '../../currency/currencies';
import { type Category, FIRST_PAIRS } from '../categories';
import type { MeasureId } from '../measures';
import { isWeight } from '../scales';

const COUNTERPARTS: Partial<Record<string, MeasureId>> = {
  mile: 'kilometre',
  kilometre: 'mile',
  nauticalMile: 'kilometre',
  li: 'kilometre',
  metre: 'foot',
  yard: 'metre',
  centimetre: 'inch',
  millimetre: 'inch',
  ounce: 'gram',
  liang: 'gram',
  decagram: 'gram',
  gram: 'ounce',
  kelvin: 'celsius',
  millilitre: 'usFluidOunce',
  usFluidOunce: 'millilitre',
  ukFluidOunce: 'millilitre',
  usCup: 'millilitre',
  usTablespoon: 'millilitre',
  usTeaspoon: 'millilitre',
  acre: 'hectare',
  hectare: 'acre',
  squareMile: 'squareKilometre',
  squareKilometre: 'squareMile',
  minutePerKilometre: 'minutePerMile',
  minutePerMile: 'minutePerKilometre',
  day: 'hour',
  week: 'day',
  month: 'day',
  year: 'day',
  terabyte: 'gigabyte',
  kilopascal: 'psi',
};

/** The units that a category starts with. Money goes into the user's own currency. */
export function firstPair(category: Category, ownCurrency?: string | null): (typeof FIRST_PAIRS)[Category] {
  const first = FIRST_PAIRS[category];
  if (category !== 'currency' || !ownCurrency || !CURRENCIES.includes(ownCurrency)) return first;
  return { from: ownCurrency === first.from ? first.to : first.from, to: ownCurrency };
}

/** What someone who names no target most likely wants. */
export function likelyTarget(
  category: Category,
  from: string,
  variant?: string,
  ownCurrency?: string | null,
): string {
  if (category === 'cooking') {
    if (!variant) return 'millilitre';
    return isWeight(from) ? 'usCup' : 'gram';
  }
  const first = firstPair(category, ownCurrency);
  return COUNTERPARTS[from] ?? (from === first.to ? first.from : first.to);
}
