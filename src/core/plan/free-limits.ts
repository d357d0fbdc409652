import { catalogue, type Domain, itemsOf, targetOf } from '../formats/catalogue';
import type { Options } from '../formats/options';
import type { Allowance, Input, Order } from '../formats/types';

export const FREE = { imagesPerBatch: 3, conversionsPerDay: 3, videoSeconds: 120, recipes: 3 } as const;

/** A recording made to last 2:00 runs over by a frame or by its sound's padding. */
const DURATION_SLACK_SEC = 0.1;

export type DailyAllowance = Exclude<Allowance, 'image-batch'>;

export interface Standing {
  pro: boolean;
  /** Today's completed items, and those that are queued or running. */
  used: Record<DailyAllowance, number>;
}

export type Refusal =
  | { reason: 'pro-only' }
  | { reason: 'image-batch'; limit: number }
  | { reason: 'daily'; allowance: DailyAllowance; limit: number; left: number }
  | { reason: 'video-length'; limitSec: number }
  | { reason: 'recipes'; limit: number };

export function dailyAllowanceOf(domain: Domain): DailyAllowance | undefined {
  const { allowance } = catalogue[domain];
  return allowance === 'image-batch' ? undefined : allowance;
}

export function leftToday(allowance: DailyAllowance, { used }: Standing): number {
  return Math.max(0, FREE.conversionsPerDay - used[allowance]);
}

function trimmedSeconds(
  { info: { durationSec = 0 } }: Input,
  { trimStart = 0, trimEnd = Infinity }: Options,
) {
  return Math.min(durationSec, trimEnd) - trimStart;
}

/** Decides the free limits. The runner asks before every start and retry, so no way in goes round it. */
export function refusalOf(domain: Domain, order: Order, standing: Standing): Refusal | null {
  if (standing.pro) return null;
  const spec = catalogue[domain];
  if (targetOf(domain, order.target).pro ?? spec.usesProTool?.(order)) return { reason: 'pro-only' };
  if (spec.allowance === 'image-batch' && order.inputs.length > FREE.imagesPerBatch) {
    return { reason: 'image-batch', limit: FREE.imagesPerBatch };
  }

  const allowance = dailyAllowanceOf(domain);
  if (!allowance) return null;
  const left = leftToday(allowance, standing);
  if (itemsOf(domain, order).length > left)
    return { reason: 'daily', allowance, limit: FREE.conversionsPerDay, left };

  const tooLong = (input: Input) =>
    trimmedSeconds(input, order.options) > FREE.videoSeconds + DURATION_SLACK_SEC;
  if (allowance === 'video' && order.inputs.some(tooLong))
    return { reason: 'video-length', limitSec: FREE.videoSeconds };
  return null;
}

/** Whether a recipe may be added or changed at this place in the list, counted from 0. */
export function recipeRefusal(place: number, pro: boolean): Refusal | null {
  return pro || place < FREE.recipes ? null : { reason: 'recipes', limit: FREE.recipes };
}
