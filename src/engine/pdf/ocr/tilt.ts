// Tesseract takes whole paragraphs for pictures, and leaves them out, when a page is tilted by two degrees.
import type { Grey, View } from './grey';

const DEGREE = Math.PI / 180;
/** Each round looks this far to either side of the best so far, in steps. */
const ROUNDS = [
  { reach: 15 * DEGREE, step: 0.5 * DEGREE },
  { reach: 0.4 * DEGREE, step: 0.05 * DEGREE },
];
/** Print changes by at least this much of 255 within a few pixels. Photos and paper seldom do. */
const EDGE = { contrast: 64, pixels: 3 };
const SAMPLES_APART = 16;
const MOST_MARKS = 30_000;
const ROW_PIXELS = 6;

interface Mark {
  x: number;
  y: number;
}

/** Views of the whole page in which its lines may be level and upright, the likeliest first. */
export function waysUp(page: Grey): View[] {
  const marks = marksOn(page);
  return [0, Math.PI / 2]
    .map((roughly) => linesNear(roughly, marks, page))
    .sort((a, b) => b.sharpness - a.sharpness)
    .flatMap(({ angle }) => [wholeView(page, angle), wholeView(page, angle + Math.PI)]);
}

function wholeView({ width, height }: Grey, angle: number): View {
  const [cos, sin] = [Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))];
  const size = {
    width: Math.round(width * cos + height * sin),
    height: Math.round(width * sin + height * cos),
  };
  return { ...size, angle, x: width / 2, y: height / 2 };
}

/** Places at which there is print. Each row's samples start elsewhere, or they would line up themselves. */
function marksOn({ width, height, data }: Grey): Mark[] {
  const places = [];
  const diagonal = EDGE.pixels * (width + 1);
  for (let y = 0; y < height - EDGE.pixels; y += 1) {
    const start = y * width + Math.floor((y * y * Math.SQRT2) % SAMPLES_APART);
    for (let at = start; at < (y + 1) * width - EDGE.pixels; at += SAMPLES_APART)
      if (Math.abs((data[at] ?? 0) - (data[at + diagonal] ?? 0)) >= EDGE.contrast) places.push(at);
  }
  const apart = Math.ceil(places.length / MOST_MARKS);
  return places
    .filter((_, index) => index % apart === 0)
    .map((at) => ({ x: at % width, y: Math.floor(at / width) }));
}

/** The angle near `roughly` at which the page's lines run: the one at which its print falls into the sharpest rows. */
function linesNear(roughly: number, marks: Mark[], { width, height }: Grey) {
  const middle = Math.ceil(Math.hypot(width, height) / ROW_PIXELS);
  function sharpnessAt(angle: number) {
    const [cos, sin] = [Math.cos(angle) / ROW_PIXELS, Math.sin(angle) / ROW_PIXELS];
    const rows = new Uint16Array(2 * middle);
    for (const { x, y } of marks) {
      const row = (middle + y * cos - x * sin) | 0;
      rows[row] = (rows[row] ?? 0) + 1;
    }
    return rows.reduce((sum, count, row) => sum + (count - (rows[row - 1] ?? 0)) ** 2, 0);
  }

  let best = { angle: roughly, sharpness: sharpnessAt(roughly) };
  for (const { reach, step } of ROUNDS)
    for (let angle = best.angle - reach, last = best.angle + reach; angle <= last; angle += step) {
      const sharpness = sharpnessAt(angle);
      if (sharpness > best.sharpness) best = { angle, sharpness };
    }
  return best;
}
