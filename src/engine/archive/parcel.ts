import { big, type Bytes, fromUtf8, joined, type Parts, toUtf8, viewOf } from '../io/bytes';

const LENGTH_BYTES = 4;

/**
 * Bytes with a label, as one buffer. A worker that 7-Zip blocks can be held back only through a sink, which takes
 * nothing but bytes.
 */
export function wrapParcel(label: unknown, data: Parts): Bytes {
  const text = toUtf8(JSON.stringify(label));
  return joined([big(LENGTH_BYTES, text.length), text, ...data]);
}

export function openParcel<Label>(parcel: Bytes): { label: Label; data: Bytes } {
  const end = LENGTH_BYTES + viewOf(parcel).getUint32(0);
  return {
    label: JSON.parse(fromUtf8(parcel.subarray(LENGTH_BYTES, end))) as Label,
    data: parcel.subarray(end),
  };
}
