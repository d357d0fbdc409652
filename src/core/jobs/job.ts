import { sumBy } from '../arithmetic';
import type { OutputFile } from '../device/files';
import type { Domain } from '../formats/catalogue';
import type { Options } from '../formats/options';
import type { Input } from '../formats/types';
import type { Problem } from '../problems';

export type JobState = 'queued' | 'running' | 'done' | 'failed' | 'cancelled';

/** One conversion. Merging gives it many inputs, and splitting many outputs. */
export interface JobItem {
  id: string;
  state: JobState;
  inputs: Input[];
  outputs: OutputFile[];
  warnings: Problem[];
  error: Problem | null;
  /** From 0 to 1. Like the two times below, it is not stored. */
  progress: number;
  /** In epoch milliseconds. */
  startedAt?: number;
  endedAt?: number;
}

export interface Job {
  id: string;
  createdAt: string;
  domain: Domain;
  target: string;
  options: Options;
  items: JobItem[];
}

export const isActive = ({ state }: { state: JobState }): boolean =>
  state === 'queued' || state === 'running';

export const isBusy = (jobs: Job[]): boolean => jobs.some(({ items }) => items.some(isActive));

/** A job that has ended is done when any item is, so that one bad file does not fail a batch. */
export function stateOf({ items }: Job): JobState {
  if (items.every(({ state }) => state === 'queued')) return 'queued';
  if (items.some(isActive)) return 'running';
  if (items.some(({ state }) => state === 'done')) return 'done';
  return items.some(({ state }) => state === 'failed') ? 'failed' : 'cancelled';
}

/** A cancelled item is neither work done nor work left. */
export function progressOf(items: JobItem[]): number {
  const wanted = items.filter(({ state }) => state !== 'cancelled');
  return sumBy(wanted, (item) => (isActive(item) ? item.progress : 1)) / Math.max(1, wanted.length);
}
