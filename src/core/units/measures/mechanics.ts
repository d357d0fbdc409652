import { exact } from '../../numbers/exact';
import { FOOT, GRAVITY, INCH, POUND, POUND_FORCE } from './constants';
import { unit } from './measure';

const OUNCE_FORCE = POUND_FORCE.div(16);
const PSI = POUND_FORCE.div(INCH.pow(2));
const ATMOSPHERE = exact(101_325);
/** Under a metre of each liquid, at its conventional density. */
const WATER_COLUMN = GRAVITY.mul(1000);
const MERCURY_COLUMN = GRAVITY.mul('13595.1');

/** In newtons. */
export const FORCE = {
  newton: unit('N', 1),
  kilonewton: unit('kN', 1e3),
  poundForce: unit('lbf', POUND_FORCE),
  kilogramForce: unit('kgf|kp', GRAVITY),
  ounceForce: unit('ozf', OUNCE_FORCE),
  gramForce: unit('gf', GRAVITY.div(1000)),
  tonneForce: unit('tf', GRAVITY.mul(1000)),
  kip: unit('kip', POUND_FORCE.mul(1000)),
  millinewton: unit('mN', 1e-3),
  decanewton: unit('daN', 10),
  meganewton: unit('MN', 1e6),
  dyne: unit('dyn', 1e-5),
  poundal: unit('pdl', POUND.mul(FOOT)),
};

/** In newton metres. */
export const TORQUE = {
  newtonMetre: unit('N·m|Nm|N m', 1),
  poundFoot: unit('lbf·ft|lb·ft|ft·lb|ft·lbf', POUND_FORCE.mul(FOOT)),
  poundInch: unit('lbf·in|lb·in|in·lb|in·lbf', POUND_FORCE.mul(INCH)),
  ounceInch: unit('ozf·in|oz·in|in·oz', OUNCE_FORCE.mul(INCH)),
  kilogramMetre: unit('kgf·m|kg·m', GRAVITY),
  kilogramCentimetre: unit('kgf·cm|kg·cm', GRAVITY.div(100)),
  kilonewtonMetre: unit('kN·m', 1e3),
  newtonCentimetre: unit('N·cm', 0.01),
  newtonMillimetre: unit('N·mm', 1e-3),
};

/** In pascals. */
export const PRESSURE = {
  bar: unit('bar', 1e5),
  psi: unit('psi|lbf/in²', PSI),
  kilopascal: unit('kPa|kN/m²', 1e3),
  atmosphere: unit('atm', ATMOSPHERE),
  pascal: unit('Pa|N/m²', 1),
  hectopascal: unit('hPa', 100),
  millibar: unit('mbar|mb', 100),
  megapascal: unit('MPa|N/mm²', 1e6),
  gigapascal: unit('GPa', 1e9),
  millimetreOfMercury: unit('mmHg', MERCURY_COLUMN.div(1000)),
  inchOfMercury: unit('inHg', MERCURY_COLUMN.mul(INCH)),
  torr: unit('Torr', ATMOSPHERE.div(760)),
  technicalAtmosphere: unit('kgf/cm²|kg/cm²|at', GRAVITY.mul(10_000)),
  millimetreOfWater: unit('mmH₂O', WATER_COLUMN.div(1000)),
  centimetreOfWater: unit('cmH₂O', WATER_COLUMN.div(100)),
  metreOfWater: unit('mH₂O', WATER_COLUMN),
  inchOfWater: unit('inH₂O|inWC', WATER_COLUMN.mul(INCH)),
  footOfWater: unit('ftH₂O', WATER_COLUMN.mul(FOOT)),
  ksi: unit('ksi', PSI.mul(1000)),
  psf: unit('psf|lbf/ft²', PSI.div(144)),
};
