/** Each codec has a scale of its own. At these, a photo looks the same as its original. */
const DEFAULT_QUALITY: Partial<Record<string, number>> = { jpeg: 90, webp: 85, avif: 70 };

export const defaultQuality = (target: string): number => DEFAULT_QUALITY[target] ?? 100;
