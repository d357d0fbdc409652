export const POINTS_AN_INCH = 72;

/** Upright, in points. */
export const PAPER = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } } as const;
