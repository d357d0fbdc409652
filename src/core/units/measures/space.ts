import { exact, PI } from '../../numbers/exact';
import { ACRE, FOOT, INCH, JULIAN_YEAR, LIGHT_SPEED, MILE, NAUTICAL_MILE, SHAKU, YARD } from './constants';
import { unit } from './measure';

const ASTRONOMICAL_UNIT = exact(149_597_870_700);
const CIRCULAR_MIL = INCH.div(2000).pow(2).mul(PI);
/** A third of a thousand square qasaba. */
const FEDDAN = exact(3.55).pow(2).mul(1000).div(3);

/** In metres. */
export const LENGTH = {
  metre: unit('m', 1),
  centimetre: unit('cm', 0.01),
  inch: unit('in|"', INCH),
  foot: unit("ft|'", FOOT),
  yard: unit('yd', YARD),
  millimetre: unit('mm', 1e-3),
  kilometre: unit('km|k', 1e3),
  mile: unit('mi', MILE),
  nauticalMile: unit('nmi|NM', NAUTICAL_MILE),
  decimetre: unit('dm', 0.1),
  micrometre: unit('µm|um', 1e-6),
  nanometre: unit('nm', 1e-9),
  picometre: unit('pm', 1e-12),
  angstrom: unit('Å', 1e-10),
  thou: unit('mil', INCH.div(1000)),
  hand: unit('hh', INCH.mul(4)),
  fathom: unit('ftm', FOOT.mul(6)),
  rod: unit('rd', MILE.div(320)),
  chain: unit('ch', MILE.div(80)),
  furlong: unit('fur', MILE.div(8)),
  league: unit('lea', MILE.mul(3)),
  surveyFoot: unit('', exact(1200).div(3937)),
  point: unit('pt', INCH.div(72)),
  pica: unit('', INCH.div(6)),
  rackUnit: unit('U', INCH.mul('1.75')),
  shaku: unit('', SHAKU),
  chi: unit('', exact(1).div(3)),
  li: unit('', 500),
  astronomicalUnit: unit('au', ASTRONOMICAL_UNIT),
  lightYear: unit('ly', LIGHT_SPEED.mul(JULIAN_YEAR)),
  parsec: unit('pc', ASTRONOMICAL_UNIT.mul(648_000).div(PI)),
};

/** In square metres. */
export const AREA = {
  squareMetre: unit('m²|qm', 1),
  squareFoot: unit('ft²|sf', FOOT.pow(2)),
  squareYard: unit('yd²', YARD.pow(2)),
  acre: unit('ac', ACRE),
  hectare: unit('ha', 1e4),
  squareKilometre: unit('km²', 1e6),
  squareMile: unit('mi²', MILE.pow(2)),
  squareInch: unit('in²', INCH.pow(2)),
  squareCentimetre: unit('cm²', 1e-4),
  squareMillimetre: unit('mm²', 1e-6),
  squareDecimetre: unit('dm²', 0.01),
  are: unit('a', 100),
  dunam: unit('', 1000),
  rood: unit('', ACRE.div(4)),
  circularMil: unit('cmil', CIRCULAR_MIL),
  kilocircularMil: unit('kcmil|MCM', CIRCULAR_MIL.mul(1000)),
  tsubo: unit('', SHAKU.mul(6).pow(2)),
  tatami: unit('', 1.62),
  mu: unit('', exact(1e4).div(15)),
  rai: unit('', 1600),
  feddan: unit('', FEDDAN),
  qirat: unit('', FEDDAN.div(24)),
};
