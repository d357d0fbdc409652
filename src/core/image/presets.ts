import type { Options } from '../formats/options';

/** The longer side of each. */
const PRESET_SIDES: Partial<Record<SizeChoice, number>> = { large: 2048, medium: 1280, small: 640 };
export const SIZE_CHOICES = ['original', 'large', 'medium', 'small', 'percent', 'pixels'] as const;
const FIRST_PERCENT = 50;

export type SizeChoice = (typeof SIZE_CHOICES)[number];

export const CROP_SHAPES = [
  [1, 1],
  [4, 3],
  [3, 4],
  [3, 2],
  [2, 3],
  [4, 5],
  [16, 9],
  [9, 16],
] as const;

export const presetSide = (choice: SizeChoice): number | undefined => PRESET_SIDES[choice];

export function sizeChoiceOf({ width, height, scalePercent }: Options): SizeChoice {
  if (scalePercent) return 'percent';
  if (!width && !height) return 'original';
  return SIZE_CHOICES.find((choice) => presetSide(choice) === width && width === height) ?? 'pixels';
}

/** What a choice starts from. It unsets the options of every other. */
export function sizeOptionsOf(choice: SizeChoice): Options {
  const side = presetSide(choice);
  return { width: side, height: side, scalePercent: choice === 'percent' ? FIRST_PERCENT : undefined };
}
