import { CURRENCY_DECIMALS, MAJOR_CURRENCIES } from '../currency/currencies';
import { type Precision, toPlaces, toPlain } from '../numbers/format';
import { attempt } from '../outcome';
import { symbolOf, unitsOf } from './categories';
import type { Conversion, Value } from './conversion';

export const PRECISION = {
  result: { exact: 10, rounded: 6 },
  list: { exact: 7, rounded: 6 },
  full: { exact: 15, rounded: 15 },
  /** For money that is less than its smallest coin. */
  trace: { exact: 3, rounded: 3 },
} satisfies Record<string, Precision>;

/** A value as a plain decimal. Money has its currency's decimals. */
export function plainValue(value: Value, unit: string, precision: Precision = PRECISION.result): string {
  if (typeof value === 'string') return value;
  const decimals = CURRENCY_DECIMALS.get(unit);
  if (decimals === undefined) return toPlain(value, precision);
  return toPlaces(value, decimals) ?? toPlain(value, value.abs().lt(1) ? PRECISION.trace : precision);
}

/** The amount that was typed, as a plain decimal. */
export const plainAmount = ({ amount }: Conversion): string =>
  typeof amount === 'string' ? amount : toPlain(amount, PRECISION.full);

/** "71 in", "45°". A unit without a symbol gets `name`, if there is one. */
export function withSymbol(figure: string, unit: string, name?: string): string {
  const label = symbolOf(unit) ?? name;
  if (!label) return figure;
  return /^[°′″]$/.test(label) ? figure + label : `${figure} ${label}`;
}

/** The amount in the rest of its category. Of the currencies, that is the recent and the major ones. */
export function inOtherUnits(
  { entry, inUnit }: Conversion,
  recent: string[],
): { unit: string; plain: string }[] {
  const units =
    entry.category === 'currency' ? [...new Set([...recent, ...MAJOR_CURRENCIES])] : unitsOf(entry);
  return units
    .filter((unit) => unit !== entry.from && unit !== entry.to)
    .flatMap((unit) => {
      const { value } = attempt(() => inUnit(unit));
      return value ? [{ unit, plain: plainValue(value, unit, PRECISION.list) }] : [];
    });
}
