import { clipped, type Rect } from '../../../core/image/geometry';
import { oriented } from '../../image/pixels/orient';
import { cropped } from '../../image/pixels/pixels';
import type { Scan } from './tesseract';

/** A few words on each of a few lines. */
const SAMPLE_INCHES = { along: 2.4, across: 0.8 };
/** Print changes by at least this much of 255 within two pixels. Photos and paper seldom do. */
const EDGE = { contrast: 64, pixels: 2 };
const ROWS_APART = 4;
const GREEN = 1;

export const turned = (scan: Scan, rect: Rect, turns: number): Scan => ({
  dpi: scan.dpi,
  ...oriented(cropped(scan, rect), { mirrored: false, turns }),
});

/** Gives a strip of the page where its print is densest, as it would be if the page were turned. */
export function samplerOf(scan: Scan): (turns: number) => Scan {
  const [along, across] = [
    Math.round(SAMPLE_INCHES.along * scan.dpi),
    Math.round(SAMPLE_INCHES.across * scan.dpi),
  ];
  const { x, y } = busiestCell(scan, across);
  const centred = (start: number) => Math.max(0, start - ((along - across) >> 1));
  const level = { x: centred(x), y, width: along, height: across };
  const upright = { x, y: centred(y), width: across, height: along };
  return (turns) => turned(scan, clipped(turns % 2 === 0 ? level : upright, scan), turns);
}

function busiestCell({ width, height, data }: Scan, side: number) {
  const columns = Math.ceil(width / side);
  const edges = new Uint32Array(columns * Math.ceil(height / side));
  for (let y = 0; y < height; y += ROWS_APART) {
    for (let x = EDGE.pixels; x < width; x += EDGE.pixels) {
      const at = 4 * (y * width + x) + GREEN;
      if (Math.abs((data[at] ?? 0) - (data[at - 4 * EDGE.pixels] ?? 0)) < EDGE.contrast) continue;
      const cell = Math.floor(y / side) * columns + Math.floor(x / side);
      edges[cell] = (edges[cell] ?? 0) + 1;
    }
  }
  const busiest = edges.indexOf(Math.max(...edges));
  return { x: (busiest % columns) * side, y: Math.floor(busiest / columns) * side };
}
