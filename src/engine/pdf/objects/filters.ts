import { PdfName, PdfStream } from '@libpdf/core';
import type { Bytes } from '../../io/bytes';
import { inflate } from './inflate';
import type { Dict, Value } from './values';

const PICTURE_FILTERS: Value[] = ['DCTDecode', 'JPXDecode'];

/** The filter, if any, whose input is a picture file. */
export const pictureFilterOf = (stream: Dict): string | undefined =>
  stream.list('Filter').find((filter): filter is string => PICTURE_FILTERS.includes(filter));

/** A stream's data with all filters undone but a picture file's, or nothing where that cannot be done. */
export function unpacked(stream: Dict): Bytes | undefined {
  const isPredicted = stream
    .dicts('DecodeParms')
    .some((parameters) => (parameters.number('Predictor') ?? 1) > 1);
  if (!stream.data || isPredicted) return undefined;
  try {
    return undoFilters(stream, stream.data);
  } catch {
    return undefined;
  }
}

/** The same, but it throws, and leaves a predictor as it is. */
export const undoFilters = (stream: Dict, data: Bytes): Bytes =>
  stream
    .list('Filter')
    .filter((filter): filter is string => !PICTURE_FILTERS.includes(filter))
    .reduce(undo, data);

function undo(data: Bytes, filter: string): Bytes {
  if (filter === 'FlateDecode') return inflate(data);
  return PdfStream.fromDict({ Filter: PdfName.of(filter) }, data).getDecodedData() as Bytes;
}
