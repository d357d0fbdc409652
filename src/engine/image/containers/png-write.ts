import type { Size } from '../../../core/image/geometry';
import { big, little, type Parts } from '../../io/bytes';
import type { RowLayout } from '../codecs/rows';
import type { Metadata } from '../metadata/metadata';
import { COLOUR_TYPE, pngChunk, pngFile } from './png-chunks';
import { pngMetadataChunks } from './png-metadata';

/** `picture` is the chunks that hold the rows. */
export function writePng(
  { width, height }: Size,
  layout: RowLayout,
  metadata: Metadata,
  picture: Parts,
): Parts {
  const { channels, depth, palette } = layout;
  const trueColour = { 1: COLOUR_TYPE.grey, 3: COLOUR_TYPE.rgb, 4: COLOUR_TYPE.rgba }[channels];
  const alphas = palette?.map((colour) => colour >>> 24) ?? [];
  return pngFile([
    ...pngChunk(
      'IHDR',
      big(4, width, height),
      big(1, depth, palette ? COLOUR_TYPE.palette : trueColour, 0, 0, 0),
    ),
    ...pngMetadataChunks(metadata),
    ...(palette ? pngChunk('PLTE', little(3, ...palette.map((colour) => colour >>> 0))) : []),
    ...(alphas.some((alpha) => alpha < 255) ? pngChunk('tRNS', big(1, ...alphas)) : []),
    ...picture,
  ]);
}
