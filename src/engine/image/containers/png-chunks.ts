import { buf as crc32 } from 'crc-32';
import { Failure } from '../../../core/problems';
import { ascii, big, type Bytes, lengthOf, type Parts, textAt, viewOf } from '../../io/bytes';
import { type PictureFile, requireRange } from './picture-file';

export const COLOUR_TYPE = { grey: 0, rgb: 2, palette: 3, greyAlpha: 4, rgba: 6 } as const;
/** In the data of the first chunk. */
export const HEADER = { widthAt: 0, heightAt: 4, depthAt: 8, colourTypeAt: 9, interlaceAt: 12 };
export const PALETTE_CHUNKS = ['PLTE', 'tRNS'];

const SIGNATURE = ascii('\x89PNG\r\n\x1a\n');
const HEADER_BYTES = 8;
const CRC_BYTES = 4;

export interface PngChunk {
  type: string;
  data(): Promise<Bytes>;
  /** The chunk as it is stored. Fails as damaged where its checksum is wrong. */
  checked(): Promise<Bytes>;
}

export async function pngChunks(file: PictureFile): Promise<PngChunk[]> {
  const chunks: PngChunk[] = [];
  for (let next = SIGNATURE.length; ;) {
    const at = next;
    const header = await file.read(at, HEADER_BYTES);
    const [length, type] = [viewOf(header).getUint32(0), textAt(header, 4)];
    if (type === 'IEND') return chunks;
    if (!/^[a-z]{4}$/i.test(type)) throw new Failure('damaged');
    next += HEADER_BYTES + length + CRC_BYTES;
    requireRange(file, next, 0);
    chunks.push({
      type,
      data: () => file.read(at + HEADER_BYTES, length),
      checked: async () => checked(await file.read(at, HEADER_BYTES + length + CRC_BYTES)),
    });
  }
}

function checked(chunk: Bytes): Bytes {
  if (crc32(chunk.subarray(4, -CRC_BYTES)) === viewOf(chunk).getInt32(chunk.length - CRC_BYTES)) return chunk;
  throw new Failure('damaged');
}

export const dataOf = (chunk: Bytes): Bytes => chunk.subarray(HEADER_BYTES, -CRC_BYTES);

export const findChunk = async (chunks: PngChunk[], wanted: string): Promise<Bytes | undefined> =>
  chunks.find(({ type }) => type === wanted)?.data();

export function pngChunk(type: string, ...data: Parts): Parts {
  const body = [ascii(type), ...data];
  return [big(4, lengthOf(data)), ...body, big(4, body.reduce((crc, part) => crc32(part, crc), 0) >>> 0)];
}

export const pngFile = (chunks: Parts): Parts => [SIGNATURE, ...chunks, ...pngChunk('IEND')];

/** For when most of them will be read. */
export async function loadedChunks(file: PictureFile): Promise<PngChunk[]> {
  await file.whole();
  return pngChunks(file);
}

export const storedChunks = (chunks: PngChunk[], types: string[]): Promise<Parts> =>
  Promise.all(chunks.filter(({ type }) => types.includes(type)).map((chunk) => chunk.checked()));
