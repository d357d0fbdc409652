import startLibRaw, { type LibRaw, type Settings } from 'libraw-wasm/dist/libraw.js';
import wasm from 'libraw-wasm/dist/libraw.wasm?file';
import type { Rect } from '../../core/image/geometry';
import { Failure } from '../../core/problems';
import type { Bytes } from '../io/bytes';
import { settingFor } from '../io/emscripten';
import { serveWorker } from '../workers/serve';
import { histogramsOf, unexposed } from './pixels/exposure';
import { free, moving } from './pixels/pixels';

type Margins = [above: number, below: number];

const WIDEST_SENSOR = 0xffff;
const LINEAR: Settings = {
  useCameraWb: true,
  noAutoBright: true,
  outputBps: 16,
  userFlip: 0,
  gamm: [1, 1, 0, 0, 0, 0],
};

let starting: ReturnType<typeof startLibRaw> | undefined;

async function withRaw<T>(bytes: Bytes, settings: Settings, use: (raw: LibRaw) => T): Promise<T> {
  starting ??= settingFor(wasm).then(startLibRaw);
  const raw = new (await starting).LibRaw();
  try {
    raw.open(bytes, settings);
    free(bytes.buffer);
    return use(raw);
  } catch {
    // Its exceptions reach JavaScript without their messages.
    throw new Failure('raw-unsupported');
  } finally {
    raw.delete();
  }
}

/** The rows that LibRaw develops, less those at the top and bottom that were only there to be looked at. */
function develop(raw: LibRaw, [above, below]: Margins = [0, 0]) {
  const image = raw.imageData();
  if (!(image?.data instanceof Uint16Array)) throw new Error('LibRaw gave no picture.');
  const { width, height, colors: channels } = image;
  const values = image.data.subarray(above * width * channels, (height - below) * width * channels);
  const pixels = unexposed(values, { width, height: height - above - below });
  const metering = {
    fullScale: raw.metadata(true).color_data?.maximum ?? 1,
    histograms: histogramsOf(values, channels),
  };
  free(values.buffer as ArrayBuffer);
  return moving({ pixels, metering }, pixels);
}

const api = {
  describe: (bytes: Bytes) =>
    withRaw(bytes, {}, (raw) => {
      const { width, height, flip } = raw.metadata(false);
      // The binding swaps the sides of a picture that lies on its side.
      return flip > 4 ? { width: height, height: width, flip } : { width, height, flip };
    }),

  /** The camera's own JPEG, if there is one. */
  embeddedJpeg: (bytes: Bytes) =>
    withRaw(bytes, {}, (raw) => raw.thumbnailData()).then(
      (found) => (found?.format === 'jpeg' ? found.data.slice() : undefined),
      () => undefined,
    ),

  developWhole: (bytes: Bytes, halfSize: boolean) => withRaw(bytes, { ...LINEAR, halfSize }, develop),

  /** LibRaw takes a band's brightest value for the level at which the sensor saturates, unless told to keep the stated one. */
  developBand(bytes: Bytes, { y, height }: Rect, margins: Margins, keepsStatedScale: boolean) {
    const cropbox: Settings['cropbox'] = [0, y, WIDEST_SENSOR, height];
    return withRaw(bytes, { ...LINEAR, cropbox, ...(keepsStatedScale && { adjustMaximumThr: 0 }) }, (raw) =>
      develop(raw, margins),
    );
  },
};

export type RawApi = typeof api;
serveWorker(api);
