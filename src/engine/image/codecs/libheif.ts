import type { MainModule } from 'libheif-js/libheif-wasm/libheif';
import script from 'libheif-js/libheif-wasm/libheif.js?file';
import wasm from 'libheif-js/libheif-wasm/libheif.wasm?file';
import { type Orientation, orientedSize, type Rect, type Size, wholeOf } from '../../../core/image/geometry';
import { Failure } from '../../../core/problems';
import type { Bytes } from '../../io/bytes';
import { loadScript, loadWasm } from '../../io/shipped';
import { copyOriented } from '../pixels/orient';
import { cropped, PIXEL_BYTES, type Pixels } from '../pixels/pixels';

// From libheif's heif_image.h and heif_decoding.h.
const COLOURSPACE_RGB = 1;
const CHROMA_RGBA = 11;
const CHANNEL_INTERLEAVED = 10;
const OPTION = { ignoreTransformationsAt: 1, convertHdrTo8BitAt: 20 };
/** Room for a `heif_error`, then for one value that a call gives back. */
const SCRATCH = { bytes: 16, valueAt: 12 };

/** The script declares it. */
declare const libheif: (setting: object) => MainModule;

async function start(): Promise<MainModule> {
  const [module] = await Promise.all([loadWasm(wasm), loadScript(script)]);
  // This build takes its exports at once, so it cannot wait for `WebAssembly.instantiate`.
  return libheif({
    instantiateWasm: (imports: WebAssembly.Imports, done: (instance: WebAssembly.Instance) => unknown) =>
      done(new WebAssembly.Instance(module, imports)),
  });
}

let starting: Promise<MainModule> | undefined;

export interface Tile {
  column: number;
  row: number;
  orientation: Orientation;
  /** In the upright picture, and so without the padding of a tile at its edge. */
  place: Rect;
}

export type OpenHeic = Awaited<ReturnType<typeof openHeic>>;

/** The main picture, or the item with that id. Tiles are only in libheif's C interface, so all of this uses it. */
export async function openHeic(bytes: Bytes, itemId?: number) {
  const heif = await (starting ??= start());
  // The heap's views are replaced whenever it grows.
  const heap = () => heif.HEAPU8 as Bytes;
  const numberAt = (pointer: number) => new DataView(heap().buffer).getUint32(pointer, true);
  const scratch = heif._malloc(SCRATCH.bytes + bytes.length);
  const [file, value] = [scratch + SCRATCH.bytes, scratch + SCRATCH.valueAt];
  function checked(call: (error: number) => void): number {
    call(scratch);
    if (numberAt(scratch) !== 0) throw new Failure('damaged');
    return numberAt(value);
  }

  const context = heif._heif_context_alloc();
  const options = heif._heif_decoding_options_alloc();
  heap()[options + OPTION.convertHdrTo8BitAt] = 1;
  heap().set(bytes, file);
  checked((error) => heif._heif_context_read_from_memory_without_copy(error, context, file, bytes.length, 0));
  const handle = checked((error) =>
    itemId === undefined
      ? heif._heif_context_get_primary_image_handle(error, context, value)
      : heif._heif_context_get_image_handle(error, context, itemId, value),
  );

  /** Lends a decoded image where it lies. Each of its rows runs on past the picture's width. */
  function using(image: number, use: (rows: Pixels, size: Size) => Pixels): Pixels {
    const start = heif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, value);
    const width = heif._heif_image_get_width(image, CHANNEL_INTERLEAVED);
    const height = heif._heif_image_get_height(image, CHANNEL_INTERLEAVED);
    const stride = numberAt(value);
    const data = heap().subarray(start, start + stride * height);
    const result = use({ width: stride / PIXEL_BYTES, height, data }, { width, height });
    heif._heif_image_release(image);
    return result;
  }

  return {
    upright(): Pixels {
      const decode = (error: number) =>
        heif._heif_decode_image(error, handle, value, COLOURSPACE_RGB, CHROMA_RGBA, options);
      return using(checked(decode), (rows, size) => cropped(rows, wholeOf(size)));
    },

    /** Upright, in memory that the caller lends. */
    tile({ column, row, orientation, place }: Tile, room: Bytes): Pixels {
      const target = { width: place.width, height: place.height, data: room };
      heap()[options + OPTION.ignoreTransformationsAt] = 1;
      const decode = (error: number) =>
        heif._heif_image_handle_decode_image_tile(
          error,
          handle,
          value,
          COLOURSPACE_RGB,
          CHROMA_RGBA,
          options,
          column,
          row,
        );
      return using(checked(decode), (rows, size) => {
        const { width, height } = orientedSize(size, orientation);
        if (width < target.width || height < target.height) throw new Failure('damaged');
        copyOriented(rows, orientation, target);
        return target;
      });
    },

    close(): void {
      heif._heif_image_handle_release(handle);
      heif._heif_decoding_options_free(options);
      heif._heif_context_free(context);
      heif._free(scratch);
    },
  };
}
