export const SEARCHED_QUALITY = { lowest: 5, highest: 95 } as const;
const MOST_PASSES = 8;

export interface SizeGoal {
  maxBytes: number;
  lowest: number;
  highest: number;
}

interface Encoder<Result> {
  encode(quality: number): Promise<Result>;
  bytesOf(result: Result): number;
  /** A cheap guess at the bytes. The search corrects it by each pass, so only its trend need be right. */
  estimate?: ((quality: number) => Promise<number>) | undefined;
}

/**
 * The result of the highest quality that fits or, where none does, of the lowest. It is a binary search: over the
 * estimates where there are any, so that two or three real passes settle it, and over real passes otherwise.
 */
export async function searchQuality<Result>(goal: SizeGoal, encoder: Encoder<Result>): Promise<Result> {
  const estimate = encoder.estimate && remembering(encoder.estimate);
  let { lowest: low, highest: high } = goal;
  let correction = 1;
  let fitting: Result | undefined;

  for (let pass = 1; ; pass += 1) {
    const guess = estimate
      ? await highestWhere(
          low,
          high,
          async (quality) => (await estimate(quality)) * correction <= goal.maxBytes,
        )
      : Math.ceil((low + high) / 2);
    if (guess < low && fitting) return fitting;

    const isLast = pass === MOST_PASSES;
    const quality = isLast && !fitting ? low : Math.max(guess, low);
    const result = await encoder.encode(quality);
    const bytes = encoder.bytesOf(result);
    if (bytes <= goal.maxBytes) [fitting, low] = [result, quality + 1];
    else high = quality - 1;

    if (isLast || low > high) return fitting ?? result;
    if (estimate) correction = bytes / (await estimate(quality));
  }
}

/** One less than `low` where none passes. */
async function highestWhere(low: number, high: number, passes: (value: number) => Promise<boolean>) {
  while (low <= high) {
    const middle = Math.ceil((low + high) / 2);
    if (await passes(middle)) low = middle + 1;
    else high = middle - 1;
  }
  return high;
}

function remembering(estimate: (quality: number) => Promise<number>) {
  const known: Promise<number>[] = [];
  return (quality: number) => (known[quality] ??= estimate(quality));
}
