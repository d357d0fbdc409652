import { exact } from '../../numbers/exact';
import { FOOT, GRAVITY, HOUR, POUND_FORCE } from './constants';
import { unit } from './measure';

const FAHRENHEIT_STEP = exact(5).div(9);
/** The thermochemical calorie, which food labels use. */
const CALORIE = exact(4.184);
/** The International Table's. */
const BTU = exact(1055.05585262);
const ELECTRONVOLT = exact(1.602176634e-19);
const FOOT_POUND = FOOT.mul(POUND_FORCE);

/** In kelvin. */
export const TEMPERATURE = {
  celsius: unit('°C|C', 1, { offset: exact(273.15) }),
  fahrenheit: unit('°F|F', FAHRENHEIT_STEP, { offset: exact(459.67) }),
  kelvin: unit('K|°K', 1),
  rankine: unit('°R|R|°Ra', FAHRENHEIT_STEP),
  reaumur: unit('°Ré|Ré', 1.25, { offset: exact(218.52) }),
};

/** In joules. */
export const ENERGY = {
  kilojoule: unit('kJ', 1e3),
  kilocalorie: unit('kcal|Cal|Calorie|Calories', CALORIE.mul(1000)),
  joule: unit('J', 1),
  calorie: unit('cal|calorie|calories', CALORIE),
  kilowattHour: unit('kWh', HOUR.mul(1e3)),
  wattHour: unit('Wh', HOUR),
  btu: unit('BTU', BTU),
  millijoule: unit('mJ', 1e-3),
  megajoule: unit('MJ', 1e6),
  gigajoule: unit('GJ', 1e9),
  megawattHour: unit('MWh', HOUR.mul(1e6)),
  gigawattHour: unit('GWh', HOUR.mul(1e9)),
  millionBtu: unit('MMBTU', BTU.mul(1e6)),
  usTherm: unit('|thm', 105_480_400),
  footPound: unit('ft·lbf|ft·lb', FOOT_POUND),
  electronvolt: unit('eV', ELECTRONVOLT),
  kiloelectronvolt: unit('keV', ELECTRONVOLT.mul(1e3)),
  megaelectronvolt: unit('MeV', ELECTRONVOLT.mul(1e6)),
  erg: unit('erg', 1e-7),
  tonneOfOil: unit('toe', 41.868e9),
  tonOfTnt: unit('', CALORIE.mul(1e9)),
};

/** In watts. */
export const POWER = {
  kilowatt: unit('kW', 1e3),
  watt: unit('W|J/s', 1),
  horsepower: unit('hp|bhp', FOOT_POUND.mul(550)),
  metricHorsepower: unit('PS|CV', GRAVITY.mul(75)),
  electricHorsepower: unit('hp(E)', 746),
  btuPerHour: unit('BTU/h|BTUh', BTU.div(HOUR)),
  tonOfRefrigeration: unit('TR', BTU.mul(12_000).div(HOUR)),
  kilocaloriePerHour: unit('kcal/h', CALORIE.mul(1000).div(HOUR)),
  milliwatt: unit('mW', 1e-3),
  megawatt: unit('MW', 1e6),
  gigawatt: unit('GW', 1e9),
  footPoundPerSecond: unit('ft·lbf/s', FOOT_POUND),
};
