// Sounds of our own making.

export function seededNoise(seed = 1) {
  return () => (seed = (Math.imul(seed, 1664525) + 1013904223) | 0) / 2 ** 31;
}

/** Plucked notes over a held chord, with a drum and some hiss: enough to keep an encoder busy. */
function tune(rate: number) {
  const noise = seededNoise();
  return (at: number, channel: number) => {
    const time = at / rate;
    const wave = (hz: number) => Math.sin(2 * Math.PI * hz * time + channel);
    const note = 220 * 2 ** (((Math.floor(time * 3) * 7) % 24) / 12);
    const pluck = Math.exp(-4 * ((time * 3) % 1)) * (wave(note) + wave(note * 2) / 2 + wave(note * 5) / 4);
    return (
      0.2 * pluck + 0.1 * wave(110 + 55 * channel) + noise() * (0.01 + 0.2 * Math.exp(-40 * (time % 0.7)))
    );
  };
}

export function pcmOf({ seconds = 1, rate = 44100, channels = 2, bits = 16, signal = tune(rate) }) {
  const width = bits / 8;
  const pcm = Buffer.alloc(Math.round(seconds * rate) * channels * width);
  for (let i = 0; i < pcm.length / width; i += 1)
    pcm.writeIntLE(
      Math.floor(signal(Math.floor(i / channels), i % channels) * 2 ** (bits - 1)),
      i * width,
      width,
    );
  return pcm;
}

export function wavOf(setting: Parameters<typeof pcmOf>[0], pcm = pcmOf(setting)) {
  const { rate = 44100, channels = 2, bits = 16 } = setting;
  const block = (channels * bits) / 8;
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const format = words(16, 1 | (channels << 16), rate, rate * block, block | (bits << 16));
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + pcm.length),
    Buffer.from('WAVEfmt '),
    format,
    Buffer.from('data'),
    words(pcm.length),
    pcm,
  ]);
}

export function pcmInWav(wav: Buffer) {
  const at = wav.indexOf('data') + 8;
  return wav.subarray(at, at + wav.readUInt32LE(at - 4));
}
