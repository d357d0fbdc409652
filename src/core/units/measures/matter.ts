import { FOOT, INCH, OUNCE, POUND, POUND_FORCE, UK_GALLON, US_GALLON, YARD } from './constants';
import { unit } from './measure';

const GRAIN = POUND.div(7000);
const SLUG = POUND_FORCE.div(FOOT);

/** In kilograms, as is the next. */
export const EVERYDAY_MASS = {
  kilogram: unit('kg', 1),
  gram: unit('g|gm', 1e-3),
  pound: unit('lb', POUND),
  ounce: unit('oz', OUNCE),
};

export const OTHER_MASS = {
  stone: unit('st', POUND.mul(14)),
  milligram: unit('mg', 1e-6),
  microgram: unit('µg|mcg|ug', 1e-9),
  nanogram: unit('ng', 1e-12),
  tonne: unit('t', 1000),
  usTon: unit('', POUND.mul(2000)),
  ukTon: unit('', POUND.mul(2240)),
  usHundredweight: unit('US cwt|cwt', POUND.mul(100)),
  ukHundredweight: unit('UK cwt', POUND.mul(112)),
  quintal: unit('q', 100),
  carat: unit('ct', 2e-4),
  grain: unit('gr', GRAIN),
  dram: unit('dr', OUNCE.div(16)),
  troyOunce: unit('oz t|troy oz', GRAIN.mul(480)),
  troyPound: unit('lb t', GRAIN.mul(5760)),
  pennyweight: unit('dwt', GRAIN.mul(24)),
  slug: unit('', SLUG),
  tola: unit('', GRAIN.mul(180)),
  jin: unit('', 0.5),
  liang: unit('', 0.05),
  decagram: unit('dag|dkg', 0.01),
  metricPound: unit('', 0.5),
  momme: unit('', 3.75e-3),
};

/** In kilograms a cubic metre. */
export const DENSITY = {
  kilogramPerCubicMetre: unit('kg/m³', 1),
  gramPerCubicCentimetre: unit('g/cm³|g/cc', 1000),
  poundPerCubicFoot: unit('lb/ft³|pcf', POUND.div(FOOT.pow(3))),
  poundPerCubicInch: unit('lb/in³', POUND.div(INCH.pow(3))),
  poundPerCubicYard: unit('lb/yd³', POUND.div(YARD.pow(3))),
  gramPerMillilitre: unit('g/mL', 1000),
  kilogramPerLitre: unit('kg/L', 1000),
  gramPerLitre: unit('g/L|mg/mL', 1),
  milligramPerLitre: unit('mg/L', 1e-3),
  tonnePerCubicMetre: unit('t/m³', 1000),
  poundPerUsGallon: unit('lb/US gal|lb/gal|ppg', POUND.div(US_GALLON)),
  poundPerUkGallon: unit('lb/UK gal', POUND.div(UK_GALLON)),
  ouncePerCubicInch: unit('oz/in³', OUNCE.div(INCH.pow(3))),
  slugPerCubicFoot: unit('slug/ft³', SLUG.div(FOOT.pow(3))),
};
