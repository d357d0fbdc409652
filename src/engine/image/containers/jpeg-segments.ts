import { Failure } from '../../../core/problems';
import { ascii, big, type Bytes, joined, lengthOf, type Parts, textAt, viewOf } from '../../io/bytes';
import { EXIF_PREFIX } from '../metadata/exif';
import type { Description } from './description';
import { requireRange } from './picture-file';

export const START_OF_IMAGE = ascii('\xff\xd8');
export const END_OF_IMAGE = ascii('\xff\xd9');
export const MARKER = {
  baselineFrame: 0xc0,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  firstRestart: 0xd0,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  quantisation: 0xdb,
  restartInterval: 0xdd,
  app0: 0xe0,
  comment: 0xfe,
};
export const FRAME = { depthAt: 0, heightAt: 1, widthAt: 3, componentsAt: 5 };
const LONGEST_PAYLOAD = 0xffff - 2;

/** Application segments: the marker of each, and the name that starts it. */
const APPLICATIONS = {
  jfif: [0xe0, 'JFIF\0'],
  exif: [0xe1, EXIF_PREFIX],
  xmp: [0xe1, 'http://ns.adobe.com/xap/1.0/\0'],
  icc: [0xe2, 'ICC_PROFILE\0'],
  pictureIndex: [0xe2, 'MPF\0'],
  gainMap: [0xe2, 'urn:iso:std:iso:ts:21496:-1\0'],
  photoshop: [0xed, 'Photoshop 3.0\0'],
  adobe: [0xee, 'Adobe'],
} as const;

export type Application = keyof typeof APPLICATIONS;

export interface Segment {
  marker: number;
  application: Application | undefined;
  /** After the length and, in an application segment, the name. */
  data: Bytes;
  /** All of it, from the marker to the end of any coded data. */
  bytes: Bytes;
}

export interface Jpeg {
  segments: Segment[];
  /** What follows the picture: second pictures, a motion photo's clip, makers' data. */
  trailer: Bytes;
  suspicion?: Description['suspicion'];
}

export const plainSegment = (marker: number, ...data: Parts): Bytes =>
  joined([big(1, 0xff, marker), big(2, 2 + lengthOf(data)), ...data]);

export function applicationSegment(application: Application, data: Bytes): Bytes {
  const [marker, name] = APPLICATIONS[application];
  return plainSegment(marker, ascii(name), data);
}

export const fitsSegment = (application: Application, data: Bytes): boolean =>
  APPLICATIONS[application][1].length + data.length <= LONGEST_PAYLOAD;

export function parseJpeg(bytes: Bytes): Jpeg {
  const segments: Segment[] = [];
  for (let at = nextMarker(bytes, START_OF_IMAGE.length); ;) {
    const marker = bytes[at + 1];
    if (marker === MARKER.end) return { segments, trailer: bytes.subarray(at + END_OF_IMAGE.length) };
    if (marker === undefined || marker < MARKER.baselineFrame || marker === MARKER.start) {
      const suspicion = marker === undefined ? 'truncated' : 'damaged';
      // Some cameras leave out the end marker of a picture that is whole.
      if (segments.at(-1)?.marker === MARKER.scan)
        return { segments, trailer: bytes.subarray(at), suspicion };
      throw new Failure(suspicion);
    }
    const segment = segmentAt(bytes, at, marker);
    segments.push(segment);
    at = nextMarker(bytes, at + segment.bytes.length);
  }
}

function segmentAt(bytes: Bytes, at: number, marker: number): Segment {
  requireRange({ size: bytes.length }, at, 4);
  const end = at + 2 + viewOf(bytes).getUint16(at + 2);
  requireRange({ size: bytes.length }, end, 0);
  const payload = bytes.subarray(at + 4, end);
  const application = (Object.keys(APPLICATIONS) as Application[]).find((key) => {
    const [ownMarker, name] = APPLICATIONS[key];
    return marker === ownMarker && textAt(payload, 0, name.length) === name;
  });
  return {
    marker,
    application,
    data: payload.subarray(application && APPLICATIONS[application][1].length),
    bytes: bytes.subarray(at, marker === MARKER.scan ? nextMarker(bytes, end) : end),
  };
}

/** Passes over coded data, in which 0xff is followed by a zero or a restart marker, and over padding. */
function nextMarker(bytes: Bytes, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at >= 0; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next < MARKER.firstRestart || next >= MARKER.start)) return at;
  }
  return bytes.length;
}
