import { transfer } from 'comlink';
import startLibRaw, { type LibRaw, type Settings } from 'libraw-wasm/dist/libraw.js';
import wasm from 'libraw-wasm/dist/libraw.wasm?file';
import type { Rect } from '../../core/image/geometry';
import { Failure } from '../../core/problems';
import type { Bytes } from '../io/bytes';
import { settingFor } from '../io/emscripten';
import { serveWorker } from '../workers/serve';
import { histogramsOf, type LinearBand } from './pixels/exposure';

/** Interpolation looks at neighbouring rows. A band starts on a multiple of this, which every colour filter repeats in. */
const MARGIN_ROWS = 24;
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
    return use(raw);
  } catch {
    // Its exceptions reach JavaScript without their messages.
    throw new Failure('raw-unsupported');
  } finally {
    raw.delete();
  }
}

function develop(raw: LibRaw, skippedRows: number, rows: number): LinearBand {
  const image = raw.imageData();
  if (!(image?.data instanceof Uint16Array)) throw new Error('LibRaw gave no picture.');
  const { width, colors: channels } = image;
  const wasStretched = image.height > skippedRows + rows + MARGIN_ROWS;
  const height = Math.min(wasStretched ? Infinity : rows, image.height - skippedRows);
  const values = new Uint16Array(
    image.data.buffer as ArrayBuffer,
    2 * skippedRows * width * channels,
    width * height * channels,
  );
  const fullScale = raw.metadata(true).color_data?.maximum ?? 1;
  return transfer(
    { width, height, values, channels, fullScale, histograms: histogramsOf(values, channels) },
    [values.buffer],
  );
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

  developWhole: (bytes: Bytes, halfSize: boolean) =>
    withRaw(bytes, { ...LINEAR, halfSize }, (raw) => develop(raw, 0, Infinity)),

  /** LibRaw takes a band's brightest value for the level at which the sensor saturates, unless told to keep the stated one. */
  developBand(bytes: Bytes, { y, height }: Rect, keepsStatedScale: boolean) {
    const top = Math.max(0, (Math.floor(y / MARGIN_ROWS) - 1) * MARGIN_ROWS);
    const cropbox: Settings['cropbox'] = [0, top, WIDEST_SENSOR, y - top + height + MARGIN_ROWS];
    return withRaw(bytes, { ...LINEAR, cropbox, ...(keepsStatedScale && { adjustMaximumThr: 0 }) }, (raw) =>
      develop(raw, y - top, height),
    );
  },
};

export type RawApi = typeof api;
serveWorker(api);
