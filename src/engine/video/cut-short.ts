// Demuxers read a file up to wherever it stops. Each container's own lengths tell whether that is its end.
import { isIso, isMatroska, type VideoFormat } from '../../core/formats/video';
import { type Bytes, textAt, viewOf } from '../io/bytes';
import { type ReadableSource, Reader } from '../io/reader';

interface Part {
  /** With its header. Nothing for a part that runs to the end of the file, however long that is. */
  bytes?: number;
  /** Anything else that overruns the file is a maker's trailer, not a part. */
  holdsMedia: boolean;
}

const HEADER_BYTES = 16;
const TYPE_BYTES = 4;
const PLAIN_HEADER_BYTES = 8;
const HAS_LONG_SIZE = 1;

function isoBox(header: Bytes): Part {
  const view = viewOf(header);
  const bytes =
    view.getUint32(0) === HAS_LONG_SIZE ? Number(view.getBigUint64(PLAIN_HEADER_BYTES)) : view.getUint32(0);
  return { bytes, holdsMedia: ['mdat', 'moov', 'moof'].includes(textAt(header, TYPE_BYTES, TYPE_BYTES)) };
}

const UNKNOWN_RIFF_SIZES = [0, 0xffffffff];

function riffChunk(header: Bytes): Part {
  const size = viewOf(header).getUint32(TYPE_BYTES, true);
  const bytes = UNKNOWN_RIFF_SIZES.includes(size) ? undefined : PLAIN_HEADER_BYTES + size;
  return { bytes, holdsMedia: textAt(header, 0, TYPE_BYTES) === 'RIFF' };
}

const MATROSKA_SEGMENT = 0x18538067;

/** A size's leading zero bits count its further bytes, and a size of all ones is unknown. */
function ebmlElement(header: Bytes): Part {
  const width = Math.clz32(viewOf(header).getUint32(TYPE_BYTES)) + 1;
  const marker = 1n << BigInt(7 * width);
  const size = (viewOf(header).getBigUint64(TYPE_BYTES) >> BigInt(64 - 8 * width)) - marker;
  const bytes = size === marker - 1n ? undefined : TYPE_BYTES + width + Number(size);
  return { bytes, holdsMedia: viewOf(header).getUint32(0) === MATROSKA_SEGMENT };
}

async function overruns(reader: Reader, size: number, partOf: (header: Bytes) => Part): Promise<boolean> {
  for (let at = 0; at + HEADER_BYTES <= size;) {
    const { bytes = 0, holdsMedia } = partOf(await reader.read(at, HEADER_BYTES));
    if (bytes < PLAIN_HEADER_BYTES) break;
    at += bytes;
    // Some cameras count a header twice.
    if (at > size + (partOf === riffChunk ? PLAIN_HEADER_BYTES : 0)) return holdsMedia;
  }
  return false;
}

/** FLV states no length. Reading its last packets, which `timeTracks` does, shows a cut. */
export async function isCutShort(source: ReadableSource, format: VideoFormat): Promise<boolean> {
  if (format === 'flv') return false;
  const partOf = isIso(format) ? isoBox : isMatroska(format) ? ebmlElement : riffChunk;
  return overruns(new Reader(source), source.size, partOf);
}
