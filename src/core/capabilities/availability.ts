import type { ProbeCheck } from '../engine/contract';
import type { Domain } from '../formats/catalogue';
import type { Problem } from '../problems';

/** What the probe has found so far, by `checkId`. */
export type Findings = Partial<Record<string, { measuredAt: string; problem: Problem | null }>>;

export type Availability = { state: 'available' | 'measuring' } | { state: 'unavailable'; reason: Problem };

export const checkId = ({ domain, direction, format }: ProbeCheck): string =>
  `${domain}.${direction}.${format}`;

/** Whether these input formats can become the target. In a mixed batch, one readable format is enough. */
export function availabilityOf(
  findings: Findings,
  domain: Domain,
  formats: string[],
  target: string,
): Availability {
  const write = findings[checkId({ domain, direction: 'write', format: target })];
  if (write?.problem) return { state: 'unavailable', reason: write.problem };

  const reads = formats.map((format) => findings[checkId({ domain, direction: 'read', format })]);
  const reason = reads.every((read) => read?.problem) ? reads[0]?.problem : null;
  if (reason) return { state: 'unavailable', reason };
  return { state: write && reads.every(Boolean) ? 'available' : 'measuring' };
}
