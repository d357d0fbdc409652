import { big, type Bytes, fromUtf8, joined, toUtf8, viewOf } from '../io/bytes';
import type { Match } from '../io/echoes';

const LENGTH_BYTES = 4;

export interface Parcel<Label> {
  label: Label;
  data: Bytes;
  /** Where the archive holds stretches of the data as they are. */
  origins: Match[];
}

/** A worker that 7-Zip blocks can be held back only through a sink, which takes nothing but bytes. */
export function wrapParcel(label: unknown, data: Bytes, origins: Match[]): Bytes {
  const text = toUtf8(JSON.stringify({ label, origins }));
  return joined([big(LENGTH_BYTES, text.length), text, data]);
}

export function openParcel<Label>(bytes: Bytes): Parcel<Label> {
  const end = LENGTH_BYTES + viewOf(bytes).getUint32(0);
  const wrapping = JSON.parse(fromUtf8(bytes.subarray(LENGTH_BYTES, end))) as Omit<Parcel<Label>, 'data'>;
  return { ...wrapping, data: bytes.subarray(end) };
}
