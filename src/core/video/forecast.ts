// What the Bench can say of a conversion before it runs.
import { sumBy } from '../arithmetic';
import { compresses, type Options } from '../formats/options';
import type { Input } from '../formats/types';
import { fitInside, type Size } from '../image/geometry';
import { attempt } from '../outcome';
import type { Problem } from '../problems';
import { trimFailure } from '../trim/range';
import { bytesOf, footageOf, isSmallEnough, planEncoding } from './encoding';
import type { planFrames } from './stills';

const canBePlanned = (inputs: Input[], options: Options) =>
  inputs.length > 0 && !inputs.some(({ info }) => trimFailure(options, info.durationSec));

function expectedOf(input: Input, options: Options) {
  const footage = footageOf(input);
  const plan = planEncoding(footage, options);
  if (!isSmallEnough(footage, options))
    return { bytes: Math.min(bytesOf(plan), footage.bytes), size: plan.picture };
  const { width = 0, height = 0, durationSec = 0 } = input.info;
  return { bytes: (footage.bytes * plan.seconds) / durationSec, size: fitInside({ width, height }, options) };
}

/** The size of all the compressed videos together and, for a single one, of its picture. */
export function expectedResult(
  inputs: Input[],
  options: Options,
): { bytes: number; size?: Size } | undefined {
  if (!compresses(options) || !canBePlanned(inputs, options)) return undefined;
  const results = inputs.map((input) => expectedOf(input, options));
  return results.length === 1 ? results[0] : { bytes: sumBy(results, ({ bytes }) => bytes) };
}

/** How many pictures the inputs give, or why they would be refused. */
export function expectedStills(
  inputs: Input[],
  options: Options,
  plan: typeof planFrames,
): { count?: number; problem?: Problem } {
  if (!canBePlanned(inputs, options)) return {};
  const { value, problem } = attempt(() => sumBy(inputs, ({ info }) => plan(info, options).times.length));
  return problem ? { problem } : { count: value };
}
