import { asShown, asTyped } from '../numbers/format';
import type { Notation } from '../numbers/notation';
import { isSized, type UnitEntry } from './categories';
import type { Conversion } from './conversion';
import { plainAmount, plainValue, withSymbol } from './display';
import type { Dialect } from './reading/dialect';

/** A conversion in History. */
export interface UnitDetails {
  kind: 'unit';
  entry: UnitEntry;
  /** The one that the value was typed in. */
  notation: Notation;
  namesUnits: boolean;
  /** These two are plain decimals, or sizes. */
  amount: string;
  result: string;
}

export function detailsOf(conversion: Conversion, notation: Notation): UnitDetails {
  const { entry, namesUnits, result } = conversion;
  const amount = plainAmount(conversion);
  return { kind: 'unit', entry, notation, namesUnits, amount, result: plainValue(result, entry.to) };
}

/** The entry as it was typed. If the phone has changed its notation since, "1,500" would be another number. */
export function entryOf({ entry, amount, notation: then }: UnitDetails, now: Notation): UnitEntry {
  const readsTheSame =
    (then.decimal === now.decimal && then.group === now.group) || !/[.,]/.test(entry.value);
  return readsTheSame ? entry : { ...entry, value: asTyped(amount, now) };
}

/** "26.2 mi = 42.1648 km", "EU 43 = US 10". */
export function summaryOf(details: UnitDetails, { notation, nameOf }: Dialect): string {
  const { entry, namesUnits, amount, result } = details;
  const side = (plain: string, unit: string) =>
    isSized(entry.category)
      ? `${nameOf(unit)} ${asShown(plain, notation)}`
      : withSymbol(asShown(plain, notation), unit, nameOf(unit));
  const given =
    namesUnits && entryOf(details, notation) === entry ? entry.value.trim() : side(amount, entry.from);
  return `${given} = ${side(result, entry.to)}`;
}
