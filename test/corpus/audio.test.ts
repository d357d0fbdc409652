import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { audioTargets } from '../../src/core/formats/audio';
import { expectAsGoodAsSerial } from '../audio/seams';
import { testPhone } from '../support/phone';
import { corpusFiles, judge } from './corpus';

const { convert, folder } = testPhone();

const LOSSLESS = /^(pcm_[su]|flac|alac)/;
const TAGS = ['title', 'artist', 'album', 'genre'];
/** FFmpeg's own AMR decoders drop frames, so the length is taken from the count of 20 ms packets. */
const AMR_PACKET_SEC = 0.02;

/** The only warnings that sound files may earn: each names something that the target cannot hold. */
const EXPECTED_WARNING = /kHz was used|mixed to stereo|rounded to 24 bits|could not be kept/;

async function factsOf(path: string) {
  const show = ['-count_packets', '-show_streams', '-show_format'];
  const { streams, format } = JSON.parse(await judge('ffprobe', '-v', 'error', '-of', 'json', ...show, path));
  const sound = streams.find(({ codec_type }) => codec_type === 'audio');
  const tags = Object.entries({ ...sound.tags, ...format.tags }).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  const { stdout, stderr } = await promisify(execFile)(
    'ffmpeg',
    ['-v', 'error', '-err_detect', 'crccheck', '-i', path, '-vn', '-f', 's32le', '-'],
    { encoding: 'buffer', maxBuffer: 1 << 30 },
  );
  const samples = new Int32Array(new Uint8Array(stdout).buffer);
  const rate = Number(sound.sample_rate);
  const isAmr = sound.codec_name.startsWith('amr');
  return {
    codec: sound.codec_name,
    channels: sound.channels,
    rate,
    seconds: isAmr ? sound.nb_read_packets * AMR_PACKET_SEC : samples.length / sound.channels / rate,
    level: 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / rate),
    decoded: stdout,
    complaints: String(stderr),
    covers: streams.filter(({ disposition }) => disposition.attached_pic).length,
    tags: Object.fromEntries(tags.filter(([name, value]) => TAGS.includes(name) && value)),
  };
}

describe.each(corpusFiles('audio'))('$name', ({ path }) => {
  let facts: ReturnType<typeof factsOf>;

  test.concurrent.each(Object.keys(audioTargets))('to %s', async (target) => {
    const { error, warnings, outputs } = await convert(path, target);
    expect(error).toBeNull();
    expect(warnings.filter((warning) => !EXPECTED_WARNING.test(warning))).toEqual([]);
    const warned = (pattern: RegExp) => warnings.some((warning) => pattern.test(warning));
    const [before, after] = await Promise.all([(facts ??= factsOf(path)), factsOf(outputs[0])]);

    expect(after.complaints).toBe('');
    expect(after.codec).toMatch({ wav: /^pcm_.*le$/, aiff: /^pcm_.*be$/ }[target] ?? target);
    expect(after.channels).toBe(warned(/mixed to stereo/) ? 2 : before.channels);
    if (target !== 'opus' && !warned(/kHz/)) expect(after.rate).toBe(before.rate);
    // FFmpeg 5 decodes the last frame of AAC and Vorbis whole, whatever length the file states.
    const padding = target === 'aac' || target === 'vorbis' ? 1024 : 2;
    expect(Math.abs(after.seconds - before.seconds) * after.rate).toBeLessThanOrEqual(padding);
    if (after.channels === before.channels) expect(Math.abs(after.level - before.level)).toBeLessThan(1.5);
    if (LOSSLESS.test(before.codec) && LOSSLESS.test(after.codec))
      expect(after.decoded.equals(before.decoded)).toBe(true);

    expect(after.tags).toEqual(before.tags);
    expect(after.covers).toBe(warned(/cover picture/) ? 1 : before.covers);
  });
});

test.runIf(corpusFiles('audio').length > 0).each([
  { target: 'mp3', bitrateKbps: 192 },
  { target: 'mp3', bitrateKbps: 96, sampleRateHz: 22050 },
  { target: 'mp3', bitrateKbps: 32, sampleRateHz: 8000, channels: 1 },
  { target: 'aac', bitrateKbps: 192 },
  { target: 'opus', bitrateKbps: 128 },
])(
  'all the recordings in a row become $target at $bitrateKbps kbps with each seam within 1 dB of one encoder',
  async (setting) => {
    const { target, bitrateKbps, sampleRateHz = 48000, channels = 2 } = setting;
    const inputs = corpusFiles('audio').flatMap(({ path }) => ['-i', path]);
    const graph = `concat=n=${inputs.length / 2}:v=0:a=1,aformat=r=${sampleRateHz}:cl=${channels}c`;
    const medley = join(folder, `medley-${target}-${bitrateKbps}.wav`);
    await judge('ffmpeg', ...inputs, '-filter_complex', graph, '-vn', '-map_metadata', '-1', medley);

    const { outputs } = await convert(medley, target, { bitrateKbps });
    await expectAsGoodAsSerial(readFileSync(outputs[0]), readFileSync(medley), {
      ...setting,
      sampleRateHz,
      channels,
    });
  },
);
