// Any picture as pages for a document. Call it on the page's thread, not while holding a worker: it borrows its own.
import type { ImageFormat } from '../../core/formats/image';
import type { Options } from '../../core/formats/options';
import { framingOf } from '../../core/image/framing';
import { areaOf, type Orientation, orientedSize, type Size, UPRIGHT } from '../../core/image/geometry';
import { defaultQuality } from '../../core/image/quality';
import type { ConvertTask, EngineInput } from '../domain';
import { type Bytes, joined } from '../io/bytes';
import { mapAhead } from '../workers/ahead';
import { layoutOf, type RowLayout } from './codecs/rows';
import { holdsLocation, type Page } from './containers/description';
import { jpegHasLocation, writeJpeg } from './containers/jpeg';
import { parseJpeg } from './containers/jpeg-segments';
import { storedPngRows } from './containers/png';
import { finished } from './draft';
import { deflatePngRows } from './encode/lossless';
import { type Commission, warnOfLosses } from './encode/plan';
import { preparePage } from './encode/prepare';
import { encodeStill } from './encode/still';
import { conversionMemory, pagesAtOnce } from './memory';
import { briefExif, hasPrivateNote } from './metadata/exif';
import type { Metadata, Resolution } from './metadata/metadata';
import { hdrOfProfile, isRgbProfile } from './metadata/profile';
import { intoPixels } from './pixels/canvas';
import type { Picture, Pixels } from './pixels/pixels';
import { type Subject, openSubject } from './subject';

/** Lossy already, and many times larger as lossless rows. */
const PHOTO_FORMATS: ImageFormat[] = ['jpeg', 'heic', 'avif', 'jxl', 'raw', 'dng'];
const CHANNELS = { grey: 1, rgb: 3, cmyk: 4 } as const;
const GREY: RowLayout = { channels: 1, depth: 8 };
const RGB: RowLayout = { channels: 3, depth: 8 };
/** A drawing gets three pixels for each of CSS's, which is fit to print. */
const DRAWING = { scalePercent: 300, dpi: { x: 288, y: 288 } };

interface Compression {
  /** By area, so that a long receipt keeps its width. */
  mostPixels: number;
  quality: number;
}

/** On A4, about 125, 175 and 290 pixels an inch. */
const PRESETS: Record<NonNullable<Options['compressPreset']>, Compression> = {
  small: { mostPixels: 1_500_000, quality: 45 },
  medium: { mostPixels: 3_000_000, quality: 60 },
  high: { mostPixels: 8_000_000, quality: 75 },
};

/** A picture in a form that PDF takes as it is. */
export interface DocumentPage extends Size, RowLayout {
  /** A JPEG file, where four channels are CMYK, or a zlib stream of rows with PNG's filters. */
  coding: 'jpeg' | 'png-rows';
  data: Bytes;
  /** Such a stream of 8-bit opacities, for a picture that is not opaque. */
  alpha?: Bytes | undefined;
  /** Other than upright only for a picture that was not decoded. Its width and height are before turning. */
  orientation: Orientation;
  icc?: Bytes | undefined;
  dpi?: Resolution | undefined;
  /** Its size before it was made smaller, which is what `dpi` measures. */
  fullSize?: Size | undefined;
}

interface Reading {
  /** Only a page that is a JPEG can carry one. */
  keepsLocation: boolean;
  preset: Options['compressPreset'];
  /** Hears how much memory decoding will take, before the work. Nothing is reserved here. */
  needs: (bytes: number) => unknown;
  take: (page: DocumentPage) => unknown;
}

/** Hands over each page in order. */
export async function readDocumentPages(
  input: EngineInput<ImageFormat>,
  task: ConvertTask,
  { keepsLocation, preset, needs, take }: Reading,
): Promise<void> {
  const subject = await openSubject(input, task);
  const { format, pages } = subject;
  const options = {
    stripLocation: !keepsLocation,
    ...(format === 'svg' && { scalePercent: DRAWING.scalePercent }),
  };
  const commission = { subject, target: 'png', options, task } as const;
  warnOfLosses(commission, false);
  async function give(page: DocumentPage) {
    if (keepsLocation && holdsLocation(subject) && !(await carriesLocation(page)))
      task.warn('photo-details-dropped', { format: 'PDF' });
    await take(page);
  }

  const stored = await storedPage(subject, keepsLocation);
  if (stored && !preset) return give(stored);

  await needs(conversionMemory(subject, 'png', pages, task));
  async function encode({ metadata: { icc, dpi, exif }, ...rest }: Page) {
    const page = { ...rest, metadata: { icc, dpi, exif: carried(exif, keepsLocation) } };
    const made = await encodePage(commission, page, preset && PRESETS[preset]);
    if (!preset || (!stored && isPhoto(subject))) return made;
    // A screenshot, a fax or a coarse JPEG can be smaller as it is.
    const whole = stored ?? (await encodePage(commission, page));
    return bytesOf(made) < bytesOf(whole) ? made : whole;
  }
  for await (const page of mapAhead(pages, pagesAtOnce(subject, task), encode)) await give(page);
}

const isPhoto = ({ format, isLossy }: Subject) => PHOTO_FORMATS.includes(format) || isLossy;
const bytesOf = ({ data, alpha }: DocumentPage) => data.length + (alpha?.length ?? 0);

/** The picture as it is coded, where PDF has that coding. */
async function storedPage(subject: Subject, keepsLocation: boolean): Promise<DocumentPage | undefined> {
  const { format, file, width, height, orientation, model = 'rgb', metadata } = subject;
  if (subject.hasAlpha || subject.animation || (subject.hdr ?? hdrOfProfile(metadata.icc))) return undefined;
  const icc = metadata.icc && isRgbProfile(metadata.icc) === (model === 'rgb') ? metadata.icc : undefined;
  const common = { width, height, orientation, icc, dpi: metadata.dpi };
  if (subject.isCommonJpeg)
    return {
      ...common,
      coding: 'jpeg',
      channels: CHANNELS[model],
      depth: 8,
      data: await storedJpeg(subject, keepsLocation),
    };
  const rows = format === 'png' ? await storedPngRows(file) : undefined;
  return rows && { ...common, coding: 'png-rows', ...rows };
}

async function storedJpeg(subject: Subject, keepsLocation: boolean): Promise<Bytes> {
  const { file, losses = [], suspicion, metadata } = subject;
  const bytes = await file.whole();
  const mayShowPlace = holdsLocation(subject) || hasPrivateNote(metadata.exif);
  if (losses.length === 0 && !suspicion && (keepsLocation || !mayShowPlace)) return bytes;
  return joined(writeJpeg(parseJpeg(bytes), { exif: carried(metadata.exif, keepsLocation) }));
}

const carriesLocation = async ({ coding, data }: DocumentPage) => coding === 'jpeg' && jpegHasLocation(data);

/** A PDF shows nothing of a picture's EXIF, so it goes along only for its location. */
const carried = (exif: Metadata['exif'], keepsLocation: boolean) =>
  exif && keepsLocation ? briefExif(exif) : undefined;

async function encodePage(
  commission: Commission,
  page: Page,
  compression?: Compression,
): Promise<DocumentPage> {
  const { subject, options, task } = commission;
  const fullSize = framingOf(orientedSize(page, page.orientation), options).size;
  const shrink = Math.min(1, Math.sqrt((compression?.mostPixels ?? Infinity) / areaOf(fullSize)));
  const prepared = await preparePage(commission, page, shrink);
  const { icc, exif, dpi = subject.format === 'svg' ? DRAWING.dpi : undefined } = prepared.metadata;
  const common = {
    ...prepared.size,
    orientation: UPRIGHT,
    icc,
    dpi,
    fullSize: shrink < 1 ? fullSize : undefined,
  };
  const rowsOf = async (picture: Picture, layout: RowLayout) =>
    joined(await deflatePngRows(picture, layout, task));

  if (!prepared.isOpaque) {
    const pixels = intoPixels(await finished(prepared, task));
    const alpha = await rowsOf(alphaAsGrey(pixels), GREY);
    return { ...common, ...RGB, coding: 'png-rows', alpha, data: await rowsOf(pixels, RGB) };
  }
  if (compression || isPhoto(subject)) {
    const quality = compression?.quality ?? defaultQuality('jpeg');
    const parts = await encodeStill({ ...prepared, metadata: { exif } }, 'jpeg', quality, task);
    return { ...common, ...RGB, coding: 'jpeg', data: joined(parts) };
  }
  const picture = await finished(prepared, task);
  const layout = layoutOf(picture, true, { palette: true, grey: !icc });
  return { ...common, ...layout, coding: 'png-rows', data: await rowsOf(picture, layout) };
}

/** Grey is read from the first of a pixel's four bytes, so this moves each opacity there. */
const alphaAsGrey = (pixels: Pixels): Pixels => ({ ...pixels, data: pixels.data.slice().copyWithin(0, 3) });
