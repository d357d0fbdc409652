import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { plainFfmpeg } from './judges';
import { seededNoise, wavOf } from './sounds';

const WRITERS = {
  'a.wav': '-f wav',
  'a.aiff': '-f aiff',
  'a.flac': '-f flac',
  'a.mp3': '-f mp3',
  'headerless.mp3': '-write_xing 0 -f mp3',
  'a.aac': '-aac_coder fast -f adts',
  'index-first.m4a': '-aac_coder fast -movflags +faststart -f ipod',
  'index-last.m4a': '-c alac -f ipod',
  'a.opus': '-page_duration 200000 -f opus',
  'a.ogg': '-page_duration 200000 -f ogg',
  'a.amr': undefined,
};

export function damageCases({ convert, write }) {
  const wav = wavOf({ seconds: 2, channels: 1 });
  const made = (name: string) =>
    WRITERS[name]
      ? plainFfmpeg(`-i in ${WRITERS[name]}`, { in: wav })
      : readFileSync('test/fixtures/audio/pause-narrow.amr');

  async function verdictOn(name: string, bytes: Uint8Array) {
    const { error, warnings } = await convert(write(name, bytes), 'mp3');
    return error ?? warnings.join();
  }

  test.concurrent.each(Object.keys(WRITERS))('%s, cut short, is no clean success', async (name) => {
    const whole = await made(name);
    expect(await verdictOn(`cut-${name}`, whole.subarray(0, whole.length * 0.77))).toMatch(
      /cut short|damaged/,
    );
  });

  test.concurrent.each(['a.flac', 'a.mp3', 'index-first.m4a', 'a.opus', 'a.amr'])(
    '%s, partly overwritten, is no clean success',
    async (name) => {
      const bytes = await made(name);
      const noise = seededNoise();
      bytes.set(
        Array.from({ length: 600 }, () => noise() * 128),
        bytes.length >> 1,
      );
      expect(await verdictOn(`spoiled-${name}`, bytes)).toMatch(/damaged/);
    },
  );

  test('damage is found in sound that would be copied as it is', async () => {
    const spoiled = (await made('index-first.m4a')).fill(0x55, 8000, 9000);
    expect((await convert(write('spoiled.m4a', spoiled), 'aac')).warnings.join()).toMatch(/damaged/);
  });

  test('a trim that ends before the cut is clean', async () => {
    const path = write('cut.wav', wav.subarray(0, wav.length * 0.77));
    expect(await convert(path, 'flac', { trimEnd: 1 })).toMatchObject({ state: 'done', warnings: [] });
  });

  test('what recorders and taggers leave in a sound file is not taken for damage', async () => {
    const mp3 = await plainFfmpeg('-i in -id3v2_version 0 -f mp3', { in: wav });
    const id3v1 = Buffer.concat([Buffer.from('TAGTitle'), Buffer.alloc(120)]);
    const piped = Buffer.from(wav).fill(0xff, 4, 8).fill(0xff, 40, 44);
    expect(await verdictOn('padded.mp3', Buffer.concat([Buffer.alloc(700), mp3, id3v1]))).toBe('');
    expect(await verdictOn('piped.wav', piped)).toBe('');
  });

  test('a header without sound fails with the cause', async () => {
    expect(await verdictOn('none.wav', wavOf({ seconds: 0 }))).toBe('This file has no sound to convert.');
    expect(await verdictOn('none.flac', Buffer.from('fLaC'.padEnd(200, '\0')))).toMatch(
      /FLAC file is (damaged|cut short)/,
    );
  });
}
