import type Fraction from 'fraction.js';
import { exact } from '../numbers/exact';
import { asShown, toPlain } from '../numbers/format';
import type { Notation } from '../numbers/notation';
import type { Conversion } from './conversion';
import { PRECISION, withSymbol } from './display';
import { type MeasureId, measureOf } from './measures';

/** Results that people say in parts, and the units of those parts. */
const PARTS: Partial<Record<string, MeasureId[]>> = {
  foot: ['foot', 'inch'],
  stone: ['stone', 'pound'],
  pound: ['pound', 'ounce'],
  day: ['day', 'hour', 'minute'],
  hour: ['hour', 'minute', 'second'],
  minute: ['minute', 'second'],
  degree: ['degree', 'arcminute', 'arcsecond'],
};

const LAST_PART_STEP = exact(0.1);
const FINEST_INCH_MARK = '1/64';
/** Past this, no one counts in parts. */
const LARGEST_IN_PARTS = 1e6;

const about = (text: string, isExact: boolean) => (isExact ? text : `≈ ${text}`);

function inParts(value: Fraction, units: MeasureId[], notation: Notation): string | undefined {
  const sizes = units.map((unit) => measureOf(unit).size);
  const total = value.mul(sizes[0] ?? 1);
  // Rounding comes first, so that 5 ft 11.99 in carries over into 6 ft.
  const rounded = total.roundTo(LAST_PART_STEP.mul(sizes.at(-1) ?? 1));
  const parts = units.flatMap((unit, index) => {
    const above = sizes[index - 1];
    const share = (above ? rounded.mod(above) : rounded).div(measureOf(unit).size);
    const count = index === units.length - 1 ? share : share.floor();
    return count.equals(0) ? [] : [withSymbol(asShown(toPlain(count, PRECISION.result), notation), unit)];
  });
  return parts.length > 0 ? about(parts.join(' '), rounded.equals(total)) : undefined;
}

function onTapeMeasure(inches: Fraction): string | undefined {
  const mark = inches.roundTo(FINEST_INCH_MARK);
  return mark.equals(0) ? undefined : about(withSymbol(mark.toFraction(true), 'inch'), mark.equals(inches));
}

function asPace(minutes: Fraction, unit: string): string {
  const seconds = minutes.mul(60).round().valueOf();
  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return about(withSymbol(clock, unit), minutes.mul(60).equals(seconds));
}

function asSpoken(result: Fraction, { category, to }: Conversion['entry'], notation: Notation) {
  if (result.d === 1n || result.lt(0) || result.gt(LARGEST_IN_PARTS)) return undefined;
  if (to === 'inch') return onTapeMeasure(result);
  if (category === 'speed' && measureOf(to).reciprocal) return asPace(result, to);
  return PARTS[to] && inParts(result, PARTS[to], notation);
}

/** The result put another way, where that helps: in feet and inches, as an exchange rate, or with more digits. */
export function restate({ entry, rate, result }: Conversion, notation: Notation): string | undefined {
  if (typeof result === 'string') return undefined;
  if (rate) return `1 ${entry.from} = ${asShown(toPlain(rate, PRECISION.list), notation)} ${entry.to}`;
  const spoken = asSpoken(result, entry, notation);
  const full = toPlain(result, PRECISION.full);
  if (spoken ?? full === toPlain(result, PRECISION.result)) return spoken;
  return about(withSymbol(asShown(full, notation), entry.to), exact(full).equals(result));
}
