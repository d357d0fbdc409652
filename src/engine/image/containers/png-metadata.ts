import { hexToBytes } from '@noble/hashes/utils.js';
import { deflate, Inflate } from 'pako';
import { MiB } from '../../../core/limits';
import { Failure } from '../../../core/problems';
import {
  ascii,
  big,
  type Bytes,
  fromUtf8,
  joined,
  lengthOf,
  type Parts,
  textAt,
  toUtf8,
  viewOf,
} from '../../io/bytes';
import { statesPosition } from '../../io/position';
import { readExif, writeExif } from '../metadata/exif';
import { readResources, RESOURCE } from '../metadata/iptc';
import { hasLocation, type Metadata, resolutionOf, UNITS_AN_INCH } from '../metadata/metadata';
import { namesLocation } from '../metadata/xmp';
import { pngChunk, type PngChunk } from './png-chunks';

const TEXT_TYPES = ['tEXt', 'zTXt', 'iTXt'];
const XMP_KEYWORD = 'XML:com.adobe.xmp';
/** ImageMagick, GIMP and exiv2 keep whole blocks as hexadecimal text under this keyword. */
const BLOCK_KEYWORD = /^Raw profile type (.+)/;
const LONGEST_BLOCK_BYTES = 16 * MiB;
const PER_METRE = 1;

const keywordOf = (data: Bytes) => textAt(data, 0, Math.max(0, data.indexOf(0)));
const wrapsBlock = (keyword: string) => keyword === XMP_KEYWORD || BLOCK_KEYWORD.test(keyword);

async function notesPlace(chunk: PngChunk): Promise<boolean> {
  if (!TEXT_TYPES.includes(chunk.type)) return false;
  const data = await chunk.data();
  const keyword = keywordOf(data);
  return (
    namesLocation(keyword) || (!wrapsBlock(keyword) && statesPosition(textAt(contentOf(chunk.type, data))))
  );
}

/** Whether the chunk is a note, such as a title, that neither names a place nor wraps a block that could. */
export async function isPlainNote(chunk: PngChunk): Promise<boolean> {
  if (!TEXT_TYPES.includes(chunk.type)) return false;
  return !wrapsBlock(keywordOf(await chunk.data())) && !(await notesPlace(chunk));
}

/** A PNG can hold each block in several places. The first counts, and any may hold a location. */
export async function readPngMetadata(
  chunks: PngChunk[],
): Promise<{ metadata: Metadata; hidesLocation: boolean }> {
  let metadata: Metadata = {};
  let hidesLocation = false;
  for (const chunk of chunks) {
    const found = await metadataIn(chunk);
    metadata = { ...found, ...metadata };
    hidesLocation ||= hasLocation(found) || (await notesPlace(chunk));
  }
  return { metadata, hidesLocation };
}

async function metadataIn(chunk: PngChunk): Promise<Metadata> {
  if (![...TEXT_TYPES, 'eXIf', 'iCCP', 'pHYs'].includes(chunk.type)) return {};
  const data = await chunk.data();
  if (chunk.type === 'eXIf') return { exif: await readExif(data) };
  if (chunk.type === 'pHYs') {
    const view = viewOf(data);
    return {
      dpi: resolutionOf(view.getUint32(0), view.getUint32(4), data[8] === PER_METRE ? 'metre' : undefined),
    };
  }

  const keyword = keywordOf(data);
  const content = () => contentOf(chunk.type, data);
  if (chunk.type === 'iCCP') return { icc: content() };
  if (keyword === XMP_KEYWORD) return { xmp: fromUtf8(content()) };
  const name = BLOCK_KEYWORD.exec(keyword)?.[1]?.toLowerCase();
  return name ? namedBlock(name, textAt(content())) : {};
}

function contentOf(type: string, data: Bytes): Bytes {
  const rest = data.subarray(keywordOf(data).length + 1);
  if (type === 'tEXt') return rest;
  if (type !== 'iTXt') return inflated(rest.subarray(1));
  const afterLanguage = rest.indexOf(0, 2) + 1;
  const text = rest.subarray(rest.indexOf(0, afterLanguage) + 1);
  return rest[0] ? inflated(text) : text;
}

async function namedBlock(name: string, text: string): Promise<Metadata> {
  const [, digits = ''] = /\n *\d+\n([^]*)/.exec(text) ?? [];
  const block = Uint8Array.from(hexToBytes(digits.match(/[\da-f]{2}/gi)?.join('') ?? ''));
  if (name === 'xmp') return { xmp: fromUtf8(block) };
  if (name === 'iptc' || name === '8bim') return { iptc: readResources(block).get(RESOURCE.iptc) ?? block };
  return name === 'exif' || name === 'app1' ? { exif: await readExif(block) } : {};
}

function inflated(compressed: Bytes): Bytes {
  const parts: Parts = [];
  const stream = new Inflate();
  stream.onData = (part) => {
    parts.push(part);
    if (lengthOf(parts) > LONGEST_BLOCK_BYTES) throw new Failure('damaged');
  };
  stream.push(compressed, true);
  return joined(parts);
}

export function pngMetadataChunks({ icc, exif, xmp, dpi }: Metadata): Parts {
  const perMetre = (perInch: number) => Math.round(perInch / UNITS_AN_INCH.metre);
  return [
    icc ? pngChunk('iCCP', ascii('ICC profile\0\0'), deflate(icc)) : [],
    dpi ? pngChunk('pHYs', big(4, perMetre(dpi.x), perMetre(dpi.y)), big(1, PER_METRE)) : [],
    exif ? pngChunk('eXIf', writeExif(exif)) : [],
    xmp ? pngChunk('iTXt', ascii(`${XMP_KEYWORD}\0\0\0\0\0`), toUtf8(xmp)) : [],
  ].flat();
}
