import { convertP3ToXyz65, convertRec2020ToXyz65, convertRgbToXyz65, convertXyz65ToXyz50 } from 'culori/fn';

const TO_XYZ = {
  sRGB: convertRgbToXyz65,
  'Display P3': convertP3ToXyz65,
  'Rec. 2020': convertRec2020ToXyz65,
};

export type Gamut = keyof typeof TO_XYZ;

export interface Hdr {
  transfer: 'pq' | 'hlg';
  gamut: Gamut;
}

export const GAMUTS = Object.keys(TO_XYZ) as Gamut[];

export const AXES = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
] as const;

/** Red, green and blue in CIE XYZ. */
export const primariesOf = (gamut: Gamut) => AXES.map(([r, g, b]) => TO_XYZ[gamut]({ r, g, b }));

/** Profiles state colours as they look in that light. */
export const underD50 = (colour: { x: number; y: number; z: number }) => {
  const { x, y, z } = convertXyz65ToXyz50(colour);
  return [x, y, z];
};

export const colourantsOf = (gamut: Gamut) => primariesOf(gamut).map(underD50);
