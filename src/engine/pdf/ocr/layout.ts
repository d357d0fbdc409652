import type { ResultIterator, TesseractCore } from 'tesseract.js-core/tesseract-core-simd-lstm.js';
import { scaled } from '../../../core/image/geometry';
import { type Grey, seenIn, type View } from './grey';
import { type Start, STARTS } from './reading';
import { MODE, type Recogniser } from './tesseract';

/** Lines are found as surely in a smaller copy of the page, and twice as fast. */
const SHRINK = 1.5;
/** Tesseract's `PageIteratorLevel`. */
const LEVEL = { paragraph: 1, line: 2, word: 3 };
/** What Tesseract itself leaves around a line. */
const MARGIN_PIXELS = 4;
const NUMBER_BYTES = 4;

/** A line of print or, where wide gaps part it, a piece of one: cut out and level. */
export interface Strip {
  picture: Grey;
  starts: Start;
}

/** In reading order. */
export function stripsOn(page: Grey, { core, look }: Recogniser): Strip[] {
  const size = scaled(page, 1 / SHRINK);
  const middle = { x: (size.width * SHRINK) / 2, y: (size.height * SHRINK) / 2 };
  return look(
    seenIn(page, { ...size, ...middle, angle: 0, step: SHRINK }),
    { mode: MODE.page, shrink: SHRINK },
    (api) => {
      const strips: Strip[] = [];
      const found = api.AnalyseLayout(true);
      if (!core.getPointer(found)) return strips;
      core.destroy(found);
      const place = api.GetIterator();
      do {
        if (place.Empty(LEVEL.word)) continue;
        strips.push({
          picture: seenIn(page, viewOfStrip(core, place)),
          starts: STARTS.find((start) => place.IsAtBeginningOf(LEVEL[start])) ?? 'word',
        });
      } while (place.Next(LEVEL.word));
      core.destroy(place);
      return strips;
    },
  );
}

/** Along the baseline, and as high as its type or, where that is more, as its ink. */
function viewOfStrip(core: TesseractCore, place: ResultIterator): View {
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = lengths(core, 'i32', (...into) =>
    place.Baseline(LEVEL.word, ...into),
  );
  const [fromX = 0, fromY = 0, toX = 0, toY = 0] = lengths(core, 'i32', (...into) =>
    place.Baseline(LEVEL.line, ...into),
  );
  const [, top = 0, , bottom = 0] = lengths(core, 'i32', (...into) => place.BoundingBox(LEVEL.word, ...into));
  const [typeHeight = 0, descent = 0] = lengths(core, 'float', (...into) => place.RowAttributes(...into)).map(
    Math.abs,
  );
  const angle = Math.atan2(toY - fromY, toX - fromX);
  const isLevel = Math.abs(angle) < Math.PI / 4;
  const above = Math.max(typeHeight - descent, isLevel ? Math.min(y0, y1) - top : 0);
  const below = Math.max(descent, isLevel ? bottom - Math.max(y0, y1) : 0);
  const rise = (above - below) / 2;
  return {
    angle,
    x: (x0 + x1) / 2 + rise * Math.sin(angle),
    y: (y0 + y1) / 2 - rise * Math.cos(angle),
    width: Math.round(Math.hypot(x1 - x0, y1 - y0)) + 2 * MARGIN_PIXELS,
    height: Math.round(above + below) + 2 * MARGIN_PIXELS,
  };
}

/** Calls a function that answers through up to four pointers, and gives its answers in the page's pixels. */
function lengths(
  core: TesseractCore,
  type: 'i32' | 'float',
  call: (...pointers: number[]) => unknown,
): number[] {
  const pointers = Array.from({ length: 4 }, () => core._malloc(NUMBER_BYTES));
  call(...pointers);
  const values = pointers.map((pointer) => core.getValue(pointer, type) * SHRINK);
  for (const pointer of pointers) core._free(pointer);
  return values;
}
