import Fraction from 'fraction.js';
import { normalise, type Notation } from '../numbers/notation';
import { Failure, type Problem } from '../problems';
import { DAY_MS, MINUTE_MS } from '../time';
import { readInBase, writeInBase } from './bases';
import { readDate } from './date-text';

const PER_SECOND = { seconds: 1, milliseconds: 1e3, microseconds: 1e6, nanoseconds: 1e9 };
export type TimeUnit = keyof typeof PER_SECOND;

const UNITS = Object.keys(PER_SECOND) as TimeUnit[];
/** The year 5138. As milliseconds, the same count is early 1973. */
const MOST_LIKELY_SECONDS = 1e11;
/** From the year 1 to the end of 9999. */
const [FIRST_SECOND, END_SECOND] = [-62_135_596_800, 253_402_300_800];
const LONGEST_TIME = 200;
const COUNT = /^[+-]?(?:\d{1,3}(?:[ ,.'_]\d{3})+|\d+)(?:[.,]\d*)?(?:e[+-]?\d+)?$/i;
/** Programs read timestamps, so these have a point in every language. */
const FOR_PROGRAMS: Notation = { decimal: '.', group: ',' };

/** Minutes ahead of UTC. Before standard time they are not whole. */
const offsetAt = (ms: number) => -new Date(ms).getTimezoneOffset();

/** The moments at which the phone's clock shows a time: none or two of them when the clocks change. */
function momentsShowing(clock: number): number[] {
  const offsets = new Set([offsetAt(clock - DAY_MS), offsetAt(clock + DAY_MS)]);
  return [...offsets].flatMap((offset) => {
    const moment = clock - Math.round(offset * MINUTE_MS);
    return offsetAt(moment) === offset ? [moment] : [];
  });
}

function fromDate(text: string) {
  const { clock, places, offset } = readDate(text);
  const [moment, later] = offset === undefined ? momentsShowing(clock) : [clock - offset * MINUTE_MS];
  if (moment === undefined) throw new Failure('time-skipped');
  const warnings: Problem[] = later === undefined ? [] : [{ code: 'time-repeated' }];
  return { seconds: new Fraction(moment, 1000).add(`0.${places}0`), unit: undefined, warnings };
}

function fromCount(text: string, chosen: TimeUnit | undefined, notation: Notation) {
  const { value } = readInBase(text, 10, notation);
  const isLikely = (unit: TimeUnit) => value.abs().div(PER_SECOND[unit]).lt(MOST_LIKELY_SECONDS);
  const unit = chosen ?? UNITS.find(isLikely) ?? 'nanoseconds';
  return { seconds: value.div(PER_SECOND[unit]), unit, warnings: [] };
}

/** "+05:30". */
function zoneOf(offset: number): string {
  const parts = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  return (offset < 0 ? '-' : '+') + parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A Unix count or a date, as both. `unit` is what a count was read in: the chosen one, or else the likeliest. */
export function convertTimestamp(typed: string, chosen: TimeUnit | undefined, notation: Notation) {
  if (typed.length > LONGEST_TIME) throw new Failure('time-invalid');
  const text = normalise(typed, notation.decimal).replace(/^@/, '');
  const { seconds, unit, warnings } = COUNT.test(text) ? fromCount(text, chosen, notation) : fromDate(text);
  if (seconds.lt(FIRST_SECOND) || seconds.gte(END_SECOND)) throw new Failure('time-range');
  if (seconds.mul(PER_SECOND.nanoseconds).d !== 1n) throw new Failure('time-too-fine');

  const decimalOf = (value: Fraction) => writeInBase(value, 10, FOR_PROGRAMS);
  const ms = 1000 * seconds.floor().valueOf();
  const part = decimalOf(seconds.sub(seconds.floor())).slice('0.'.length);
  const places = part && `.${part.padEnd(3 * Math.ceil(part.length / 3), '0')}`;
  const clockAt = (offset: number) =>
    new Date(ms + offset * MINUTE_MS).toISOString().replace('.000Z', places);
  const offset = Math.round(offsetAt(ms));
  return {
    unit,
    warnings,
    moment: new Date(ms),
    iso: `${clockAt(0)}Z`,
    localIso: clockAt(offset) + zoneOf(offset),
    seconds: decimalOf(seconds),
    milliseconds: decimalOf(seconds.mul(1000)),
  };
}
