import { ascii, big, type Bytes, joined, textAt, viewOf } from '../../io/bytes';
import { statesPosition } from '../../io/position';

const DATASET_MARK = 0x1c;
const DATASET_LENGTH_AT = 3;
const DATASET_HEADER_BYTES = 5;
const APPLICATION_RECORD = 2;
/** Location code and name, city, sublocation, state, and country code and name. */
const PLACE_DATASETS = [26, 27, 90, 92, 95, 100, 101];

/** The ids of Photoshop's image resources, in which PSD holds all its metadata and JPEG its IPTC. */
export const RESOURCE = { iptc: 0x0404, icc: 0x040f, exif: 0x0422, xmp: 0x0424 } as const;

/** The name comes after its length, and the two are padded to an even size. */
const RESOURCE_AT = { id: 4, name: 6 };

export function readResources(block: Bytes): Map<number, Bytes> {
  const view = viewOf(block);
  const resources = new Map<number, Bytes>();
  for (let at = 0; textAt(block, at, 4) === '8BIM';) {
    const nameAt = at + RESOURCE_AT.name;
    const lengthAt = nameAt + (((block[nameAt] ?? 0) + 2) & ~1);
    if (lengthAt + 4 > block.length) break;
    const length = view.getUint32(lengthAt);
    resources.set(view.getUint16(at + RESOURCE_AT.id), block.subarray(lengthAt + 4, lengthAt + 4 + length));
    at = lengthAt + 4 + length + (length % 2);
  }
  return resources;
}

export function iptcResource(iptc: Bytes): Bytes {
  return joined([
    ascii('8BIM'),
    big(2, RESOURCE.iptc, 0),
    big(4, iptc.length),
    iptc,
    new Uint8Array(iptc.length % 2),
  ]);
}

function datasetsOf(iptc: Bytes): Bytes[] {
  const datasets = [];
  for (let at = 0; iptc[at] === DATASET_MARK && at + DATASET_HEADER_BYTES <= iptc.length;) {
    const end = at + DATASET_HEADER_BYTES + viewOf(iptc).getUint16(at + DATASET_LENGTH_AT);
    datasets.push(iptc.subarray(at, end));
    at = end;
  }
  return datasets;
}

function namesPlace(dataset: Bytes): boolean {
  const [, record, number = 0] = dataset;
  if (record !== APPLICATION_RECORD) return false;
  return PLACE_DATASETS.includes(number) || statesPosition(textAt(dataset, DATASET_HEADER_BYTES));
}

export const iptcHasLocation = (iptc: Bytes): boolean => datasetsOf(iptc).some(namesPlace);

export function iptcWithoutLocation(iptc: Bytes): Bytes | undefined {
  const kept = datasetsOf(iptc).filter((dataset) => !namesPlace(dataset));
  return kept.length > 0 ? joined(kept) : undefined;
}
