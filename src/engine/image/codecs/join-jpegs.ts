// One JPEG from strips that are encoded apart, so that workers can share one picture. Restart markers let coded data
// start afresh, but an encoder fits its Huffman tables to each strip, so all are recoded with tables that suit the whole.
import { sumBy } from '../../../core/arithmetic';
import { big, type Bytes, joined, lengthOf, type Parts, sameBytes, viewOf } from '../../io/bytes';
import {
  END_OF_IMAGE,
  FRAME,
  MARKER,
  parseJpeg,
  plainSegment,
  type Segment,
  START_OF_IMAGE,
} from '../containers/jpeg-segments';
import { readTables, tableFor, writeTables } from './huffman';
import type { CodedStrip, ScanLayout } from './recode';

/** Every strip but the last must be as high as the first, and a multiple of this. */
export const JPEG_STRIP_STEP = 16;

const BLOCK_SIDE = 8;
const RESTART_MARKERS = 8;
const MOST_UNITS_A_RUN = 0xffff;
const AC_CLASS = 0x10;
const COMPONENTS = [0, 1, 2];
/** Of each component: in the frame's header, its blocks across and down a unit; in the scan's, its two tables. */
const samplingAt = (component: number) => FRAME.componentsAt + 3 * component + 2;
const selectorsAt = (component: number) => 2 * component + 2;
const halvesOf = (byte = 0) => [byte >> 4, byte & 15] as const;

interface Strip extends CodedStrip {
  layout: ScanLayout;
  height: number;
  unitHeight: number;
  frame: Bytes;
  scanHeader: Bytes;
  /** Its quantisation tables, and what says how its colours are to be read. */
  settings: Bytes;
}

/** Gives up on an encoder whose strips do not fit together. `recode` runs `recodeStrip` on each, wherever it likes. */
export async function joinJpegs(
  files: Parts,
  recode: (strips: CodedStrip[], layout: ScanLayout, tables: Bytes) => Parts | Promise<Parts>,
): Promise<Bytes | undefined> {
  if (files.length === 1) return files[0];
  const strips = files.flatMap((file) => stripOf(parseJpeg(file).segments) ?? []);
  const [first] = strips;
  if (!first || strips.length < files.length || !strips.every((strip) => canFollow(strip, first)))
    return undefined;

  const tables = commonTables(strips);
  const runs = await recode(strips, first.layout, tables);
  const frame = first.frame.slice();
  viewOf(frame).setUint16(
    FRAME.heightAt,
    sumBy(strips, ({ height }) => height),
  );
  const restart = (i: number) => big(1, 0xff, MARKER.firstRestart + (i % RESTART_MARKERS));
  return joined([
    START_OF_IMAGE,
    first.settings,
    plainSegment(MARKER.baselineFrame, frame),
    plainSegment(MARKER.huffmanTables, tables),
    plainSegment(MARKER.restartInterval, big(2, first.layout.unitsARun)),
    plainSegment(MARKER.scan, first.scanHeader),
    ...runs.flatMap((run, i) => (i === 0 ? [run] : [restart(i - 1), run])),
    END_OF_IMAGE,
  ]);
}

/** Only of a baseline picture whose three components are in one scan. */
function stripOf(segments: Segment[]): Strip | undefined {
  const all = (wanted: number) => segments.filter(({ marker }) => marker === wanted);
  const [[frame], [scan], [interval]] = [
    all(MARKER.baselineFrame),
    all(MARKER.scan),
    all(MARKER.restartInterval),
  ];
  if (frame?.data[FRAME.componentsAt] !== COMPONENTS.length || scan?.data[0] !== COMPONENTS.length)
    return undefined;

  const sampling = COMPONENTS.map((component) => halvesOf(frame.data[samplingAt(component)]));
  const unitWidth = BLOCK_SIDE * Math.max(...sampling.map(([across]) => across));
  const unitHeight = BLOCK_SIDE * Math.max(...sampling.map(([, down]) => down));
  const height = viewOf(frame.data).getUint16(FRAME.heightAt);
  const units =
    Math.ceil(viewOf(frame.data).getUint16(FRAME.widthAt) / unitWidth) * Math.ceil(height / unitHeight);
  const blocks = sampling.flatMap(([across, down], component) => {
    const [dc, ac] = halvesOf(scan.data[selectorsAt(component)]);
    return Array<[number, number]>(across * down).fill([dc, AC_CLASS | ac]);
  });
  return {
    layout: { blocks, unitsARun: (interval && viewOf(interval.data).getUint16(0)) || units },
    height,
    unitHeight,
    units,
    frame: frame.data,
    scanHeader: scan.data,
    settings: joined(segments.filter(isSetting).map(({ bytes }) => bytes)),
    tables: joined(all(MARKER.huffmanTables).map(({ data }) => data)),
    runs: runsOf(scan),
  };
}

const isSetting = ({ marker, application }: Segment) =>
  marker === MARKER.quantisation || application === 'jfif' || application === 'adobe';

function runsOf({ bytes, data }: Segment): Parts {
  const runs = [];
  let start = data.byteOffset + data.length - bytes.byteOffset;
  for (let at = bytes.indexOf(0xff, start); at >= 0; at = bytes.indexOf(0xff, at + 2)) {
    if (bytes[at + 1] === 0) continue;
    runs.push(bytes.subarray(start, at));
    start = at + 2;
  }
  return [...runs, bytes.subarray(start)];
}

function canFollow(strip: Strip, first: Strip): boolean {
  const { unitsARun } = first.layout;
  return (
    unitsARun <= MOST_UNITS_A_RUN &&
    first.units % unitsARun === 0 &&
    first.height % first.unitHeight === 0 &&
    Math.min(strip.layout.unitsARun, strip.units) === Math.min(unitsARun, strip.units) &&
    sameBytes(strip.settings, first.settings) &&
    sameBytes(strip.scanHeader, first.scanHeader) &&
    sameBytes(strip.frame.subarray(FRAME.widthAt), first.frame.subarray(FRAME.widthAt))
  );
}

/** Nothing need be counted: a strip's tables were fitted to it, so the length of a code tells how frequent it is there. */
function commonTables(strips: Strip[]): Bytes {
  const weights = new Map<number, Map<number, number>>();
  for (const { tables, units, runs } of strips) {
    for (const [id, table] of readTables(tables)) {
      const symbols = weights.get(id) ?? new Map<number, number>();
      const amount = id & AC_CLASS ? lengthOf(runs) : units;
      for (const { symbol, length } of table)
        symbols.set(symbol, (symbols.get(symbol) ?? 0) + amount / 2 ** length);
      weights.set(id, symbols);
    }
  }
  return writeTables(new Map([...weights].map(([id, symbols]) => [id, tableFor(symbols)])));
}
