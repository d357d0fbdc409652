/** Browsers and phones show a frame of this or less for a tenth of a second. */
const IGNORED_DELAY_MS = 10;

/** Delays in whole ticks. Each makes up for the rounding of those before it, so the animation keeps its length. */
export function delaysInTicks(frames: { delayMs: number }[], tickMs: number): number[] {
  let owedMs = 0;
  return frames.map(({ delayMs }) => {
    const fewest = delayMs > IGNORED_DELAY_MS ? IGNORED_DELAY_MS / tickMs + 1 : 0;
    const ticks = Math.max(fewest, Math.round((delayMs + owedMs) / tickMs));
    owedMs += delayMs - ticks * tickMs;
    return ticks;
  });
}
