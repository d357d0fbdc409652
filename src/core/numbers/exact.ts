import Fraction from 'fraction.js';

export const powerOfTen = (exponent: number): bigint => BigInt(`1${'0'.repeat(exponent)}`);

/** The exact value of a decimal as JavaScript writes one: "0.0254", "-1.6e-19". */
export function exact(decimal: string | number): Fraction {
  const [mantissa = '', exponent = '0'] = String(decimal).split('e');
  const [whole = '', part = ''] = mantissa.split('.');
  const shift = Number(exponent) - part.length;
  return new Fraction(BigInt(whole + part) * powerOfTen(Math.max(shift, 0)), powerOfTen(Math.max(-shift, 0)));
}

export const ONE = exact(1);

/** To more digits than any result shows. */
export const PI = exact('3.141592653589793238462643383279502884197169399375105820974945');
