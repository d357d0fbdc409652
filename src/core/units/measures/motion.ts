import { exact, ONE, PI } from '../../numbers/exact';
import {
  DAY,
  FOOT,
  HOUR,
  INCH,
  JULIAN_YEAR,
  LIGHT_SPEED,
  LITRE,
  MILE,
  MINUTE,
  NAUTICAL_MILE,
  UK_GALLON,
  US_GALLON,
} from './constants';
import { unit } from './measure';

const RECIPROCAL = { reciprocal: true } as const;
const MILE_IN_KM = MILE.div(1000);
/** At sea level in the International Standard Atmosphere. It is a square root, given to 15 digits. */
const SOUND_SPEED = 340.293988026089;
/** The mean year of the Gregorian calendar. */
const YEAR = DAY.mul('365.2425');
const RADIAN = exact(180).div(PI);

/** In metres a second. */
export const SPEED = {
  kilometrePerHour: unit('km/h|kph|kmh|kmph', exact(1000).div(HOUR)),
  milePerHour: unit('mph', MILE.div(HOUR)),
  metrePerSecond: unit('m/s', 1),
  knot: unit('kn|kt', NAUTICAL_MILE.div(HOUR)),
  footPerSecond: unit('ft/s|fps', FOOT),
  minutePerKilometre: unit('min/km', exact(1000).div(MINUTE), RECIPROCAL),
  minutePerMile: unit('min/mi', MILE.div(MINUTE), RECIPROCAL),
  footPerMinute: unit('ft/min|fpm', FOOT.div(MINUTE)),
  metrePerMinute: unit('m/min', MINUTE.inverse()),
  kilometrePerSecond: unit('km/s', 1000),
  centimetrePerSecond: unit('cm/s', 0.01),
  millimetrePerSecond: unit('mm/s', 1e-3),
  inchPerSecond: unit('in/s|ips', INCH),
  mach: unit('Ma', SOUND_SPEED),
  lightSpeed: unit('', LIGHT_SPEED),
};

/** In kilometres a litre. */
export const FUEL_ECONOMY = {
  litrePer100Km: unit('L/100 km|L/100', 100, RECIPROCAL),
  usMpg: unit('US mpg|mpg|mi/gal', MILE_IN_KM.div(US_GALLON.div(LITRE))),
  ukMpg: unit('UK mpg', MILE_IN_KM.div(UK_GALLON.div(LITRE))),
  kilometrePerLitre: unit('km/L|kmpl|kpl', 1),
  milePerLitre: unit('mi/L', MILE_IN_KM),
  usGallonPer100Miles: unit(
    'US gal/100 mi|gal/100 mi',
    MILE_IN_KM.mul(100).div(US_GALLON.div(LITRE)),
    RECIPROCAL,
  ),
};

/** In seconds. */
export const TIME = {
  second: unit('s', 1),
  minute: unit('min|m', MINUTE),
  hour: unit('h', HOUR),
  day: unit('d', DAY),
  week: unit('|wk', DAY.mul(7)),
  month: unit('|mo', YEAR.div(12)),
  year: unit('|yr|y', YEAR),
  millisecond: unit('ms|msec', 1e-3),
  microsecond: unit('µs|us', 1e-6),
  nanosecond: unit('ns', 1e-9),
  fortnight: unit('', DAY.mul(14)),
  commonYear: unit('', DAY.mul(365)),
  julianYear: unit('', JULIAN_YEAR),
  decade: unit('', YEAR.mul(10)),
  century: unit('', YEAR.mul(100)),
};

/** In degrees. */
export const ANGLE = {
  degree: unit('°', 1),
  radian: unit('rad', RADIAN),
  gradian: unit('gon|grad', 0.9),
  turn: unit('|rev', 360),
  arcminute: unit('′|arcmin', ONE.div(60)),
  arcsecond: unit('″|arcsec', ONE.div(3600)),
  milliradian: unit('mrad', RADIAN.div(1000)),
  natoMil: unit('', exact(360).div(6400)),
};

/** In cycles or turns a second. */
export const FREQUENCY = {
  hertz: unit('Hz', 1),
  kilohertz: unit('kHz', 1e3),
  megahertz: unit('MHz', 1e6),
  gigahertz: unit('GHz', 1e9),
  terahertz: unit('THz', 1e12),
  revolutionPerMinute: unit('rpm|r/min', MINUTE.inverse()),
  beatPerMinute: unit('bpm', MINUTE.inverse()),
  radianPerSecond: unit('rad/s', RADIAN.div(360)),
  degreePerSecond: unit('°/s', ONE.div(360)),
};
