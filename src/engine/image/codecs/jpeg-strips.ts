// A strip of a picture as a JPEG of its own, to be joined with the others. Each is put together on one canvas.
import { areaOf, type Size } from '../../../core/image/geometry';
import type { Bytes } from '../../io/bytes';
import { encodeCanvas, paint, withCanvas } from '../pixels/canvas';
import { PIXEL_BYTES, release } from '../pixels/pixels';
import { type Band, editBand } from './edit-band';
import type { OpenHeic, Tile } from './libheif';

/** The bands lie one under another, and are used up. */
export function jpegOfBands(bands: Band[], size: Size, quality: number): Promise<Bytes> {
  return withCanvas(size, async (context) => {
    let y = 0;
    for (const band of bands) {
      const pixels = await editBand(band);
      paint(context, pixels, { x: 0, y });
      y += pixels.height;
      release(pixels);
    }
    return encodeCanvas(context.canvas, 'image/jpeg', quality);
  });
}

/** The tiles lie side by side. */
export function jpegOfTiles(heic: OpenHeic, tiles: Tile[], size: Size, quality: number): Promise<Bytes> {
  const room = new Uint8Array(PIXEL_BYTES * Math.max(...tiles.map(({ place }) => areaOf(place))));
  return withCanvas(size, (context) => {
    for (const tile of tiles) paint(context, heic.tile(tile, room), { x: tile.place.x, y: 0 });
    return encodeCanvas(context.canvas, 'image/jpeg', quality);
  });
}
