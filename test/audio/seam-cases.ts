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
    { target: 'aac', sampleRateHz: 44100, channels: 2, bitrateKbps: 192 },
    { target: 'opus', sampleRateHz: 48000, channels: 2, bitrateKbps: 128 },
  ])(
    '$target at $bitrateKbps kbps is exact in length, with each seam within 1 dB of one encoder',
    async (setting) => {
      const { target, sampleRateHz: rate, channels, bitrateKbps } = setting;
      const wav = await plainFfmpeg('-i in -metadata title=Tune -f wav', {
        in: wavOf({ rate, channels, seconds: 14.321 }),
      });
      const { outputs, warnings } = await convert(write('long.wav', wav), target, { bitrateKbps });
      expect(warnings).toEqual([]);
      const split = readFileSync(outputs[0]);
      expect((await parseBuffer(split)).common.title).toBe('Tune');
      await expectAsGoodAsSerial(split, wav, setting);
    },
  );
}
