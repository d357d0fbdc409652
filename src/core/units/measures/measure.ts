import type Fraction from 'fraction.js';
import { exact } from '../../numbers/exact';

/** How a unit stands to the base unit of its category. */
export interface Scale {
  size: Fraction;
  /** Added before scaling: how far the unit's zero is above absolute zero. */
  offset?: Fraction;
  /** The base value is `size` divided by the amount, as with litres per 100 km. */
  reciprocal?: true;
}

export interface Measure extends Scale {
  /** The same in every language. A unit without one goes by its name. */
  symbol: string | undefined;
  /** The symbol, and other abbreviations that are read as it. */
  spellings: string[];
}

/** `symbols` is the symbol, which may be empty, then other abbreviations, all divided by "|". */
export function unit(symbols: string, size: Fraction | number, scale?: Omit<Scale, 'size'>): Measure {
  const spellings = symbols.split('|');
  return {
    symbol: spellings[0] || undefined,
    spellings: spellings.filter(Boolean),
    // A literal of up to 15 digits prints as it was written, so nothing passes through binary.
    size: typeof size === 'number' ? exact(size) : size,
    ...scale,
  };
}
