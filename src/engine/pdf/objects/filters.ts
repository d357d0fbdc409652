import { PdfName, PdfStream } from '@libpdf/core';
import type { Bytes } from '../../io/bytes';
import { inflate, type Unpacked } from './inflate';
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
  return isPredicted ? undefined : unpackedIfWhole(stream)?.data;
}

/** The same with what its checksum says, but a predictor is left as it is. */
export function unpackedIfWhole(stream: Dict): Unpacked | undefined {
  const filters = stream
    .list('Filter')
    .filter((filter): filter is string => !PICTURE_FILTERS.includes(filter));
  try {
    return stream.data && filters.reduce<Unpacked>(undo, { data: stream.data });
  } catch {
    return undefined;
  }
}

function undo({ data }: Unpacked, filter: string): Unpacked {
  if (filter === 'FlateDecode') return inflate(data);
  return { data: PdfStream.fromDict({ Filter: PdfName.of(filter) }, data).getDecodedData() as Bytes };
}
