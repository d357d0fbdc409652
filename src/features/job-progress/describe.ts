import type { TFunction } from 'i18next';
import { targetOf } from '../../core/formats/catalogue';
import { isActive, type Job, type JobItem, type JobState } from '../../core/jobs/job';
import { secondsLeft } from '../../core/jobs/time-left';
import { joinFacts } from '../../locales/formats';

/** An estimate moves in steps this long, so that it does not flicker. */
const STEP_SEC = 5;

function titleOf(t: TFunction, jobs: Job[], items: JobItem[]): string {
  const [target = '', ...others] = new Set(jobs.map((job) => targetOf(job.domain, job.target).label));
  const mixed = others.length > 0;
  if (items.some(isActive)) return mixed ? t('jobs.title.running') : t('jobs.title.runningTo', { target });
  if (items.some(({ error }) => error?.code === 'interrupted')) return t('jobs.title.interrupted');
  if (!items.some(({ state }) => state === 'done')) return t('jobs.title.nothing');
  return mixed ? t('jobs.title.done') : t('jobs.title.doneTo', { target });
}

function describeTimeLeft(t: TFunction, seconds: number): string {
  const stepped = Math.ceil(seconds / STEP_SEC) * STEP_SEC;
  return stepped < 60
    ? t('jobs.secondsLeft', { count: stepped })
    : t('jobs.minutesLeft', { count: Math.round(stepped / 60) });
}

/** The jobs' items, and how they stand in words. */
export function describeJobs(t: TFunction, jobs: Job[], now: Date) {
  const items = jobs.flatMap((job) => job.items);
  const count = (wanted: JobState) => items.filter(({ state }) => state === wanted).length;
  const seconds = secondsLeft(items, now.getTime());
  return {
    items,
    active: items.some(isActive),
    title: titleOf(t, jobs, items),
    summary: joinFacts([
      t('jobs.doneOf', { done: count('done'), total: items.length }),
      count('failed') > 0 && t('jobs.failedCount', { count: count('failed') }),
      seconds !== null && describeTimeLeft(t, seconds),
    ]),
  };
}
