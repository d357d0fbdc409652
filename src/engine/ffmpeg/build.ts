// The one file that knows which build of FFmpeg ships: @ffmpeg/core 0.12.10, which is FFmpeg 5.1.4.
//
// That build is under the GPL because it also contains x264 and x265. The app uses only the LGPL components listed
// in components.ts, and ships the core as two separate, unmodified files. A closed-source release must first swap
// in a core that was configured without `--enable-gpl`.
import glue from '@ffmpeg/core/dist/umd/ffmpeg-core.js?file';
import wasm from '@ffmpeg/core/dist/umd/ffmpeg-core.wasm?file';
import { settingFor } from '../io/emscripten';
import type { Program } from '../io/mounts';
import { type Internals, largeStackFor } from './stack';

export interface Core extends Program {
  /** Returns the exit status. */
  exec(...args: string[]): number;
  /** Has no exit status. */
  ffprobe(...args: string[]): unknown;
  setLogger(logger: (line: { type: 'stdout' | 'stderr'; message: string }) => void): void;
  /** `time` is how much has been written, in microseconds. */
  setProgress(handler: (progress: { time: number | bigint }) => void): void;
  HEAP8: Int8Array;
  FS: Program['FS'] & { stat(path: string): { size: number }; unlink(path: string): void };
}

declare const createFFmpegCore: (setting: object) => Promise<Core & Internals>;

export async function createCore(): Promise<Core> {
  const setting = await settingFor(wasm, glue);
  const core = await createFFmpegCore(setting);
  const restartStack = largeStackFor(core);
  const onLargeStack =
    <T>(main: (...args: string[]) => T) =>
    (...args: string[]) => {
      restartStack();
      return main(...args);
    };
  return Object.assign(core, { exec: onLargeStack(core.exec), ffprobe: onLargeStack(core.ffprobe) });
}
