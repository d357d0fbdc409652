import { areaOf } from '../../../core/image/geometry';
import { searchQuality, type SizeGoal } from '../../../core/image/size-search';
import type { Bytes } from '../../io/bytes';
import { pixelsIn } from '../pixels/canvas';
import { blankPixels, copyPixels, type Picture, type Pixels, release } from '../pixels/pixels';

/** One block in five each way is 4% of a picture. Blocks lie on the codecs' own grid, so they cost the same there. */
const SAMPLE = { block: 32, every: 5, fromPixels: 1_000_000 };

/** Lends a function that encodes the picture at any quality, and then frees the picture. */
type WithEncoder = (
  picture: Picture,
  use: (encode: (quality: number) => Promise<Bytes>) => Promise<Bytes>,
) => Promise<Bytes>;

/** At that quality, or the best that fits that goal. Trials on a sample spare most passes over the whole. */
export function encodeAt(
  goal: number | SizeGoal,
  picture: Picture,
  withEncoder: WithEncoder,
): Promise<Bytes> {
  if (typeof goal === 'number') return withEncoder(picture, (encode) => encode(goal));
  const search = (estimate?: (quality: number) => Promise<number>) =>
    withEncoder(picture, (encode) =>
      searchQuality(goal, { encode, estimate, bytesOf: ({ length }) => length }),
    );
  const sample = sampleOf(picture);
  if (!sample) return search();
  const scale = areaOf(picture) / areaOf(sample);
  return withEncoder(sample, (encode) => search(async (tried) => (await encode(tried)).length * scale));
}

function sampleOf(picture: Picture): Pixels | undefined {
  const { block, every } = SAMPLE;
  const [columns, rows] = [
    Math.floor(picture.width / block / every),
    Math.floor(picture.height / block / every),
  ];
  if (areaOf(picture) < SAMPLE.fromPixels || columns * rows === 0) return undefined;

  const sample = blankPixels({ width: columns * block, height: rows * block });
  const middleOf = (cell: number) => (cell * every + (every >> 1)) * block;
  for (let row = 0; row < rows; row += 1) {
    const strip = pixelsIn(picture, { x: 0, y: middleOf(row), width: picture.width, height: block });
    for (let column = 0; column < columns; column += 1)
      copyPixels(strip, { x: middleOf(column), y: 0, width: block, height: block }, sample, {
        x: column * block,
        y: row * block,
      });
    release(strip);
  }
  return sample;
}
