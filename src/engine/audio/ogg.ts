// Ogg's pages (RFC 3533).
import { ascii, type Bytes, joined, little, textAt, viewOf } from '../io/bytes';
import { type ReadableSource, Reader } from '../io/reader';
import { oggCrc } from './crc';

/** The capture pattern and the version. */
const PAGE_START = 'OggS\0';
const AT = { serial: 14, checksum: 22, segmentCount: 26, segmentTable: 27 };
const FULL_SEGMENT_BYTES = 255;
const LARGEST_PAGE_BYTES = AT.segmentTable + 255 * (1 + FULL_SEGMENT_BYTES);
const LAST_PAGE_FLAG = 4;

function pageEnd(bytes: Bytes, start: number): number {
  const table = start + AT.segmentTable;
  const body = table + (bytes[start + AT.segmentCount] ?? 0);
  return bytes.subarray(table, body).reduce((end, length) => end + length, body);
}

/** Ogg states no length, and many voice notes lack the flag of a last page, so this is the one sign of a cut. */
export async function endsInsidePage(source: ReadableSource): Promise<boolean> {
  const tail = await new Reader(source).read(
    Math.max(0, source.size - LARGEST_PAGE_BYTES),
    LARGEST_PAGE_BYTES,
  );
  const start = textAt(tail).lastIndexOf(PAGE_START);
  return start < 0 || pageEnd(tail, start) > tail.length;
}

const segmentsOf = ({ length }: Bytes) => [
  ...Array<number>(Math.floor(length / FULL_SEGMENT_BYTES)).fill(FULL_SEGMENT_BYTES),
  length % FULL_SEGMENT_BYTES,
];

/** Returns the function that makes each further page of the stream that starts with the pages in `head`. */
export function pagesAfter(head: Bytes): (packets: Bytes[], granule: number, isLast: boolean) => Bytes {
  const serial = viewOf(head).getUint32(AT.serial, true);
  let sequence = 0;
  for (let at = 0; at < head.length; at = pageEnd(head, at)) sequence += 1;

  return (packets, granule, isLast) => {
    const segments = packets.flatMap(segmentsOf);
    const page = joined([
      ascii(PAGE_START),
      little(1, isLast ? LAST_PAGE_FLAG : 0),
      little(8, granule),
      little(4, serial, sequence++, 0),
      Uint8Array.of(segments.length, ...segments),
      ...packets,
    ]);
    viewOf(page).setInt32(AT.checksum, oggCrc(page), true);
    return page;
  };
}
