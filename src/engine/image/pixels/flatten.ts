import { OPAQUE, type Pixels, type Transparency } from './pixels';

const WHITE = 255;

/** Lays pixels on white, in place. Where `binary` transparency can be kept, the fainter half stay clear. */
export function flatten({ data }: Pixels, keeping: Transparency): void {
  for (let at = 0; at < data.length; at += 4) {
    const alpha = (data[at + 3] ?? OPAQUE) / OPAQUE;
    if (alpha === 1) continue;
    for (let channel = at; channel < at + 3; channel += 1)
      data[channel] = Math.round((data[channel] ?? 0) * alpha + WHITE * (1 - alpha));
    data[at + 3] = OPAQUE;
    if (keeping === 'binary' && alpha < 0.5) data.fill(0, at, at + 4);
  }
}
