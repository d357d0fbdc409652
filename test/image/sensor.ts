import { tilesOf } from '../../src/core/image/geometry';
import {
  END_OF_IMAGE,
  MARKER,
  plainSegment,
  START_OF_IMAGE,
} from '../../src/engine/image/containers/jpeg-segments';
import { writeTiff } from '../../src/engine/image/containers/tiff-write';
import { Directory, TAG, TYPE } from '../../src/engine/image/metadata/directory';
import { big, joined } from '../../src/engine/io/bytes';

const SIGNED_RATIONAL = 10;
const XYZ_TO_SRGB = [32406, -15372, -4986, -9689, 18758, 415, 557, -2040, 10570];
const BORDER = 10;
const lightOf = (level: number) => (level < 0.081 ? level / 4.5 : ((level + 0.099) / 1.099) ** (1 / 0.45));
const LIGHT = Uint16Array.from({ length: 256 }, (_, level) => 0xffff * lightOf(level / 255));

/** A tile as phones and Adobe store it, by annex H of ITU-T T.81, with a code of five bits for every symbol. */
function losslessJpeg(values: Uint16Array, side: number, samples: number) {
  const coded = [];
  let [pending, count] = [0, 0];
  function write(bits: number, length: number) {
    pending = (pending << length) | (bits & ((1 << length) - 1));
    for (count += length; count >= 8;)
      if (coded[coded.push((pending >> (count -= 8)) & 0xff) - 1] === 0xff) coded.push(0);
  }
  const row = side * samples;
  values.forEach((value, i) => {
    const step = ((value - (values[i - (i % row < samples ? row : samples)] ?? 0x8000)) << 16) >> 16;
    const length = 32 - Math.clz32(Math.abs(step));
    write(length, 5);
    write(step < 0 ? step - 1 : step, length % 16);
  });
  write(0, 7);

  const each = (...fields: number[]) =>
    big(1, samples, ...[0, 1, 2].slice(0, samples).flatMap((id) => [id, ...fields]));
  return joined([
    START_OF_IMAGE,
    plainSegment(0xc3, big(1, 16), big(2, side, side), each(0x11, 0)),
    plainSegment(
      MARKER.huffmanTables,
      big(1, 0, 0, 0, 0, 0, 17),
      new Uint8Array(11),
      big(1, ...Array(17).keys()),
    ),
    plainSegment(MARKER.scan, each(0), big(1, 1, 0, 0)),
    Uint8Array.from(coded),
    END_OF_IMAGE,
  ]);
}

/** A DNG of RGB pixels, as a sensor with sRGB's primaries and a black border would have seen them. */
export function dngOf({ data, info }, { isMosaic, tileSide }: { isMosaic: boolean; tileSide?: number }) {
  const size = { width: info.width + BORDER, height: info.height + BORDER };
  const tile = tileSide ? { width: tileSide, height: tileSide } : size;
  const samples = isMosaic ? 1 : 3;
  const blocks = tilesOf(size, tile).map((place) => {
    const values = new Uint16Array(samples * tile.width * tile.height).map((_, i) => {
      const pixel = Math.floor(i / samples);
      const [x, y] = [
        place.x + (pixel % tile.width) - BORDER,
        place.y + Math.floor(pixel / tile.width) - BORDER,
      ];
      return LIGHT[data[3 * (y * info.width + x) + (isMosaic ? (x & 1) + (y & 1) : i % 3)]];
    });
    return tileSide ? losslessJpeg(values, tileSide, samples) : new Uint8Array(values.buffer);
  });

  const layout = new Directory(true)
    .set(TAG.width, TYPE.long, [size.width])
    .set(TAG.height, TYPE.long, [size.height])
    .set(TAG.compression, TYPE.short, [tileSide ? 7 : 1])
    .set(TAG.samplesPerPixel, TYPE.short, [samples])
    .set(TAG.bitsPerSample, TYPE.short, Array(samples).fill(16))
    .set(TAG.photometric, TYPE.short, [isMosaic ? 32803 : 34892])
    .set(TAG.dngVersion, TYPE.byte, [1, 4, 0, 0])
    .set(50708, 2, [...Buffer.from('Sample Sensor\0')])
    .set(
      50721,
      SIGNED_RATIONAL,
      XYZ_TO_SRGB.flatMap((value) => [value >>> 0, 10_000]),
    )
    .set(50728, TYPE.rational, [1, 1, 1, 1, 1, 1])
    .set(50829, TYPE.long, [BORDER, BORDER, size.height, size.width]);
  if (isMosaic) layout.set(33421, TYPE.short, [2, 2]).set(33422, TYPE.byte, [0, 1, 1, 2]);
  if (tileSide)
    layout
      .set(TAG.tileWidth, TYPE.long, [tileSide])
      .set(TAG.tileHeight, TYPE.long, [tileSide])
      .set(TAG.tileOffsets, TYPE.long, []);
  return Buffer.concat(writeTiff([{ layout, blocks, metadata: {} }]));
}
