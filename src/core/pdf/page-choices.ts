// What a tap on a page's thumbnail does to the typed options.
import { attempt } from '../outcome';
import type { Problem } from '../problems';
import { type PageRange, readRanges, writePages, writeRanges } from './page-ranges';

/** Why typed ranges cannot be used, if they cannot. */
export function problemWith(text: string, count: number): Problem | undefined {
  return attempt(() => readRanges(text, count)).problem;
}

/** With no page left, the option is unset, which means all of them. */
export function withPageToggled(chosen: number[], page: number): string | undefined {
  const others = chosen.filter((other) => other !== page);
  return (
    writePages(others.length < chosen.length ? others : [...chosen, page].sort((a, b) => a - b)) || undefined
  );
}

/** Starts a new part at the page or, where one starts there, joins it to the part before. */
export function withCutToggled(parts: PageRange[], page: number): string {
  const holder = parts.find(({ first, last }) => first <= page && page <= last);
  if (!holder) return writeRanges([...parts, { first: page, last: page }].sort((a, b) => a.first - b.first));
  const replacing = (...by: PageRange[]) => parts.flatMap((part) => (part === holder ? by : [part]));
  if (holder.first < page)
    return writeRanges(replacing({ ...holder, last: page - 1 }, { ...holder, first: page }));
  const before = parts.find(({ last }) => last === page - 1);
  return writeRanges(
    replacing({ ...holder, first: before?.first ?? page }).filter((part) => part !== before),
  );
}
