import { totalBytes } from '../arithmetic';
import type { Compressor, CompressRequest } from '../device/compressor';
import type { Files } from '../device/files';
import type { ConvertControl, Converted, Engine, Inspection } from '../engine/contract';
import { compresses } from '../formats/options';
import { isIso } from '../formats/video';
import type { Input } from '../formats/types';
import { sizeOf } from '../image/framing';
import { longSideOf } from '../image/geometry';
import { Failure } from '../problems';
import { byteLimitOf, footageOf, isSmallEnough, planEncoding } from '../video/encoding';
import { flawOf } from './check-output';
import type { Job, JobItem } from './job';

type Convert = (job: Job, item: JobItem, control: ConvertControl) => Promise<Converted>;

interface Dependencies {
  engine: Pick<Engine, 'inspect'>;
  files: Files;
  compressor: Compressor;
}

/** On iOS it encodes all sound at this rate. On Android it copies the sound. */
const IOS_SOUND_KBPS = 128;
const MOST_CHANNELS = 2;
/** It rounds each side to an even number of pixels in its own way. */
const SIDE_TOLERANCE = 2;
const SHARE_OF_PROGRESS = 0.9;
const PROBE_KBPS = 200;

const soundsOf = ({ tracks = [] }: Inspection) => tracks.filter(({ kind }) => kind === 'audio');

/** What to ask the compressor for, if it can do the job. It cannot trim, map HDR, or keep more than stereo sound. */
function requestFor({ domain, options }: Job, input: Input): CompressRequest | undefined {
  const { format, durationSec = 0, tracks = [] } = input.info;
  const { trimStart = 0, trimEnd = Infinity, mute = false } = options;
  const [sound, ...further] = mute ? [] : soundsOf(input.info);
  if (
    domain !== 'video' ||
    !isIso(format) ||
    !compresses(options) ||
    isSmallEnough(footageOf(input), options)
  )
    return undefined;
  if (trimStart > 0 || trimEnd < durationSec || tracks.some(({ hdr }) => hdr)) return undefined;
  if (further.length > 0 || (sound?.channels ?? 0) > MOST_CHANNELS) return undefined;

  const { picture, sounds } = planEncoding(footageOf(input), options);
  const soundKbps = sound ? Math.max(IOS_SOUND_KBPS, sound.bitrateKbps ?? 0) : 0;
  const kbps = picture.kbps + (sounds[0]?.kbps ?? 0) - soundKbps;
  // Its sound would starve the picture, where the engine would shrink the sound too.
  return kbps > picture.kbps / 2 ? { longSide: longSideOf(picture), kbps, mute } : undefined;
}

function flawIn(
  found: Inspection,
  source: Inspection,
  { longSide, mute }: CompressRequest,
): string | undefined {
  const scale = longSide / longSideOf(sizeOf(source));
  const expected = {
    durationSec: source.durationSec,
    videoTracks: 1,
    audioTracks: mute ? 0 : soundsOf(source).length,
  };
  return (
    flawOf(found, expected, { stripLocation: false }) ??
    (['width', 'height'] as const).find(
      (side) => Math.abs((found[side] ?? 0) - (source[side] ?? 0) * scale) > SIDE_TOLERANCE,
    )
  );
}

/** Gives whole-file compression to the phone's compressor, and to `convert` all else and all that goes wrong. */
export function withNativeCompression(
  convert: Convert,
  { engine, files, compressor }: Dependencies,
): Convert {
  let probed: Promise<boolean> | undefined;

  async function compressed<T>(
    input: Input,
    request: CompressRequest,
    control: ConvertControl,
    finish: (result: Input) => Promise<T>,
  ) {
    const uri = await compressor.compress(input.file, request, control);
    // On iOS it hands back the original when it cannot tell the file's size.
    if (uri === input.file.uri) throw new Failure('bad-output', { flaw: 'size' });
    try {
      const file = { uri, name: input.file.name, size: (await files.size(uri)) ?? 0 };
      const info = await engine.inspect(file, control.signal);
      const flaw = flawIn(info, input.info, request);
      if (flaw) throw new Failure('bad-output', { flaw });
      return await finish({ file, info });
    } finally {
      await files.remove(uri);
    }
  }

  async function probe() {
    const file = await compressor.sample();
    const info = await engine.inspect(file);
    const request = { longSide: longSideOf(sizeOf(info)), kbps: PROBE_KBPS, mute: false };
    return compressed({ file, info }, request, { signal: new AbortController().signal }, () =>
      Promise.resolve(true),
    );
  }

  /** The engine copies the result into the target, which removes the location and restores the capture date. */
  async function repackage(job: Job, item: JobItem, [original, result]: [Input, Input], signal: AbortSignal) {
    const options = { stripLocation: job.options.stripLocation };
    const converted = await convert({ ...job, options }, { ...item, inputs: [original, result] }, { signal });
    if (totalBytes(converted.outputs) <= byteLimitOf(footageOf(original), job.options)) return converted;
    await Promise.all(converted.outputs.map(({ uri }) => files.remove(uri)));
    throw new Failure('bad-output', { flaw: 'size' });
  }

  return async (job, item, control) => {
    const [input] = item.inputs;
    const request = input && requestFor(job, input);
    if (!request || !(await (probed ??= probe().catch(() => false)))) return convert(job, item, control);

    const { signal } = control;
    const onProgress = (fraction: number) => control.onProgress?.(fraction * SHARE_OF_PROGRESS);
    try {
      return await compressed(input, request, { signal, onProgress }, (result) =>
        repackage(job, item, [input, result], signal),
      );
    } catch (error) {
      if (signal.aborted) throw error;
      return convert(job, item, control);
    }
  };
}
