import {
  clampRgb,
  type Color,
  colorsNamed,
  converter,
  differenceCiede2000,
  formatHex,
  formatHex8,
  nearest,
  type Rgb,
  toGamut,
} from 'culori';
import { Failure, type Problem } from '../problems';
import { readColour } from './colour-text';

const toRgb = converter('rgb');
/** A rounded OKLCH code of a colour at sRGB's edge lands this far outside it, in a channel from 0 to 1. */
const GAMUT_SLACK = 0.5 / 255;
const MOST_DECIMALS = 6;

const isInGamut = ({ r, g, b }: Rgb) =>
  [r, g, b].every((channel) => Math.abs(channel - 0.5) <= 0.5 + GAMUT_SLACK);

type Round = (value: number | undefined, extraDecimals?: number) => number;

/** The code with the fewest decimals that still reads back as the same colour. */
function shortest(colour: Rgb, spell: (round: Round) => string): string {
  for (let decimals = 0; ; decimals += 1) {
    const code = spell((value = 0, extra = 0) => Number(value.toFixed(decimals + extra)));
    const back = toRgb(readColour(code));
    if (decimals === MOST_DECIMALS || (back && isInGamut(back) && formatHex8(back) === formatHex8(colour)))
      return code;
  }
}

function codesOf(rgb: Rgb) {
  const { r, g, b, alpha = 1 } = rgb;
  const [hsl, hsv, oklch] = [converter('hsl')(rgb), converter('hsv')(rgb), converter('oklch')(rgb)];
  const inks = [...[r, g, b].map((channel) => (hsv.v > 0 ? 1 - channel / hsv.v : 0)), 1 - hsv.v];
  const percents = (round: Round, shares: number[]) => shares.map((share) => `${round(100 * share)}%`);
  const withCommas = (model: string, partsOf: (round: Round) => (string | number)[]) =>
    shortest(rgb, (round) => {
      const parts = partsOf(round).join(', ');
      return alpha < 1 ? `${model}a(${parts}, ${round(alpha, 2)})` : `${model}(${parts})`;
    });

  return {
    HEX: (alpha < 1 ? formatHex8(rgb) : formatHex(rgb)).toUpperCase(),
    RGB: withCommas('rgb', (round) => [r, g, b].map((channel) => round(255 * channel))),
    HSL: withCommas('hsl', (round) => [round(hsl.h), ...percents(round, [hsl.s, hsl.l])]),
    HSV: withCommas('hsv', (round) => [round(hsv.h), ...percents(round, [hsv.s, hsv.v])]),
    CMYK: withCommas('cmyk', (round) => percents(round, inks)),
    OKLCH: shortest(rgb, (round) => {
      const parts = `${round(100 * oklch.l, 1)}% ${round(oklch.c, 3)} ${round(oklch.h, 1)}`;
      return alpha < 1 ? `oklch(${parts} / ${round(alpha, 2)})` : `oklch(${parts})`;
    }),
  };
}

let nearestNames: ((colour: Color) => string[]) | undefined;

/** A colour in every code, with the CSS name that it has or is nearest to. */
export function convertColour(typed: string) {
  const read = readColour(typed);
  const given = toRgb(read);
  if (!read || !given || !Number.isFinite(given.r + given.g + given.b)) throw new Failure('colour-invalid');
  const fits = isInGamut(given);
  const rgb = clampRgb(fits || read.mode === 'rgb' ? given : toGamut('rgb', 'oklch')(read));
  nearestNames ??= nearest(Object.keys(colorsNamed), differenceCiede2000());
  const [name = ''] = nearestNames(rgb);
  const warnings: Problem[] = fits ? [] : [{ code: 'colour-outside' }];
  return { codes: codesOf(rgb), name, isNamed: formatHex(name) === formatHex(rgb), warnings };
}
