import { exact } from '../../numbers/exact';
import { withHanNumeralInDigits } from './han-numeral';

const POWERS: Partial<Record<string, number>> = { 百: 2, 千: 3, 万: 4, 百万: 6, 千万: 7, 億: 8, 亿: 8 };

/** 3万, 1.5億, 1,500万 or 1万5千. A 千 with no 万 or 億 is left alone, because it is also the kilo of 千克. */
const MYRIADS =
  /(?<![\d.,百千])(?:\d+(?:,\d{3})?(?:\.\d+)?(?:[億亿]|[百千]?万)){1,2}(?:\d[千百]){0,2}\d*(?![\d.,])/g;
const THOUSANDS_OF_MONEY = /^\d千(?=[円元])/;
const PART = /([\d.]+)(\D*)/g;
/** 1万5 is 15,000 in spoken Chinese and 10,005 in Japanese. */
const CLIPPED = /\D\d{1,2}$/;

/** 華氏350度, 時速100キロ and 大さじ2 put their unit, or a part of it, first. */
const UNIT_FIRST = /^([\u3040-\u30ff\u4e00-\u9fff]+) ?(-?\d[\d.,/ ]*)/;
const HALF = /^半(?=\D+$)/;
const AND_A_HALF = /^(\d+)(?:(\D+)半|个半(\D+))$/;
const MIXED_NUMBER = /(?<=\d)[と又](?=\d+\/)/;
/** Fuel economy is said with what it is measured by first: 百公里8升, リッター15キロ. */
const LITRES_FOR_100_KM = /^百公里(?:油耗)?([\d.]+)[升L]$/i;
const KM_FOR_A_LITRE = /^リッター([\d.]+)(?:キロ|km)$/i;
/** A height of 1米8 is 1.8 m, and never 1 m and 8 cm. */
const METRES_AND_TENTHS = /(\d) ?米 ?(\d)$/;

function inDigits(numeral: string): string {
  const parts = Array.from(numeral.replace(/,/g, '').matchAll(PART), ([, count = '', word = '']) => ({
    count,
    power: POWERS[word] ?? 0,
  }));
  const descends = parts.every(({ power }, index) => power < (parts[index - 1]?.power ?? Infinity));
  if (!descends || CLIPPED.test(numeral)) return numeral;
  return parts.reduce((sum, { count, power }) => sum.add(exact(`${count}e${power}`)), exact('0')).toString();
}

/** Rewrites a Japanese or Chinese amount as digits and then a unit. What is unclear stays, and so is not read. */
export const plainHanAmount = (text: string): string =>
  withHanNumeralInDigits(text)
    .replace(MIXED_NUMBER, ' ')
    .replace(MYRIADS, inDigits)
    .replace(THOUSANDS_OF_MONEY, inDigits)
    .replace(LITRES_FOR_100_KM, '$1 L/100 km')
    .replace(KM_FOR_A_LITRE, '$1 km/L')
    .replace(UNIT_FIRST, '$2$1')
    .replace(HALF, '0.5')
    .replace(AND_A_HALF, '$1.5$2$3')
    .replace(METRES_AND_TENTHS, '$1.$2米');
