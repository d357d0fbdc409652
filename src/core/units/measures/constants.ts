// The definitions that many units rest on, in SI units. Each is exact by law or convention.
import { exact } from '../../numbers/exact';

export const INCH = exact(0.0254);
export const FOOT = INCH.mul(12);
export const YARD = FOOT.mul(3);
export const MILE = FOOT.mul(5280);
export const NAUTICAL_MILE = exact(1852);
export const ACRE = FOOT.pow(2).mul(43_560);
export const SHAKU = exact(10).div(33);

export const LITRE = exact(1e-3);
export const MILLILITRE = exact(1e-6);
export const US_GALLON = INCH.pow(3).mul(231);
export const US_CUP = US_GALLON.div(16);
export const UK_GALLON = exact(4.54609e-3);
export const OIL_BARREL = US_GALLON.mul(42);

export const POUND = exact(0.45359237);
export const OUNCE = POUND.div(16);

export const MINUTE = exact(60);
export const HOUR = exact(3600);
export const DAY = HOUR.mul(24);
export const JULIAN_YEAR = DAY.mul('365.25');

export const LIGHT_SPEED = exact(299_792_458);
export const GRAVITY = exact(9.80665);
export const POUND_FORCE = POUND.mul(GRAVITY);
