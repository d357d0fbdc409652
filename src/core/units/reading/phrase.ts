import { evaluate, LONGEST_AMOUNT } from '../../numbers/expression';
import { normalise } from '../../numbers/notation';
import { tooLong } from '../../numbers/numeral';
import { attempt, type Outcome } from '../../outcome';
import { Failure } from '../../problems';
import { CATEGORIES, type Category, isSized, type UnitEntry } from '../categories';
import { type Amount, readAmount } from './amount';
import type { Dialect } from './dialect';
import { plainHanAmount } from './han-amount';
import { extract, type Layout, layoutsOf } from './layouts';
import { likelyTarget } from './likely-target';
import { readSizePhrase } from './size-phrase';

/** Currency is last, because some of its codes are words: a cup is no Cuban peso. */
const COUNTED: Category[] = [
  ...CATEGORIES.filter((category) => !isSized(category) && category !== 'currency'),
  'currency',
];

/** Apart from its digits, no phrase is longer. */
const LONGEST_WORDING = 200;

/** "Kam" cannot be a filler, which goes from both ends: anywhere but at the start it is also "km". */
const ARABIC_HOW_MANY = /^\u0643\u0645 /;

/** The same amount again, as in "1 cup (225 g) butter". */
const RESTATED = /(?<=[^\d\s*/+(-]) ?\(\d[^()]*\)/;
const ANGLE_SYMBOL = /(?:°|deg)$/;
const LETTERS_AFTER_NUMBER = /(?<=\d ?)([a-z]{1,2})\b\.?/i;

/** Text that is no amount of this category may be one of the next. A fault in the number itself ends the search. */
function amountIn(category: Category, text: string, dialect: Dialect): Amount | undefined {
  const { value, problem } = attempt(() => readAmount(text, category, dialect));
  if (problem && problem.code !== 'amount-invalid' && problem.code !== 'amount-unfinished') {
    throw Failure.from(problem);
  }
  return value;
}

/** The field gets "26.2" of "26.2 miles", and all of "5 ft 11 in". */
function fieldValue(given: string, { amount }: Amount, category: Category, dialect: Dialect): string {
  const { rest } = extract(plainHanAmount(given), dialect.units(category), dialect);
  return attempt(() => evaluate(rest, dialect.notation)).value?.equals(amount) ? rest : given;
}

function readLayout({ given, target }: Layout, categories: Category[], dialect: Dialect, variant?: string) {
  const readings = categories.flatMap((category) => {
    const to = target === undefined ? null : dialect.units(category).idOf(target);
    const amount = to === undefined ? undefined : amountIn(category, given, dialect);
    return amount?.named ? [{ category, to, amount, unit: amount.named }] : [];
  });
  // "8 L/100" could also be a hundredth of 8 litres.
  const best =
    readings.find(({ category }) => category === 'fuelEconomy') ??
    readings.find(({ unit }) => unit.isExact) ??
    readings[0];
  if (!best) return undefined;
  const { category, amount, unit } = best;
  const to = best.to ?? likelyTarget(category, unit.id, variant, dialect.currency);
  return { category, variant, value: fieldValue(given, amount, category, dialect), from: unit.id, to };
}

function readCounted(text: string, categories: Category[], dialect: Dialect, variant?: string) {
  for (const layout of layoutsOf(text, dialect)) {
    const entry = readLayout(layout, categories, dialect, variant);
    if (entry) return entry;
  }
  return undefined;
}

function readRecipeLine(text: string, dialect: Dialect) {
  const { id, rest } = extract(text, dialect.variants('cooking'), dialect);
  if (id === undefined) return undefined;
  const spelledOut = rest.replace(RESTATED, '').replace(LETTERS_AFTER_NUMBER, (written, letters: string) => {
    const unit = dialect.recipeUnit(letters);
    return unit ? dialect.nameOf(unit) : written;
  });
  const asWritten = readCounted(rest, ['cooking'], dialect, id);
  const entry = asWritten ?? readCounted(spelledOut, ['cooking'], dialect, id);
  // Whoever wants "2 t rice" in kilograms means tonnes.
  return asWritten ?? (entry?.to === 'kilogram' || entry?.to === 'pound' ? undefined : entry);
}

/** Degrees that name no scale are in the other one: "180 degrees to Fahrenheit". Alone, they are in the region's. */
function readBareDegrees(text: string, dialect: Dialect): UnitEntry | undefined {
  const [worded = text, target] = dialect.cuts(text)[0] ?? [];
  if (target === undefined && ANGLE_SYMBOL.test(text)) return undefined;
  const to = target
    ? dialect.units('temperature').idOf(target)
    : likelyTarget('temperature', dialect.thermometer);
  if (to !== 'celsius' && to !== 'fahrenheit') return undefined;
  const given = dialect.inDigits(worded);
  const amount = amountIn('angle', given, dialect);
  if (amount?.named?.id !== 'degree') return undefined;
  const value = fieldValue(given, amount, 'angle', dialect);
  // A value that keeps its units has minutes too, and is an angle.
  return value === given
    ? undefined
    : { category: 'temperature', value, from: likelyTarget('temperature', to), to };
}

/** "usd to eur" and "cup of flour" ask for one. A lone word is no phrase. */
function readOne(text: string, dialect: Dialect) {
  if (/\d/.test(text)) return undefined;
  const hasTarget = dialect.cuts(text).some((sides) => sides.every(Boolean) && sides[0] !== sides[1]);
  return (
    readRecipeLine(`1 ${text}`, dialect) ??
    (hasTarget ? readCounted(`1 ${text}`, COUNTED, dialect) : undefined)
  );
}

function whyUnread(text: string, dialect: Dialect): Failure {
  const isUnit = (name: string) => COUNTED.some((category) => dialect.units(category).idOf(name));
  const [given = text, target] = dialect.cuts(text).find(([, after]) => after) ?? [];
  if (target && readLayout({ given }, COUNTED, dialect)) {
    return isUnit(target)
      ? new Failure('different-kinds', { given, target })
      : new Failure('unknown-unit', { text: target });
  }
  const name = /^-?\d[\d.,]* ?([^\d\s.,]\D*)$/.exec(given)?.[1];
  return name && !isUnit(name) ? new Failure('unknown-unit', { text: name }) : new Failure('unknown-phrase');
}

/** Reads a whole request, such as "26.2 miles to km", "350F" or "2 cups of flour in grams". */
export function readPhrase(typed: string, dialect: Dialect): Outcome<UnitEntry> {
  return attempt(() => {
    const start = normalise(typed.slice(0, LONGEST_AMOUNT), dialect.notation.decimal);
    if (start.replace(/[\d., ]/g, '').length > LONGEST_WORDING) throw new Failure('unknown-phrase');
    if (typed.length > LONGEST_AMOUNT) throw tooLong();

    const text = dialect.trim(start.replace(ARABIC_HOW_MANY, ''));
    const entry =
      readRecipeLine(text, dialect) ??
      readBareDegrees(text, dialect) ??
      readCounted(text, COUNTED, dialect) ??
      readSizePhrase(text, dialect) ??
      readOne(text, dialect);
    if (!entry) throw whyUnread(text, dialect);
    return entry;
  });
}
