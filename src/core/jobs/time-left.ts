import { sumBy, totalBytes } from '../arithmetic';
import { isActive, type JobItem } from './job';

/** Before this, the pace mostly reflects starting up. */
const SETTLING_MS = 3000;

/** How long any of the items was running. Overlaps count once, and the wait before a retry not at all. */
function busyMs(items: JobItem[], now: number): number {
  const spans = items.map(({ startedAt = now, endedAt = now }) => ({ startedAt, endedAt }));
  let total = 0;
  let reached = -Infinity;
  for (const { startedAt, endedAt } of spans.sort((a, b) => a.startedAt - b.startedAt)) {
    total += Math.max(0, endedAt - Math.max(startedAt, reached));
    reached = Math.max(reached, endedAt);
  }
  return total;
}

/** At the pace so far, in bytes of input. `null` when nothing is left, or it is too soon to tell. */
export function secondsLeft(items: JobItem[], now: number): number | null {
  const bytes = (some: JobItem[], share: (item: JobItem) => number) =>
    sumBy(some, (item) => share(item) * totalBytes(item.inputs.map(({ file }) => file)));

  const timed = items.filter(
    ({ state, startedAt }) => startedAt !== undefined && (state === 'running' || state === 'done'),
  );
  const elapsed = busyMs(timed, now);
  const converted = bytes(timed, ({ state, progress }) => (state === 'done' ? 1 : progress));
  const left = bytes(items.filter(isActive), ({ progress }) => 1 - progress);
  if (elapsed < SETTLING_MS || converted === 0 || left === 0) return null;
  return Math.ceil((elapsed * left) / converted / 1000);
}
