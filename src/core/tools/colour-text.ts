import { type Color, colorsNamed, parse } from 'culori';
import { normalise } from '../numbers/notation';

const LONGEST_COLOUR = 200;
/** What comes with a colour that is copied from code. */
const SURROUNDINGS = /^(?:(?:[a-z-]*color|background|fill|--[\w-]+): ?)?["']?|["']?[;,]?$/g;
const FUNCTION =
  /^(?:(rgb|hsl|hsv|hsb|(?:device-)?cmyk|oklch)a?:?)? ?\(?([-+\d.,%°/;\s]+(?:deg)?[\d.,%/;\s]*)\)?$/;
/** "R255 G136 B0" and "C: 0, M: 47, Y: 100, K: 0". */
const CHANNEL_LETTER = /\b[a-z] ?[:=]? ?(?=\d)/g;
const PART = /[^\s,;/]+/g;

/** The plain formula, with no ink profile. */
function fromCmyk(parts: string[]): Color | undefined {
  const left = parts.slice(0, 4).map((ink) => 1 - Number(ink.replace('%', '')) / 100);
  if (left.length < 4 || !left.every((share) => share >= 0 && share <= 1)) return undefined;
  const light = left.pop() ?? 0;
  return fromParts('rgb', [...left.map((share) => `${100 * share * light}%`), ...parts.slice(4)]);
}

function fromParts(model: string, parts: string[]): Color | undefined {
  if (model === 'cmyk') return fromCmyk(parts);
  if (model === 'hsv' || model === 'hsb') {
    const same = fromParts('hsl', parts);
    return same?.mode === 'hsl'
      ? { mode: 'hsv', h: same.h, s: same.s, v: same.l, alpha: same.alpha }
      : undefined;
  }
  const [, , , alpha = '1'] = parts;
  // CSS would clamp these without a word.
  if (parts.length > 4 || Number(alpha) > 1 || (model === 'oklch' && Number(parts[0]) > 1)) return undefined;
  return parse(`${model}(${parts.slice(0, 3).join(' ').replace('°', 'deg')} / ${alpha})`);
}

function withModelFirst(text: string): string {
  const letters = text.match(CHANNEL_LETTER)?.map((label) => label.charAt(0)) ?? [];
  return letters.length < 3 ? text : `${letters.join('')} ${text.replace(CHANNEL_LETTER, '')}`;
}

/** Where spaces or semicolons divide the parts, a comma between digits is a decimal one. */
function withDecimalPoints(list: string): string {
  const pointed = list.replace(/(\d),(?=\d)/g, '$1.');
  return (pointed.match(PART)?.length ?? 0) < 3 || /\.\d+\./.test(pointed) ? list : pointed;
}

/** Numbers that name no model. A hue and two percentages could be HSL or HSV, and no one means an alpha of 0. */
function likelyModel(parts: string[]): string | undefined {
  const [first = '', second = '', , fourth = '1'] = parts;
  if (first.endsWith('%') !== second.endsWith('%')) return undefined;
  const areInks = parts.every(
    (part) => parseFloat(part) <= 100 && part.endsWith('%') === first.endsWith('%'),
  );
  return areInks && !(Number(fourth) > 0 && Number(fourth) <= 1) ? 'cmyk' : 'rgb';
}

/** Programs count shares from 0 to 1. */
function withPercentages(model: string, parts: string[]): string[] {
  const [start, end] = [model.startsWith('h') ? 1 : 0, model === 'cmyk' ? 4 : 3];
  const shares = parts.slice(start, end);
  const mayBeShares = model === 'rgb' ? shares.join().includes('.') : model !== 'oklch';
  if (!mayBeShares || !shares.every((share) => Number(share) <= 1)) return parts;
  return [...parts.slice(0, start), ...shares.map((share) => `${100 * Number(share)}%`), ...parts.slice(end)];
}

/** Any CSS colour, HSV or CMYK, with or without its brackets and commas. What is valid CSS means what it does there. */
export function readColour(typed: string): Color | undefined {
  if (typed.length > LONGEST_COLOUR) return undefined;
  const text = normalise(typed)
    .toLowerCase()
    .replace(SURROUNDINGS, '')
    .replace(/^(?:0x(?=\w{6}$)|# )/, '#')
    .replaceAll('、', ', ');
  const name = text.replace(/[ -]/g, '');
  const inCss = parse(Object.hasOwn(colorsNamed, name) ? name : text);
  const [, named, list = ''] = FUNCTION.exec(withModelFirst(text)) ?? [];
  const parts = (inCss ? list : withDecimalPoints(list)).replaceAll(' %', '%').match(PART) ?? [];
  if (parts.length < 3) return inCss;
  const model = named?.replace('device-', '') ?? likelyModel(parts);
  return model ? fromParts(model, inCss ? parts : withPercentages(model, parts)) : undefined;
}
