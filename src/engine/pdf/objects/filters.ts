import { PdfName, PdfStream } from '@libpdf/core';
import { unzlibSync } from 'fflate';
import type { Bytes } from '../../io/bytes';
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
  const filters = stream
    .list('Filter')
    .filter((filter): filter is string => !PICTURE_FILTERS.includes(filter));
  try {
    return filters.reduce(undo, stream.data);
  } catch {
    return undefined;
  }
}

function undo(data: Bytes, filter: string): Bytes {
  // libpdf answers a flawed deflate stream with a part of it, and no error.
  if (filter === 'FlateDecode') return unzlibSync(data);
  return PdfStream.fromDict({ Filter: PdfName.of(filter) }, data).getDecodedData() as Bytes;
}
