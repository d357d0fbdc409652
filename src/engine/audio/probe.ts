import { encodingFor } from '../../core/audio/encoding';
import type { AudioFormat, AudioTarget } from '../../core/formats/audio';
import type { Task } from '../domain';
import { ffmpegBytes } from '../ffmpeg';
import { blobSource } from '../io/reader';
import { loadFile } from '../io/shipped';
import { CODECS, rawArgs } from './codecs';
import { decodedBytes } from './decode';
import aiff from './samples/tone.aiff?file';
import amr from './samples/tone.amr?file';
import flac from './samples/tone.flac?file';
import aac from './samples/tone.m4a?file';
import mp3 from './samples/tone.mp3?file';
import vorbis from './samples/tone.ogg?file';
import opus from './samples/tone.opus?file';
import wav from './samples/tone.wav?file';
import alac from './samples/tone-lossless.m4a?file';
import { openRecording } from './sound';

/** Each is the same tone. */
const SAMPLES: Partial<Record<string, string>> = {
  mp3,
  aac,
  wav,
  aiff,
  flac,
  opus,
  vorbis,
  alac,
  amr,
} satisfies Record<AudioFormat, string>;
const TONE = { hz: 440, sampleRateHz: 8000, channels: 1 };
/** A tenth of a second, after every codec has settled. */
const HEARD = { from: 800, samples: 800 };

/** Decodes a file, and throws unless it sounds the tone. */
async function assertTone(file: Blob, task: Task): Promise<void> {
  const [sound] = (await openRecording(blobSource(file), task)).sounds;
  const { buffer } = await decodedBytes(
    task,
    { passage: { sound, start: 0 }, filters: [] },
    rawArgs('s16', TONE),
  );
  const samples = new Int16Array(buffer).subarray(HEARD.from, HEARD.from + HEARD.samples);
  const cycles = samples.filter((sample, at) => sample >= 0 && (samples[at - 1] ?? 0) < 0).length;
  const expected = (TONE.hz * HEARD.samples) / TONE.sampleRateHz;
  if (Math.abs(cycles - expected) > 1) throw new Error(`The tone had ${cycles} cycles, not ${expected}.`);
}

/** A codec outside the catalogue has no sample, but `inspect` has already found its decoder. */
export async function probeRead(format: string, task: Task): Promise<void> {
  await assertTone(await loadFile(SAMPLES[format] ?? wav), task);
}

export async function probeWrite(target: AudioTarget, task: Task): Promise<void> {
  const { encoder, muxer } = CODECS[target];
  const encoding = encodingFor(target, TONE, {});
  const written = await ffmpegBytes(task, {
    args: ['-i', 'input', ...encoder({ ...encoding, depth: 's16' }), ...muxer(encoding), 'output'],
    inputs: { input: blobSource(await loadFile(wav)) },
  });
  await assertTone(new Blob([written]), task);
}
