/** CRC-32's polynomial. As in the checksum itself, the highest bit is the lowest power. */
const POLYNOMIAL = 0xedb88320;
const X_TO_THE_8TH = 1 << (31 - 8);

function multiply(a: number, b: number): number {
  let product = 0;
  for (let bit = 31, shifted = b; bit >= 0; bit -= 1) {
    if ((a >>> bit) & 1) product ^= shifted;
    shifted = (shifted >>> 1) ^ (shifted & 1 ? POLYNOMIAL : 0);
  }
  return product;
}

/** The CRC-32 of two runs of bytes, from the CRC-32 of each: the first is shifted past the second's length. */
export function joinCrcs(first: number, second: number, secondLength: number): number {
  let shifted = first;
  for (
    let rest = secondLength, power = X_TO_THE_8TH;
    rest > 0 && shifted !== 0;
    rest = Math.floor(rest / 2)
  ) {
    if (rest % 2) shifted = multiply(shifted, power);
    power = multiply(power, power);
  }
  return (shifted ^ second) >>> 0;
}
