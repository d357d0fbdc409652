// Tesseract takes all that is darker than one level for ink, and so loses the part of a photographed page that is in shade.
import { between, type Grey, WHITE } from './grey';

/** In pixels. Wider than any stroke of text, so that each cell holds some paper. */
const CELL = 64;
const SAMPLES_APART = 4;
/** Places among a cell's levels, from the darkest. */
const RANK = { darkest: 0.03, middle: 0.5, paper: 0.85, lightest: 0.97 };
/** Print is at least this many times as dark, or as light, as what it stands on. */
const PRINT_CONTRAST = 1.4;
/** No shade is darker. What is, is ink or a picture. */
const DEEPEST_SHADE = 70;
/** Takes the paper's grain away, which would be read as dots and dashes. */
const OVEREXPOSED = 1.1 * WHITE;

interface Cell {
  paper: number;
  print: 'dark' | 'light' | undefined;
}

/** Makes the paper white all over, in place. Light print keeps its dark ground. */
export function evenLight(page: Grey): void {
  const [columns, rows] = [Math.ceil(page.width / CELL) + 1, Math.ceil(page.height / CELL) + 1];
  const cells = Array.from({ length: columns * rows }, (_, at) =>
    cellAround(page, (at % columns) * CELL, Math.floor(at / columns) * CELL),
  );
  const count = (kind: Cell['print']) => cells.filter(({ print }) => print === kind).length;
  if (count('light') > count('dark')) return;

  const near = [-columns, 0, columns].flatMap((row) => [row - 1, row, row + 1]);
  const gains = cells.map(({ paper }, at) =>
    near.some((offset) => cells[at + offset]?.print === 'light')
      ? 1
      : OVEREXPOSED / Math.max(paper, DEEPEST_SHADE),
  );
  brighten(page, gains, columns);
}

function cellAround({ width, height, data }: Grey, x: number, y: number): Cell {
  const [right, bottom] = [Math.min(x + CELL / 2, width), Math.min(y + CELL / 2, height)];
  const levels = [];
  for (let row = Math.max(0, bottom - CELL); row < bottom; row += SAMPLES_APART)
    for (let column = Math.max(0, right - CELL); column < right; column += SAMPLES_APART)
      levels.push(data[row * width + column] ?? 0);
  const sorted = new Uint8Array(levels).sort();
  const level = (rank: number) => sorted[Math.floor(rank * sorted.length)] ?? WHITE;

  const [paper, middle] = [level(RANK.paper), level(RANK.middle)];
  if (level(RANK.darkest) * PRINT_CONTRAST < middle) return { paper, print: 'dark' };
  return { paper, print: level(RANK.lightest) > middle * PRINT_CONTRAST ? 'light' : undefined };
}

/** The gains are for a grid of points, `CELL` apart. */
function brighten({ width, height, data }: Grey, gains: number[], columns: number) {
  const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  function gainAt(column: number, y: number) {
    const above = Math.floor(y / CELL) * columns + column;
    return between(gains[above] ?? 1, gains[above + columns] ?? 1, (y % CELL) / CELL);
  }

  for (let y = 0; y < height; y += 1)
    for (let column = 0; column < columns - 1; column += 1) {
      let gain = gainAt(column, y);
      const step = (gainAt(column + 1, y) - gain) / CELL;
      const end = y * width + Math.min(width, (column + 1) * CELL);
      for (let at = y * width + column * CELL; at < end; at += 1, gain += step)
        pixels[at] = (pixels[at] ?? 0) * gain;
    }
}
