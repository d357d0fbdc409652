import {
  ACRE,
  DAY,
  FOOT,
  HOUR,
  INCH,
  LITRE,
  MILLILITRE,
  MINUTE,
  OIL_BARREL,
  UK_GALLON,
  US_CUP,
  US_GALLON,
  YARD,
} from './constants';
import { unit } from './measure';

const US_TEASPOON = US_CUP.div(48);
const US_BUSHEL = INCH.pow(3).mul('2150.42');

/** In cubic metres, as are the next two. */
export const EVERYDAY_VOLUME = {
  litre: unit('L|ltr', LITRE),
  millilitre: unit('mL', MILLILITRE),
  usCup: unit('', US_CUP),
  usTablespoon: unit('|tbsp|tbs|US tbsp', US_CUP.div(16)),
  usTeaspoon: unit('|tsp|US tsp', US_TEASPOON),
  usFluidOunce: unit('US fl oz|fl oz|oz', US_CUP.div(8)),
  usPint: unit('US pt|pt', US_GALLON.div(8)),
  usQuart: unit('US qt|qt', US_GALLON.div(4)),
  usGallon: unit('US gal|gal', US_GALLON),
  ukFluidOunce: unit('UK fl oz', UK_GALLON.div(160)),
  ukPint: unit('UK pt', UK_GALLON.div(8)),
  ukQuart: unit('UK qt', UK_GALLON.div(4)),
  ukGallon: unit('UK gal', UK_GALLON),
  centilitre: unit('cL', LITRE.div(100)),
  decilitre: unit('dL', LITRE.div(10)),
};

export const TRADE_VOLUME = {
  cubicMetre: unit('m³|cbm', 1),
  cubicCentimetre: unit('cm³|cc', 1e-6),
  cubicMillimetre: unit('mm³', 1e-9),
  cubicDecimetre: unit('dm³', 1e-3),
  cubicKilometre: unit('km³', 1e9),
  cubicInch: unit('in³', INCH.pow(3)),
  cubicFoot: unit('ft³', FOOT.pow(3)),
  cubicYard: unit('yd³', YARD.pow(3)),
  microlitre: unit('µL|uL', 1e-9),
  hectolitre: unit('hL', LITRE.mul(100)),
  oilBarrel: unit('bbl', OIL_BARREL),
  usBushel: unit('US bu|bu', US_BUSHEL),
  usPeck: unit('US pk|pk', US_BUSHEL.div(4)),
  acreFoot: unit('ac·ft', ACRE.mul(FOOT)),
  boardFoot: unit('FBM|bd ft', FOOT.pow(2).mul(INCH)),
  cord: unit('', FOOT.pow(3).mul(128)),
};

export const KITCHEN_VOLUME = {
  metricCup: unit('', MILLILITRE.mul(250)),
  metricTablespoon: unit('|UK tbsp|metric tbsp', MILLILITRE.mul(15)),
  metricTeaspoon: unit('|UK tsp|metric tsp', MILLILITRE.mul(5)),
  dessertspoon: unit('|dsp', MILLILITRE.mul(10)),
  australianTablespoon: unit('|AU tbsp', MILLILITRE.mul(20)),
  ukCup: unit('', UK_GALLON.div(16)),
  usLegalCup: unit('', MILLILITRE.mul(240)),
  japaneseCup: unit('', MILLILITRE.mul(200)),
  riceCup: unit('', LITRE.mul('2401/13310')),
  butterStick: unit('', US_CUP.div(2)),
  jigger: unit('', US_CUP.mul('3/16')),
  dash: unit('', US_TEASPOON.div(8)),
  pinch: unit('', US_TEASPOON.div(16)),
  drop: unit('', MILLILITRE.div(20)),
};

/** In cubic metres a second. */
export const FLOW = {
  litrePerMinute: unit('L/min|lpm', LITRE.div(MINUTE)),
  usGallonPerMinute: unit('US gal/min|gal/min|gpm', US_GALLON.div(MINUTE)),
  ukGallonPerMinute: unit('UK gal/min|UK gpm', UK_GALLON.div(MINUTE)),
  litrePerSecond: unit('L/s', LITRE),
  litrePerHour: unit('L/h|lph', LITRE.div(HOUR)),
  cubicMetrePerHour: unit('m³/h', HOUR.inverse()),
  cubicMetrePerMinute: unit('m³/min', MINUTE.inverse()),
  cubicMetrePerSecond: unit('m³/s', 1),
  cubicFootPerMinute: unit('ft³/min|cfm', FOOT.pow(3).div(MINUTE)),
  cubicFootPerSecond: unit('ft³/s|cfs', FOOT.pow(3)),
  usGallonPerHour: unit('US gal/h|gal/h|gph', US_GALLON.div(HOUR)),
  millilitrePerMinute: unit('mL/min', MILLILITRE.div(MINUTE)),
  millilitrePerHour: unit('mL/h', MILLILITRE.div(HOUR)),
  barrelPerDay: unit('bbl/d|bpd', OIL_BARREL.div(DAY)),
};
