// A video's sound is a hundredth of its bytes. MP4 and its kin list where it lies, so the rest need not be fetched.
import { totalLength } from '../../core/device/excerpt';
import { KiB } from '../../core/limits';
import type { EngineInput } from '../domain';
import { boxesIn, boxesOf, findBox, findInside } from '../image/containers/boxes';
import { openPictureFile } from '../image/containers/picture-file';
import { ascii, big, type Bytes, joined, lengthOf, type Parts, textAt, viewOf } from '../io/bytes';
import type { ReadableSource } from '../io/reader';

/** Chapters are a track of text. */
const KEPT_HANDLERS = ['soun', 'text', 'sbtl'];
const KEPT_BESIDE_INDEX = ['ftyp', 'meta', 'udta'];
/** In the content of a table, and of `hdlr` (ISO/IEC 14496-12). */
const AT = { version: 0, entryCount: 4, entries: 8, handler: 8 };
const [TYPE_BYTES, HEADER_BYTES] = [4, 8];
const EMPTY_EDIT = -1;
const MEDIA_TO_THE_END = [big(4, 0), ascii('mdat')];
/** In a browser, each slice of a picked file takes as long as reading this much of it. */
const BLOB_SLICE_COST = 128 * KiB;

const boxed = (type: string, content: Parts): Parts => [
  big(4, HEADER_BYTES + lengthOf(content)),
  ascii(type),
  ...content,
];

/** Where a track's chunks start. `move` rewrites the table in place. */
async function chunksOf(track: Bytes) {
  const wide = await findInside(track, 'mdia/minf/stbl/co64');
  const table = viewOf(wide ?? (await findInside(track, 'mdia/minf/stbl/stco')) ?? new Uint8Array());
  const chunks = [];
  for (let i = 0; i < table.getUint32(AT.entryCount); i += 1) {
    const at = AT.entries + i * (wide ? 8 : 4);
    chunks.push({
      offset: wide ? Number(table.getBigUint64(at)) : table.getUint32(at),
      move: (to: number) => (wide ? table.setBigUint64(at, BigInt(to)) : table.setUint32(at, to)),
    });
  }
  return chunks;
}

async function readTrack(content: Bytes) {
  const [handler, edits] = [await findInside(content, 'mdia/hdlr'), await findInside(content, 'edts/elst')];
  const firstTimeAt = AT.entries + (edits?.[AT.version] ? 8 : 4);
  return {
    isKept: handler !== undefined && KEPT_HANDLERS.includes(textAt(handler, AT.handler, TYPE_BYTES)),
    startsLate: edits !== undefined && viewOf(edits).getInt32(firstTimeAt) === EMPTY_EDIT,
    chunks: await chunksOf(content),
  };
}

type Track = Awaited<ReturnType<typeof readTrack>>;

/** Gives the kept tracks' chunks in the file's order, and points their tables to where they then lie after `start`. */
function packChunks(tracks: Track[], fileBytes: number, start: number) {
  const chunks = tracks.flatMap(({ isKept, chunks }) => chunks.map((chunk) => ({ ...chunk, isKept })));
  chunks.sort((a, b) => a.offset - b.offset || Number(a.isKept) - Number(b.isKept));
  return chunks.flatMap(({ offset, move, isKept }, i) => {
    if (!isKept) return [];
    // A chunk is taken to reach the next, since the sizes that old QuickTime states for its samples are not bytes.
    const length = (chunks[i + 1]?.offset ?? fileBytes) - offset;
    if (length <= 0 || offset + length > fileBytes)
      throw new Error('A chunk is shared, or lies past the end.');
    move(start);
    start += length;
    return { offset, length };
  });
}

async function splice({ source, head }: EngineInput): Promise<ReadableSource | undefined> {
  const boxes = await boxesOf(openPictureFile(source, head));
  const [front, index, tracks]: [Parts, Parts, Track[]] = [[], [], []];
  for (const box of boxes)
    if (KEPT_BESIDE_INDEX.includes(box.type)) front.push(...boxed(box.type, [await box.read()]));
  for (const box of await boxesIn((await findBox(boxes, 'moov'))?.slice())) {
    // A file in fragments has no one list of its chunks.
    if (box.type === 'mvex') return undefined;
    const content = await box.read();
    const track = box.type === 'trak' ? await readTrack(content) : undefined;
    if (track) tracks.push(track);
    if (!track || track.isKept) index.push(...boxed(box.type, [content]));
  }
  if (!tracks.some(({ isKept }) => isKept) || tracks.every(({ startsLate }) => startsLate)) return undefined;

  const parts = [...front, ...boxed('moov', index), ...MEDIA_TO_THE_END];
  const ranges = packChunks(tracks, source.size, lengthOf(parts));
  if (source.from instanceof Blob && ranges.length * BLOB_SLICE_COST > source.size) return undefined;
  const from = { head: joined(parts), base: source.from, ranges };
  return { name: source.name, size: lengthOf(parts) + totalLength(ranges), from };
}

/**
 * The same MP4, MOV or 3GP without its pictures, where its clock starts at zero. A file that is in any way odd gives
 * nothing, and is left for FFmpeg to read whole and to judge.
 */
export const soundOnly = (input: EngineInput): Promise<ReadableSource | undefined> =>
  splice(input).catch(() => undefined);
