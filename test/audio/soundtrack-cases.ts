import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { soundOnly } from '../../src/engine/audio/sound-only';
import { readAll } from '../../src/engine/io/reader';
import { plainFfmpeg } from './judges';
import { pcmInWav, pcmOf, seededNoise, wavOf } from './sounds';

const SETTING = { rate: 8000, channels: 1 };
const BYTES_A_SECOND = 16000;
const PICTURE = '-f lavfi -i testsrc=128x128:r=4:d=26';

export function soundtrackCases({ convert, write }) {
  const pcm = pcmOf({ ...SETTING, seconds: 25, signal: seededNoise() });
  const film = (inputs: string, flags = '-f mov') =>
    plainFfmpeg(`${inputs} -c:v rawvideo -c:a pcm_s16le ${flags}`, { in: wavOf(SETTING, pcm) });
  const spliced = (bytes: Uint8Array) =>
    soundOnly({
      source: { name: '', size: bytes.length, from: bytes },
      format: 'mov',
      head: new Uint8Array(),
    });

  async function soundOf(path: string, options = {}) {
    const { outputs, warnings, error } = await convert(path, 'wav', options);
    expect({ warnings, error }).toEqual({ warnings: [], error: null });
    return pcmInWav(readFileSync(outputs[0]));
  }

  test('an MP4’s sound is found without reading its pictures', async () => {
    const source = await spliced(await film(`${PICTURE} -i in`));
    expect(source.size).toBeLessThan(1.1 * pcm.length);
    expect((await plainFfmpeg('-i in -f s16le', { in: await readAll(source) })).equals(pcm)).toBe(true);
  });

  test('a spoiled index gives nothing, or a file that can be read to its end', async () => {
    const whole = await film(`${PICTURE} -i in -t 1`);
    const indexAt = whole.lastIndexOf('moov');
    const change = fc.tuple(fc.integer({ min: indexAt - 4, max: whole.length - 1 }), fc.nat(255));
    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1 }), async (changes) => {
        const bytes = new Uint8Array(whole);
        for (const [at, byte] of changes) bytes[at] = byte;
        const source = await spliced(bytes);
        if (source) expect((await readAll(source)).length).toBe(source.size);
      }),
    );
  });

  test('sound that starts after the picture keeps its place, also in a far trim', async () => {
    const path = write('late.mov', await film(`${PICTURE} -itsoffset 0.5 -i in`));
    const heard = Buffer.concat([Buffer.alloc(BYTES_A_SECOND / 2), pcm]);
    expect((await soundOf(path)).equals(heard)).toBe(true);
    expect((await soundOf(path, { trimStart: 23 })).equals(heard.subarray(23 * BYTES_A_SECOND))).toBe(true);
  });

  test.each([
    ['is in fragments', '-movflags frag_keyframe -frag_duration 5000000 -min_frag_duration 5000000 -f mov'],
    ['has a clock that starts late', '-output_ts_offset 2 -f mov'],
  ])('a film that %s gives all of its sound and no more', async (_, flags) => {
    const path = write('odd.mov', await film(`${PICTURE} -i in`, flags));
    expect((await soundOf(path)).equals(pcm)).toBe(true);
  });
}
