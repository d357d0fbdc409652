import { readFileSync } from 'node:fs';
import { parseBuffer } from 'music-metadata';
import { expect, test } from 'vitest';
import { expectAsGoodAsSerial } from './seams';
import { plainFfmpeg } from './judges';
import { wavOf } from './sounds';

export function seamCases({ convert, write }) {
  test.each([
    { target: 'mp3', sampleRateHz: 44100, channels: 2, bitrateKbps: 192 },
    { target: 'mp3', sampleRateHz: 48000, channels: 1, bitrateKbps: 64 },
    { target: 'mp3', sampleRateHz: 24000, channels: 2, bitrateKbps: 32 },
    { target: 'mp3', sampleRateHz: 8000, channels: 1, bitrateKbps: 32 },
    { target: 'aac', sampleRateHz: 44100, channels: 2, bitrateKbps: 192 },
    { target: 'opus', sampleRateHz: 48000, channels: 2, bitrateKbps: 128, sourceHz: 44100 },
  ])(
    '$target at $bitrateKbps kbps is exact in length, with each seam within 1 dB of one encoder',
    async (setting) => {
      const { target, sampleRateHz, sourceHz: rate = sampleRateHz, channels, bitrateKbps } = setting;
      const wav = await plainFfmpeg('-i in -metadata title=Tune -f wav', {
        in: wavOf({ rate, channels, seconds: 14.321 }),
      });
      const { outputs, warnings } = await convert(write('long.wav', wav), target, { bitrateKbps });
      expect(warnings).toEqual([]);
      const split = readFileSync(outputs[0]);
      expect((await parseBuffer(split)).common.title).toBe('Tune');
      const heard = await plainFfmpeg(`-i in -ar ${sampleRateHz} -c pcm_f32le -f wav`, { in: wav });
      await expectAsGoodAsSerial(split, rate === sampleRateHz ? wav : heard, setting);
    },
  );
}
