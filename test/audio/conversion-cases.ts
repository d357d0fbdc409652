import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { parseFile } from 'music-metadata';
import { expect, test } from 'vitest';
import { audio } from '../../src/core/formats/audio';
import { decoded, plainFfmpeg } from './judges';
import { pcmInWav, pcmOf, seededNoise, wavOf } from './sounds';

const pcmAt = (path: string) => pcmInWav(readFileSync(path));
const formatOf = async (path: string) => (await parseFile(path, { duration: true })).format;
const peakOf = (samples: Float32Array) =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

export function conversionCases(engine) {
  const { convert, write } = engine;
  const fileAt = (uri: string) => ({ uri, name: basename(uri), size: statSync(uri).size });
  const inspect = (path: string) => engine.phone.engine.inspect(fileAt(path));

  async function cleanly(path: string, target: string, options = {}) {
    const { outputs, warnings, error } = await convert(path, target, options);
    expect({ warnings, error }).toEqual({ warnings: [], error: null });
    return outputs[0];
  }

  test('every probe passes', async () => {
    for (const [direction, formats] of [
      ['read', audio.inputs],
      ['write', audio.targets],
    ])
      await Promise.all(
        Object.keys(formats).map((format) =>
          expect(engine.phone.engine.probe({ domain: 'audio', direction, format })).resolves.toBeUndefined(),
        ),
      );
  });

  test.each([
    { bits: 16, channels: 2, rate: 44100 },
    { bits: 24, channels: 6, rate: 96000 },
  ])(
    '$bits-bit sound in $channels channels passes through every lossless format unchanged',
    async (setting) => {
      const pcm = pcmOf({ ...setting, seconds: 0.2003, signal: seededNoise() });
      let path = write('noise.wav', wavOf(setting, pcm));
      for (const target of ['flac', 'alac', 'aiff', 'wav']) path = await cleanly(path, target);
      expect(await formatOf(path)).toMatchObject({ sampleRate: setting.rate, bitsPerSample: setting.bits });
      expect(pcmAt(path).equals(pcm)).toBe(true);
    },
  );

  test.each(['wav', 'flac', 'alac'])(
    'a trim of %s keeps exactly the samples asked for, near or far',
    async (format) => {
      const setting = { rate: 8000, channels: 1 };
      const pcm = pcmOf({ ...setting, seconds: 30, signal: seededNoise() });
      const path = await cleanly(write('half-minute.wav', wavOf(setting, pcm)), format);
      for (const [trimStart, trimEnd] of [
        [0.125, 1.5],
        [25.375, 99],
      ]) {
        const kept = pcm.subarray(trimStart * 16000, trimEnd * 16000);
        expect(pcmAt(await cleanly(path, 'wav', { trimStart, trimEnd })).equals(kept)).toBe(true);
      }
    },
  );

  test('a trim that keeps nothing is refused', async () => {
    const path = write('second.wav', wavOf({}));
    expect((await convert(path, 'mp3', { trimStart: 5 })).error).toMatch(
      /starts after this file’s end, 0:01/,
    );
    expect((await convert(path, 'mp3', { trimStart: 0.5, trimEnd: 0.2 })).error).toMatch(/must end after/);
  });

  test.each([
    ['narrow', 8000],
    ['wide', 16000],
  ])('%s-band AMR keeps its pause, bare or in 3GP', async (band, rate) => {
    const bare = `test/fixtures/audio/pause-${band}.amr`;
    const boxed = write('memo.3gp', await plainFfmpeg('-i in -c copy -f 3gp', { in: readFileSync(bare) }));
    for (const path of [bare, boxed]) {
      expect(await inspect(path)).toMatchObject({ domain: 'audio', format: 'amr', durationSec: 3 });
      const samples = await decoded(readFileSync(await cleanly(path, 'wav')), 'wav');
      expect(samples.length).toBe(3 * rate);
      expect(peakOf(samples.subarray(rate, 2.4 * rate))).toBeLessThan(0.01);
      expect(peakOf(samples.subarray(2.6 * rate))).toBeGreaterThan(0.2);
    }
  });

  test('the bitrate and sample rate are as asked, or the nearest with a warning', async () => {
    const path = write('second.wav', wavOf({}));
    const asked = await cleanly(path, 'mp3', { bitrateKbps: 64, sampleRateHz: 22050 });
    expect(await formatOf(asked)).toMatchObject({ bitrate: 64000, sampleRate: 22050 });

    const { outputs, warnings } = await convert(path, 'mp3', { bitrateKbps: 500, sampleRateHz: 96000 });
    expect(await formatOf(outputs[0])).toMatchObject({ bitrate: 320000, sampleRate: 48000 });
    expect(warnings).toEqual([
      'MP3 cannot take this sound at 96 kHz, so 48 kHz was used.',
      'MP3 cannot take this sound at 500 kbps, so 320 kbps was used.',
    ]);
  });

  test('a lower sample rate filters out what it cannot hold', async () => {
    const whistle = wavOf({ signal: (at) => 0.5 * Math.sin((2 * Math.PI * 6000 * at) / 44100) });
    const path = await cleanly(write('whistle.wav', whistle), 'wav', { sampleRateHz: 8000 });
    const samples = await decoded(readFileSync(path), 'wav');
    expect(samples.length).toBe(8000);
    expect(peakOf(samples.subarray(100, -100))).toBeLessThan(0.001);
  });

  test('surround sound is mixed to stereo for MP3 without clipping', async () => {
    const loud = wavOf({ seconds: 0.3, channels: 6, signal: (at) => 0.9 * Math.sin(at / 20) });
    const float = await plainFfmpeg('-i in -c pcm_f32le -f wav', { in: loud });
    const { outputs, warnings } = await convert(write('surround.wav', float), 'mp3');
    expect(warnings).toEqual(['The 6 channels were mixed to stereo, the most that MP3 holds.']);
    expect(peakOf(await decoded(readFileSync(outputs[0]), 'mp3'))).toBeCloseTo(0.9, 1);
  });

  test('lossy sound that is already as asked is not encoded again', async () => {
    const mp3 = await plainFfmpeg('-i in -q:a 4 -f mp3', { in: wavOf({}) });
    const copy = readFileSync(await cleanly(write('song.mp3', mp3), 'mp3'));
    expect(await decoded(copy, 'mp3')).toEqual(await decoded(mp3, 'mp3'));
  });

  test('a file is known by its content, at its true length, and each of its tracks is converted', async () => {
    const quietThenLoud = wavOf({
      seconds: 4,
      signal: ((noise) => (at) => (at > 88200 ? noise() / 2 : 0))(seededNoise()),
    });
    const headerless = await plainFfmpeg('-i in -q:a 6 -write_xing 0 -id3v2_version 0 -f mp3', {
      in: quietThenLoud,
    });
    const found = await inspect(write('misnamed.wav', headerless));
    expect(found.format).toBe('mp3');
    expect(found.durationSec).toBeCloseTo(4.05, 1);

    const mka = await plainFfmpeg('-i in -map 0 -map 0 -c:0 flac -c:1 ac3 -f matroska', { in: wavOf({}) });
    const { outputs } = await convert(write('languages.mka', mka), 'wav');
    expect(outputs.map((path) => basename(path))).toEqual(['languages-1.wav', 'languages-2.wav']);
    expect(pcmAt(outputs[0]).equals(pcmOf({}))).toBe(true);
  });

  test('a long recording’s waveform, which several cores draw, has each click in its bar', async () => {
    const clicks = { 3: 0.25, 21: 0.5, 41: 0.75, 69: 0.125 };
    const signal = (at: number) => (at % 8000 === 0 && clicks[at / 8000]) || 0;
    const path = write('clicks.wav', wavOf({ rate: 8000, channels: 1, seconds: 70, signal }));
    const input = { file: fileAt(path), info: await inspect(path) };
    const { peaks } = await engine.phone.engine.preview(input, { kind: 'waveform', bars: 70 });
    expect(peaks).toEqual(Array.from({ length: 70 }, (_, second) => clicks[second] ?? 0));
  });

  test('the waveform and an excerpt show where the sound is', async () => {
    const path = 'test/fixtures/audio/pause-wide.amr';
    const input = { file: fileAt(path), info: await inspect(path) };
    const { peaks } = await engine.phone.engine.preview(input, { kind: 'waveform', bars: 4 });
    expect(peaks.map((peak) => peak > 0.1)).toEqual([true, false, false, true]);

    const { sound } = await engine.phone.engine.preview(input, { kind: 'sound', start: 2, end: 3 });
    const samples = await decoded(Buffer.from(sound.split(',')[1], 'base64'), 'mp3');
    expect([samples.subarray(0, 7000), samples.subarray(10000)].map((half) => peakOf(half) > 0.1)).toEqual([
      false,
      true,
    ]);
  });
}
