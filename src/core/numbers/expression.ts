import type Fraction from 'fraction.js';
import { LIMITS } from '../limits';
import { Failure } from '../problems';
import { exact, PI, powerOfTen } from './exact';
import type { Notation } from './notation';
import { checkExponent, readNumeral, tooLong } from './numeral';

/** A unit found in the text. A bare number after it counts in `minor`, as the inches of 5'11 do. */
export interface WrittenUnit {
  end: number;
  size: Fraction;
  minor?: Fraction;
}

type UnitReader = (start: number) => WrittenUnit | null;

/** Room for the longest number, with its grouping marks and a few words. */
export const LONGEST_AMOUNT = 1.5 * LIMITS.numberDigits;
const DEEPEST_BRACKETS = 50;
const LARGEST = powerOfTen(LIMITS.numberDigits + LIMITS.numberExponent);
/** A sum or product of fractions multiplies their parts, and Hermes's BigInt ends at 65,536 bits, or 19,728 digits. */
const LARGEST_OF_TWO = powerOfTen(8000);

const NUMERAL = /(\d+(?:[ ']\d{3}(?![\d"]))*(?:[.,]\d+)*[.,]?|[.,]\d+)(?:e([+-]?\d+))?/iy;
/** "1 3/4", or "1-3/4" as the building trades write it. */
const MIXED_NUMBER = /(\d{1,15})[ -]([1-9]\d{0,3})\/(\d{1,4})(?![\d.,^]|e\d)/y;
const CLOCK = /(\d{1,15}):([0-5]\d)(?::([0-5]\d))?/y;
const POWER = /\^ ?([+-]?\d+)(?![\d.,])/y;
/** The x of 0x10 is no sign. */
const TIMES = /\*|(?<!\b0)x(?= ?[\d(])/iy;
/** Accounts write a loss as (12.50). */
const LONE_BRACKETS = /^\([\d.,' ]+\)\D*$/;
const UNFINISHED = /(?:[-+*/^(]|^[.,]|\de|\d \d+|:\d?)$/i;

const exceeds = ({ n, d }: Fraction, size: bigint) => n > size || d > size;

function combined(first: Fraction, operation: 'add' | 'mul', second: Fraction): Fraction {
  if (exceeds(first, LARGEST_OF_TWO) && exceeds(second, LARGEST_OF_TWO)) throw tooLong();
  const value = first[operation](second);
  if (exceeds(value, LARGEST)) throw tooLong();
  return value;
}

function inverse(value: Fraction): Fraction {
  if (value.equals(0)) throw new Failure('amount-divided-by-zero');
  return value.inverse();
}

function raise(base: Fraction, exponent: number): Fraction {
  const digits = String(base.n > base.d ? base.n : base.d).length;
  if (digits * Math.abs(checkExponent(exponent)) > LIMITS.numberDigits) throw tooLong();
  return (exponent < 0 ? inverse(base) : base).pow(Math.abs(exponent));
}

/** Recursive descent, loosest binding first. A unit follows a whole quotient, so "1/2 in" is half an inch. */
class Expression {
  private position = 0;
  private depth = 0;
  private unitsRead = 0;

  constructor(
    private readonly text: string,
    private readonly notation: Notation,
    private readonly readUnit: UnitReader,
  ) {}

  whole(): Fraction {
    const value = this.sum();
    return this.position === this.text.length ? value : this.fail();
  }

  private sum(): Fraction {
    let value = this.product();
    while (this.take(/(?=[+-])/y)) value = combined(value, 'add', this.product());
    return value;
  }

  private product(): Fraction {
    const before = this.unitsRead;
    let value = this.measure();
    while (this.take(TIMES)) {
      const factor = this.unitsRead > before ? this.withoutUnit(() => this.measure()) : this.measure();
      value = combined(value, 'mul', factor);
    }
    return value;
  }

  private measure(): Fraction {
    const sign = this.sign();
    const before = this.unitsRead;
    const count = this.divided(this.power());
    const unit = this.unitsRead === before && this.unit();
    return (unit ? this.divided(this.compound(count, unit)) : count).mul(sign);
  }

  /** Adds the smaller parts that follow a first one: 5 ft 11 in. */
  private compound(count: Fraction, unit: WrittenUnit): Fraction {
    const value = count.mul(unit.size);
    if (!this.take(/(?=\d)/y)) return value;
    const part = this.fraction();
    const next = this.unit();
    if (next)
      return next.size.lt(unit.size) ? combined(value, 'add', this.compound(part, next)) : this.fail();
    const rest = unit.minor?.mul(part);
    return rest?.lt(unit.size) ? combined(value, 'add', rest) : this.fail();
  }

  /** Only a proper fraction is a part: the 11/2 of 5'11/2 halves the whole. */
  private fraction(): Fraction {
    const numerator = this.number();
    const start = this.position;
    const denominator = this.take(/\/(?=\d)/y) && this.number();
    if (denominator?.gt(numerator)) return numerator.div(denominator);
    this.position = start;
    return numerator;
  }

  private divided(dividend: Fraction): Fraction {
    let value = dividend;
    while (this.take(/\//y)) {
      value = combined(value.mul(this.sign()), 'mul', inverse(this.withoutUnit(() => this.power())));
    }
    return value;
  }

  private power(): Fraction {
    const base = this.atom();
    const exponent = this.take(POWER);
    return exponent ? raise(base, Number(exponent[1])) : base;
  }

  private atom(): Fraction {
    if (this.take(/π|pi\b/iy)) return PI;
    if (!this.take(/\(/y)) return this.number().mul(this.take(/π/y) ? PI : 1);
    if (++this.depth > DEEPEST_BRACKETS) this.fail();
    const value = this.sum();
    this.depth -= 1;
    if (this.position === this.text.length) throw new Failure('amount-unfinished');
    return this.take(/\)/y) ? value : this.fail();
  }

  private number(): Fraction {
    const start = this.position;
    const [, whole, numerator, denominator] = this.take(MIXED_NUMBER) ?? [];
    if (whole && Number(numerator) < Number(denominator))
      return exact(whole).add(`${numerator}/${denominator}`);
    this.position = start;

    const [, hours, minutes, seconds = '0'] = this.take(CLOCK) ?? [];
    if (hours) return exact(hours).add(Number(minutes), 60).add(Number(seconds), 3600);

    const [, numeral, exponent = '0'] = this.take(NUMERAL) ?? [];
    return numeral ? readNumeral(numeral, Number(exponent), this.notation) : this.fail();
  }

  /** There can be two, as in 5 - -3. */
  private sign(): number {
    const [, first, second] = this.take(/([+-]) ?(-)?/y) ?? [];
    return (first === '-') === (second === '-') ? 1 : -1;
  }

  private unit(): WrittenUnit | null {
    this.skipSpace();
    const unit = this.readUnit(this.position);
    if (unit) {
      this.position = unit.end;
      this.unitsRead += 1;
    }
    return unit;
  }

  /** Feet times feet, or one over feet, is no length. */
  private withoutUnit(read: () => Fraction): Fraction {
    const before = this.unitsRead;
    const value = read();
    return this.unitsRead === before ? value : this.fail();
  }

  private take(pattern: RegExp): RegExpExecArray | null {
    this.skipSpace();
    pattern.lastIndex = this.position;
    const match = pattern.exec(this.text);
    if (match) this.position = pattern.lastIndex;
    return match;
  }

  private skipSpace() {
    if (this.text[this.position] === ' ') this.position += 1;
  }

  private fail(): never {
    const stoppedNearEnd = /^[\d:.,e+-]*$/i.test(this.text.slice(this.position));
    throw new Failure(stoppedNearEnd && UNFINISHED.test(this.text) ? 'amount-unfinished' : 'amount-invalid');
  }
}

/** The exact value of normalised text: a number, a fraction or simple arithmetic, with units where they can be read. */
export function evaluate(text: string, notation: Notation, readUnit: UnitReader = () => null): Fraction {
  if (text.length > LONGEST_AMOUNT) throw tooLong();
  if (LONE_BRACKETS.test(text)) throw new Failure('amount-bracketed');
  return new Expression(text, notation, readUnit).whole();
}
