import { Failure } from '../problems';
import { isWeekday, monthOf, plainDate } from './date-words';

/** A date and time as written. */
interface WrittenDate {
  /** Its whole seconds as if they were in UTC, in milliseconds since 1970. */
  clock: number;
  /** The digits after the seconds' point. */
  places: string;
  /** Minutes ahead of UTC, where it names a zone. */
  offset?: number;
}

const IN_NUMBERS = /^\d+([./-]) ?\d+\1 ?\d+\.?$/;
const TIME =
  /(?:^|t|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,](\d+))?)?(?:([ap])m)?(?: ?(z|utc|gmt))?(?: ?([+-])([01]?\d|2[0-3])(?::?([0-5]\d))?(?!\d))?/;

const wordsIn = (text: string): string[] => text.match(/[^\s,./-]+/g) ?? [];

/** "Mar" is a Tuesday only where it is not needed as March. */
function withoutWeekday(text: string): string {
  const [first = '', second = '', ...others] = wordsIn(text);
  return others.length > 1 && isWeekday(first) ? text.slice(text.indexOf(second, first.length)) : text;
}

/** Year, month and day, from a date in any order that can only be read one way. */
function dayOf(text: string): number[] {
  const words = wordsIn(text);
  const numbers = words.filter((word) => /^\d{1,4}$/.test(word));
  const year = numbers.find(({ length }) => length === 4);
  const [first, second] = numbers.filter(({ length }) => length <= 2).map(Number);
  const month = words.map(monthOf).find(Boolean);
  if (words.length !== 3 || !year || first === undefined) throw new Failure('time-invalid');
  if (month) return [Number(year), month, first];
  if (second === undefined || words[1] === year || !IN_NUMBERS.test(text)) throw new Failure('time-invalid');

  // No country writes the month first with points.
  const isDayFirst = words[0] !== year && (first > 12 || text.includes('.'));
  if (isDayFirst) return [Number(year), second, first];
  if (words[0] !== year && second <= 12 && first !== second) throw new Failure('time-ambiguous', { text });
  return [Number(year), first, second];
}

/** `Date` rolls 30 February over into March, and `Date.UTC` takes year 50 for 1950. */
function clockOf(
  [year = 0, month = 0, day = 0]: number[],
  hour: number,
  minute: number,
  second: number,
): number {
  const date = new Date(0);
  date.setUTCFullYear(year, month - 1, day);
  const exists = date.getUTCMonth() === month - 1 && hour < 24 && minute < 60 && second < 60;
  if (!exists) throw new Failure('time-no-such-date');
  return date.setUTCHours(hour, minute, second);
}

/** Reads ISO 8601 and the usual spellings of mail, logs and people. Hermes's `Date.parse` knows few of them. */
export function readDate(typed: string): WrittenDate {
  const text = plainDate(typed);
  const [
    ,
    hours = '0',
    minutes = '0',
    seconds = '0',
    places = '',
    half,
    utc,
    sign,
    zoneHours,
    zoneMinutes = '0',
  ] = TIME.exec(text) ?? [];
  if (half && Number(hours) > 12) throw new Failure('time-no-such-date');
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const clock = clockOf(
    dayOf(withoutWeekday(text.replace(TIME, ' ').trim())),
    hour,
    Number(minutes),
    Number(seconds),
  );
  if (!sign) return { clock, places, offset: utc ? 0 : undefined };
  return { clock, places, offset: (sign === '-' ? -1 : 1) * (60 * Number(zoneHours) + Number(zoneMinutes)) };
}
