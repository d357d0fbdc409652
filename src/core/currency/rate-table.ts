import * as v from 'valibot';
import { DAY_MS } from '../time';
import { CURRENCY_DECIMALS } from './currencies';

const Code = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));
const Day = v.pipe(v.string(), v.isoDate());

export const RateTableSchema = v.pipe(
  v.object({
    base: Code,
    /** The rates' own day, as YYYY-MM-DD. */
    date: Day,
    /** How much of each currency one of `base` buys. */
    rates: v.record(Code, v.pipe(v.number(), v.finite(), v.gtValue(0))),
    /** The day of each rate that is older than `date`. */
    olderDates: v.optional(v.record(Code, Day)),
  }),
  v.check(
    ({ base, rates }) => Object.keys(rates).some((code) => code !== base && CURRENCY_DECIMALS.has(code)),
    'The table has no rates.',
  ),
);

export type RateTable = v.InferOutput<typeof RateTableSchema>;

export const rateOf = ({ base, rates }: RateTable, code: string): number | undefined =>
  code === base ? 1 : rates[code];

/** The day of the oldest of these currencies' rates. */
export const dateOf = ({ date, olderDates }: RateTable, codes: string[]): string =>
  codes.map((code) => olderDates?.[code] ?? date).sort()[0] ?? date;

/** Adds the currencies that only `fallback` has, each with its day where that is older. */
export function withFallback(table: RateTable, fallback: RateTable | undefined): RateTable {
  if (fallback?.base !== table.base) return table;
  const older = Object.keys(fallback.rates)
    .filter((code) => !(code in table.rates))
    .map((code) => [code, dateOf(fallback, [code])] as const)
    .filter(([, date]) => date < table.date);
  return {
    ...table,
    rates: { ...fallback.rates, ...table.rates },
    ...(older.length > 0 && { olderDates: { ...table.olderDates, ...Object.fromEntries(older) } }),
  };
}

/** Time zones and a slow clock can put a true date a little ahead. */
const AHEAD_MS = 2 * DAY_MS;

/** The table in a reply. Throws if the reply is bad, empty or older than the one held. */
export function acceptTable(reply: unknown, held: RateTable | undefined, now: Date): RateTable {
  const table = v.parse(RateTableSchema, reply);
  if (held && table.date < held.date)
    throw new Error(`The table of ${table.date} is older than ${held.date}.`);
  // Once held, such a table would shut out every true one as older.
  if (table.date > new Date(now.getTime() + AHEAD_MS).toISOString()) {
    throw new Error(`The table of ${table.date} is from the future.`);
  }
  return table;
}
