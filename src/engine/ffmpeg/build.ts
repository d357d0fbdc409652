// The one file that knows which build of FFmpeg ships: @ffmpeg/core 0.12.10, which is FFmpeg 5.1.4.
//
// That build is under the GPL because it also contains x264 and x265. The app uses only the LGPL components listed
// here, and ships the core as two separate, unmodified files. A closed-source release must first swap in a core
// that was configured without `--enable-gpl`.
import glue from '@ffmpeg/core/dist/umd/ffmpeg-core.js?file';
import wasm from '@ffmpeg/core/dist/umd/ffmpeg-core.wasm?file';
import { MiB } from '../../core/limits';
import type { Program } from '../io/mounts';
import { instantiating, loadScript, loadWasm } from '../io/shipped';

/** What a replacement core must have, by the names that FFmpeg's `configure` takes. */
// prettier-ignore
export const COMPONENTS = {
  protocol: ['file'],
  demuxer: [
    'aac', 'aiff', 'amr', 'avi', 'ffmetadata', 'flac', 'flv', 'image_jpeg_pipe', 'image_png_pipe',
    'matroska', 'mov', 'mp3', 'ogg', 'pcm_*', 'rawvideo', 'wav',
  ],
  muxer: [
    'adts', 'aiff', 'data', 'flac', 'gif', 'ipod', 'mov', 'mp3', 'null', 'ogg', 'opus', 'pcm_*', 'wav',
  ],
  decoder: [
    'aac', 'ac3', 'adpcm_*', 'alac', 'amrnb', 'amrwb', 'dca', 'dvvideo', 'eac3', 'flac', 'flv', 'gsm_ms',
    'h263', 'h264', 'hevc', 'mjpeg', 'mp2', 'mp3float', 'mpeg1video', 'mpeg2video', 'mpeg4', 'msmpeg4v3',
    'nellymoser', 'opus', 'pcm_*', 'png', 'prores', 'rawvideo', 'speex', 'theora', 'vorbis', 'vp6f', 'vp8',
    'vp9',
  ],
  encoder: ['aac', 'alac', 'flac', 'gif', 'libmp3lame', 'libopus', 'libvorbis', 'pcm_*', 'rawvideo'],
  parser: [
    'aac', 'ac3', 'flac', 'h263', 'h264', 'hevc', 'mjpeg', 'mpeg4video', 'mpegaudio', 'mpegvideo', 'opus',
    'vorbis', 'vp8', 'vp9',
  ],
  bsf: ['aac_adtstoasc', 'setts'],
  filter: [
    'aformat', 'apad', 'aresample', 'asetpts', 'atrim', 'channelmap', 'format', 'palettegen', 'paletteuse',
    'scale', 'split', 'trim', 'yadif',
  ],
} as const;

export interface Core extends Program {
  /** Returns the exit status. */
  exec(...args: string[]): number;
  /** Has no exit status. */
  ffprobe(...args: string[]): unknown;
  setLogger(logger: (line: { type: 'stdout' | 'stderr'; message: string }) => void): void;
  /** `time` is how much has been written, in microseconds. */
  setProgress(handler: (progress: { time: number | bigint }) => void): void;
  FS: Program['FS'] & { stat(path: string): { size: number }; unlink(path: string): void };
}

interface Internals {
  _malloc(bytes: number): number;
  /** `Ea` is this version's minified name for Emscripten's `stackRestore`. */
  asm: { Ea(stackPointer: number): void };
}

declare const createFFmpegCore: (setting: object) => Promise<Core & Internals>;

/** The Opus and Vorbis encoders overflow the build's own stack of 64 KiB. */
const STACK_BYTES = 4 * MiB;
const STACK_ALIGNMENT = 16;

let loaded: Promise<[WebAssembly.Module, unknown]> | undefined;

/** FFmpeg's globals carry a run's options, and its failure, into the next. So an instance serves one command. */
export async function createCore(): Promise<Core> {
  const [module] = await (loaded ??= Promise.all([loadWasm(wasm), loadScript(glue)]));
  const core = await createFFmpegCore({ instantiateWasm: instantiating(module) });
  const top = core._malloc(STACK_BYTES) + STACK_BYTES;
  // A run ends by aborting, which does not unwind the stack. Off its alignment, numbers are printed wrong.
  const onLargeStack =
    <T>(main: (...args: string[]) => T) =>
    (...args: string[]) => {
      core.asm.Ea(top - (top % STACK_ALIGNMENT));
      return main(...args);
    };
  return Object.assign(core, { exec: onLargeStack(core.exec), ffprobe: onLargeStack(core.ffprobe) });
}
