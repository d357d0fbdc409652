import { areaOf, type Size, tilesOf } from '../../../core/image/geometry';
import type { Task } from '../../domain';
import { type Bytes, joined } from '../../io/bytes';
import type { Encoding } from '../codecs/encode-file';
import { encodeAt } from '../codecs/size-goal';
import { itemData, openHeif } from '../containers/heif';
import { writeHeifGrid } from '../containers/heif-grid';
import { fileInMemory } from '../containers/picture-file';
import { finished } from '../draft';
import type { Metadata } from '../metadata/metadata';
import { pixelsIn } from '../pixels/canvas';
import { moved, padded, type Picture, release } from '../pixels/pixels';
import { overCores } from '../workers';
import type { Prepared } from './prepare';

/** Firefox shows no grids, so only a picture whose encoding would fill a phone's memory becomes one. */
const MOST_PIXELS_IN_ONE_PIECE = 4096 * 4096;
const TILE = { width: 768, height: 768 };

/** Colour is kept at half the size, and a grid of such tiles must have even sides. */
export const becomesGrid = (size: Size, isOpaque: boolean): boolean =>
  isOpaque && areaOf(size) > MOST_PIXELS_IN_ONE_PIECE && size.width % 2 === 0 && size.height % 2 === 0;

/** Its tiles are encoded over all cores. Uses the picture up. */
export async function encodeAvifGrid(
  prepared: Prepared,
  quality: Encoding['quality'],
  task: Task,
): Promise<Bytes> {
  const whole = await finished(prepared, task);
  return encodeAt(quality, whole, (picture, use) =>
    use((tried) => encodeTiles(picture, tried, picture === whole ? prepared.metadata : {}, task)).finally(
      () => release(picture),
    ),
  );
}

async function encodeTiles(
  picture: Picture,
  quality: number,
  metadata: Metadata,
  task: Task,
): Promise<Bytes> {
  const tiles = await overCores(task, tilesOf(picture, TILE), async (worker, rect) => {
    const pixels = padded(pixelsIn(picture, rect), TILE);
    const file = fileInMemory(
      await worker.encodeFile(moved(pixels), { target: 'avif', quality, isOpaque: true }),
    );
    const { primary } = await openHeif(file);
    return { ...primary, data: await itemData(file, primary) };
  });
  const [coding] = tiles;
  if (!coding) throw new Error('A grid needs a tile.');
  return joined(
    writeHeifGrid({ size: picture, tile: TILE, coding, tiles: tiles.map(({ data }) => data) }, metadata),
  );
}
