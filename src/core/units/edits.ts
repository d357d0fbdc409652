import { asTyped } from '../numbers/format';
import type { Notation } from '../numbers/notation';
import { FIRST_PAIRS, isSized, type UnitEntry, unitsOf } from './categories';
import type { Conversion } from './conversion';
import { plainAmount, plainValue } from './display';

/** What is on screen: the entry, and its conversion unless the value is empty or wrong. */
interface Shown {
  entry: UnitEntry;
  conversion: Conversion | undefined;
}

/** Reverses the units. A number stays; "5 ft 11 in" or a size means nothing in the other unit, so the result moves up. */
export function swapped({ entry, conversion }: Shown, notation: Notation): UnitEntry {
  const reversed = { ...entry, from: entry.to, to: entry.from };
  if (!conversion || !(conversion.namesUnits || isSized(entry.category))) return reversed;
  const [first = ''] = plainValue(conversion.result, entry.to).split(' / ');
  return { ...reversed, value: asTyped(first, notation) };
}

/** Choosing the other side's unit swaps the two. */
export function withUnit(shown: Shown, side: 'from' | 'to', unit: string, notation: Notation): UnitEntry {
  const { entry, conversion } = shown;
  if (unit === entry[side]) return entry;
  if (unit === entry.from || unit === entry.to) return swapped(shown, notation);
  // Left in the value, its own unit would overrule the choice.
  const value =
    side === 'from' && conversion?.namesUnits ? asTyped(plainAmount(conversion), notation) : entry.value;
  return { ...entry, value, [side]: unit };
}

/** Falls back on the category's first pair where a unit is missing, as Italy's sizes are from the men's chart. */
export function withKnownUnits(entry: UnitEntry): UnitEntry {
  const units = unitsOf(entry);
  const { from, to } = FIRST_PAIRS[entry.category];
  return units.includes(entry.from) && units.includes(entry.to) ? entry : { ...entry, from, to };
}
