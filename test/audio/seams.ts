import { expect } from 'vitest';
import { CODECS } from '../../src/engine/audio/codecs';
import { SPLICERS } from '../../src/engine/audio/split/encode';
import { Joiner, WINDOW_FRAMES } from '../../src/engine/audio/split/joiner';
import { decoded, plainFfmpeg } from './judges';

/** The length and the delay in an M4A's one edit. */
function editOf(m4a: Buffer) {
  const entry = m4a.lastIndexOf('elst') + 12;
  return { samples: m4a.readUInt32BE(entry), delay: m4a.readUInt32BE(entry + 4) };
}

/** Holds what the engine made of `wav` against what one encoder makes of it at the same setting. */
export async function expectAsGoodAsSerial(split: Buffer, wav: Buffer, { target, ...encoding }) {
  const { encoder, muxer } = CODECS[target];
  const serial = await plainFfmpeg(['-i', 'in', ...encoder(encoding), ...muxer(encoding)], { in: wav });
  expect(Math.abs(split.length / serial.length - 1)).toBeLessThan(0.01);

  const original = await decoded(wav, 'wav');
  const [ours, theirs] = [await decoded(split, target), await decoded(serial, target)];
  if (target === 'aac') expect(editOf(split)).toEqual({ samples: original.length, delay: 1024 });
  else expect(ours.length).toBe(original.length);
  expect(ours.length).toBe(theirs.length);

  // A shift of one sample would add tens of decibels, so this holds the alignment too.
  function addedNoiseDb(from: number, to: number) {
    const noiseOf = (result: Float32Array) =>
      original.subarray(from, to).reduce((sum, sample, at) => sum + (sample - result[from + at]) ** 2, 1e-12);
    return 10 * Math.log10(noiseOf(ours) / noiseOf(theirs));
  }
  expect(addedNoiseDb(0, original.length)).toBeLessThan(0.2);

  const plan = { ...encoding, seconds: original.length / encoding.sampleRateHz };
  const splicer = SPLICERS[target](plan);
  const { frameSamples, seam } = splicer;
  const { stride, overlap, pays } = new Joiner(splicer, plan);
  expect(splicer.suits && pays).toBe(true);
  const seams = [];
  for (let start = stride; (start + overlap) * frameSamples < original.length; start += stride) {
    // The decoder's output runs about a frame behind the packets.
    const window = start + seam.runInFrames - 1;
    seams.push(addedNoiseDb(window * frameSamples, (window + WINDOW_FRAMES) * frameSamples));
  }
  expect(seams.length).toBeGreaterThan(1);
  expect(seams.filter((decibels) => decibels >= 1)).toEqual([]);
}
