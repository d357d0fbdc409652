const DIGITS = '零一二三四五六七八九';
const PLACES: Partial<Record<string, number>> = { 十: 10, 百: 100, 千: 1000 };
const MYRIAD = '万';

const DIGIT = `[${DIGITS.slice(1)}]`;
/** Places only descend, and a 千 needs its digit, so the kilo of 二十千克 is left to the unit. */
const GROUP = `(?:${DIGIT}千)?(?:零?${DIGIT}百)?(?:零?${DIGIT}?十)?(?:零?${DIGIT})?`;
const NUMERAL = new RegExp(
  `^(-?)((?=${DIGIT}|十)${GROUP}(?:${MYRIAD}${GROUP})?|零(?=点))(?:点([${DIGITS}]+))?`,
);
/** 一百五 is 150 in Chinese and 105 in Japanese. */
const CLIPPED = new RegExp(`[百千${MYRIAD}]${DIGIT}$`);
/** After a number it is the unit of weight. */
const LIANG_AS_TWO = /^两(?=.)|两(?=[百千万])/g;
const UNSPOKEN_ONE = /^(?=[百千]万?[円元])/;
/** Of a height or a weight. */
const SECOND_PART = new RegExp(`(?<=^\\d米)[${DIGITS}]{1,2}$|(?<=斤)${DIGIT}(?=两$)`);

const oneByOne = (digits: string) => digits.replace(/./g, (digit) => String(DIGITS.indexOf(digit)));

function valueOf(numeral: string): number {
  let [value, digit] = [0, 0];
  for (const sign of numeral) {
    if (sign === MYRIAD) value = (value + digit) * 10_000;
    else value += (digit || 1) * (PLACES[sign] ?? 0);
    digit = Math.max(0, DIGITS.indexOf(sign));
  }
  return value + digit;
}

/** Writes a numeral at the start of an amount in digits: 二两, 三千円, 一点五米, 一米七五. */
export const withHanNumeralInDigits = (text: string): string =>
  text
    .replace(LIANG_AS_TWO, '二')
    .replace(UNSPOKEN_ONE, '一')
    .replace(NUMERAL, (written, sign: string, whole: string, places?: string) =>
      CLIPPED.test(whole) ? written : `${sign}${valueOf(whole)}${places ? `.${oneByOne(places)}` : ''}`,
    )
    .replace(SECOND_PART, oneByOne);
