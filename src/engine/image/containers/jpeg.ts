import { Failure } from '../../../core/problems';
import { big, type Bytes, fromUtf8, joined, type Parts, textAt, toUtf8, viewOf } from '../../io/bytes';
import { statesPosition } from '../../io/position';
import { hidesExifLocation, orientationOf, readExif, writeExif } from '../metadata/exif';
import { iptcResource, readResources, RESOURCE } from '../metadata/iptc';
import { type Metadata, resolutionIn, resolutionOf } from '../metadata/metadata';
import { xmpHasLocation } from '../metadata/xmp';
import { type Description, holdsLocation } from './description';
import {
  type Application,
  applicationSegment,
  END_OF_IMAGE,
  fitsSegment,
  FRAME,
  type Jpeg,
  MARKER,
  parseJpeg,
  type Segment,
  START_OF_IMAGE,
} from './jpeg-segments';
import { fileInMemory, type PictureFile } from './picture-file';

const FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const JFIF = { bytes: 9, unitAt: 2, xAt: 3, yAt: 5, units: [undefined, 'inch', 'centimetre'] } as const;
const MODELS: Partial<Record<number, Description['model']>> = { 1: 'grey', 4: 'cmyk' };
const ICC_PIECE_BYTES = 65_000;
/** XMP's coordinates, a video clip's in two forms, and the country that Samsung notes. */
const LOCATION_MARKS = /GPSLatitude|©xyz[^]{4}[+-]\d|location\.ISO6709|MCC_Data/;
const VIDEO_MARK = /\0\0\0.ftyp/s;

export async function describeJpeg(file: PictureFile): Promise<Description> {
  const jpeg = parseJpeg(await file.whole());
  const frame = jpeg.segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) throw new Failure('damaged');
  // Cut between two of its scans, a progressive picture decodes without complaint.
  if (jpeg.suspicion && frame.marker === MARKER.progressiveFrame) throw new Failure(jpeg.suspicion);

  const header = viewOf(frame.data);
  const metadata = await jpegMetadata(jpeg);
  return {
    width: header.getUint16(FRAME.widthAt),
    height: header.getUint16(FRAME.heightAt),
    orientation: orientationOf(metadata.exif),
    hasAlpha: false,
    bitDepth: header.getUint8(FRAME.depthAt),
    isCommonJpeg: frame.marker <= MARKER.progressiveFrame && header.getUint8(FRAME.depthAt) === 8,
    model: MODELS[header.getUint8(FRAME.componentsAt)],
    metadata,
    hidesLocation: await hidesLocation(jpeg),
    losses: VIDEO_MARK.test(textAt(jpeg.trailer)) ? ['motion-dropped'] : [],
    suspicion: jpeg.suspicion,
  };
}

export async function jpegMetadata({ segments }: Jpeg): Promise<Metadata> {
  const all = (wanted: Application) =>
    segments.filter(({ application }) => application === wanted).map(({ data }) => data);
  const exif = await readExif(all('exif')[0]);
  const iccPieces = all('icc').sort(([a = 0], [b = 0]) => a - b);
  return {
    exif,
    xmp: all('xmp').map(fromUtf8)[0],
    icc: iccPieces.length > 0 ? joined(iccPieces.map((piece) => piece.subarray(2))) : undefined,
    iptc: readResources(joined(all('photoshop'))).get(RESOURCE.iptc),
    dpi: all('jfif').map(jfifResolution)[0] ?? resolutionIn(exif),
  };
}

function jfifResolution(jfif: Bytes) {
  if (jfif.length < JFIF.bytes) return undefined;
  const view = viewOf(jfif);
  return resolutionOf(
    view.getUint16(JFIF.xAt),
    view.getUint16(JFIF.yAt),
    JFIF.units[view.getUint8(JFIF.unitAt)],
  );
}

export function jpegHasLocation(jpeg: Bytes): Promise<boolean> {
  return describeJpeg(fileInMemory(jpeg)).then(holdsLocation, () => false);
}

/** Some editors add a second XMP packet, or put one in a comment. */
function notesPlace({ marker, application, data }: Segment): boolean {
  const isComment = marker === MARKER.comment;
  if (!isComment && application !== 'xmp') return false;
  return xmpHasLocation(fromUtf8(data)) || (isComment && statesPosition(textAt(data)));
}

/** Looks through every application segment and the trailer, whoever's format they are in. */
async function hidesLocation({ segments, trailer }: Jpeg): Promise<boolean> {
  if (segments.some(notesPlace)) return true;
  const extras = segments.filter((segment) => !isPictureData(segment) && segment.application !== 'xmp');
  const bytes = joined([...extras.map((segment) => segment.bytes), trailer]);
  return LOCATION_MARKS.test(textAt(bytes)) || hidesExifLocation(bytes);
}

/** Adobe's segment says how the components are to be read. */
const isPictureData = ({ marker, application }: Segment) =>
  marker < MARKER.app0 || marker === MARKER.comment || application === 'adobe';

export const jpegHolds = ({ exif, xmp = '', iptc }: Metadata): boolean =>
  (!exif || fitsSegment('exif', writeExif(exif))) &&
  (!iptc || fitsSegment('photoshop', iptcResource(iptc))) &&
  fitsSegment('xmp', toUtf8(xmp));

/** The same coded picture with this metadata and no other, then any `further` segments. */
export function writeJpeg(
  { segments }: Jpeg,
  { exif, xmp, icc, iptc, dpi }: Metadata,
  further: Parts = [],
): Parts {
  // JFIF implies YCbCr, so it may only stand where it stood.
  const isJfif = segments.some(({ application }) => application === 'jfif');
  const density = dpi ? [dpi.x, dpi.y].map(Math.round) : [1, 1];
  return [
    START_OF_IMAGE,
    isJfif && applicationSegment('jfif', joined([big(1, 1, 1, dpi ? 1 : 0), big(2, ...density, 0)])),
    exif && applicationSegment('exif', writeExif(exif)),
    !!xmp && applicationSegment('xmp', toUtf8(xmp)),
    ...(icc ? iccSegments(icc) : []),
    iptc && applicationSegment('photoshop', iptcResource(iptc)),
    ...further,
    ...segments.filter((segment) => isPictureData(segment) && !notesPlace(segment)).map(({ bytes }) => bytes),
    END_OF_IMAGE,
  ].filter((part) => !!part);
}

export const bareJpeg = async (file: PictureFile): Promise<Parts> =>
  writeJpeg(parseJpeg(await file.whole()), {});

function iccSegments(icc: Bytes): Parts {
  const count = Math.ceil(icc.length / ICC_PIECE_BYTES);
  return Array.from({ length: count }, (_, i) => {
    const piece = icc.subarray(i * ICC_PIECE_BYTES, (i + 1) * ICC_PIECE_BYTES);
    return applicationSegment('icc', joined([big(1, i + 1, count), piece]));
  });
}
