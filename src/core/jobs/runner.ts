import { nanoid } from 'nanoid/non-secure';
import { type Actor, createActor, type SnapshotFrom } from 'xstate';
import { createStore } from 'zustand/vanilla';
import type { OutputFile } from '../device/files';
import type { ConvertControl, Converted } from '../engine/contract';
import { type Domain, itemsOf, optionsFor, targetOf } from '../formats/catalogue';
import type { Order } from '../formats/types';
import { type Observable, until } from '../observable';
import { dailyAllowanceOf, type Refusal, refusalOf, type Standing } from '../plan/free-limits';
import { type ItemEvent, itemMachine } from './item-machine';
import { isActive, type Job, type JobItem } from './job';
import type { JobRecords } from './job-records';

export interface Runner {
  /** This run's jobs and those recovered from the last, oldest first, until they are dismissed. */
  jobs: Observable<Job[]>;
  standing(): Standing;
  /** What the free limits say to an order now. */
  refusalOf(domain: Domain, order: Order): Refusal | null;
  start(domain: Domain, order: Order): Promise<{ job: Job } | { refusal: Refusal }>;
  /** Queues a failed or cancelled item again, unless a free limit refuses it. */
  retry(itemId: string): Refusal | null;
  cancel(itemIds: string[]): void;
  /** Fails every unfinished item with "Interrupted": the system is about to suspend the app. */
  interrupt(): void;
  /** Takes the jobs that have ended off the list: all of them, or those among the given ones. */
  dismissEnded(among?: string[]): void;
}

interface Dependencies {
  records: JobRecords;
  itemsAtOnce: number;
  now: () => Date;
  /** Counts completed items only. */
  standing: () => Standing;
  convert: (job: Job, item: JobItem, control: ConvertControl) => Promise<Converted>;
  save: (job: Job, item: JobItem, converted: Converted) => Promise<OutputFile[]>;
}

/** Runs jobs. There is one a process, outside React, because the share sheet is a second React root. */
export function createRunner(dependencies: Dependencies, recovered: Job[]): Runner {
  const { records, itemsAtOnce, now, convert, save } = dependencies;
  const jobs = createStore<Job[]>(() => []);
  const actors = new Map<string, Actor<typeof itemMachine>>();

  const allItems = () => jobs.getState().flatMap(({ items }) => items);
  const setJobs = (change: (current: Job[]) => Job[]) => jobs.setState(change, true);
  const send = (itemId: string, type: ItemEvent['type']) => actors.get(itemId)?.send({ type });

  function show(jobId: string, changed: JobItem) {
    const replace = (items: JobItem[]) => items.map((item) => (item.id === changed.id ? changed : item));
    setJobs((all) => all.map((job) => (job.id === jobId ? { ...job, items: replace(job.items) } : job)));
  }

  function startWaiting() {
    const items = allItems().filter(({ id }) => actors.has(id));
    const free = itemsAtOnce - items.filter(({ state }) => state === 'running').length;
    const waiting = items.filter(({ state }) => state === 'queued');
    for (const { id } of waiting.slice(0, Math.max(0, free))) send(id, 'start');
  }

  function adopt(job: Job, first: JobItem) {
    let item = first;
    const change = (fields: Partial<JobItem>) => show(job.id, (item = { ...item, ...fields }));

    function follow({ value, context }: SnapshotFrom<typeof itemMachine>) {
      const state = typeof value === 'string' ? value : 'running';
      if (state === item.state) return;
      const time = now().getTime();
      const timing = isActive({ state })
        ? { progress: 0, startedAt: time, endedAt: undefined }
        : { endedAt: time };
      change({
        ...timing,
        state,
        outputs: context.outputs,
        warnings: context.converted.warnings,
        error: context.error,
      });
      if (state === 'done') actors.delete(item.id);
      // A row left as queued, by choice or by a failed write, reads as "Interrupted" at the next launch.
      else if (state !== 'running') records.update(item).catch(() => undefined);
      // Later, so that cancelling many items does not start the ones that are about to be cancelled.
      queueMicrotask(startWaiting);
    }

    const work = {
      convert: (signal: AbortSignal) =>
        convert(job, item, { signal, onProgress: (progress) => change({ progress }) }),
      save: (converted: Converted) => save(job, item, converted),
    };
    const actor = createActor(itemMachine, { input: { work, error: item.error } }).start();
    if (item.state === 'cancelled') actor.send({ type: 'cancel' });
    actor.subscribe(follow);
    actors.set(item.id, actor);
  }

  function run(job: Job) {
    for (const item of job.items) if (item.state !== 'done') adopt(job, item);
    startWaiting();
  }

  function standing(): Standing {
    const { pro, used } = dependencies.standing();
    const held = { ...used };
    for (const { domain, items } of jobs.getState()) {
      const allowance = dailyAllowanceOf(domain);
      if (allowance) held[allowance] += items.filter(isActive).length;
    }
    return { pro, used: held };
  }

  const applicable = (domain: Domain, { target, options }: Order) =>
    optionsFor(targetOf(domain, target), options);
  const refuse = (domain: Domain, order: Order) =>
    refusalOf(domain, { ...order, options: applicable(domain, order) }, standing());

  setJobs(() => recovered);
  recovered.forEach(run);

  return {
    jobs,
    standing,
    refusalOf: refuse,

    async start(domain, order) {
      const refusal = refuse(domain, order);
      if (refusal) return { refusal };
      const options = applicable(domain, order);
      const items = itemsOf(domain, { ...order, options }).map((inputs): JobItem => ({
        id: nanoid(),
        state: 'queued',
        inputs,
        outputs: [],
        warnings: [],
        error: null,
        progress: 0,
      }));
      const job = {
        id: nanoid(),
        createdAt: now().toISOString(),
        domain,
        target: order.target,
        options,
        items,
      };
      // Listed before it is stored, so that it holds its share of the allowance from this moment.
      setJobs((all) => [...all, job]);
      try {
        await records.insert(job);
      } catch (error) {
        setJobs((all) => all.filter(({ id }) => id !== job.id));
        throw error;
      }
      run(job);
      return { job };
    },

    retry(itemId) {
      for (const { domain, target, options, items } of jobs.getState()) {
        const item = items.find(({ id }) => id === itemId);
        const refusal =
          item && !isActive(item) ? refuse(domain, { inputs: item.inputs, target, options }) : null;
        if (refusal) return refusal;
      }
      send(itemId, 'retry');
      return null;
    },

    cancel: (itemIds) => itemIds.forEach((id) => send(id, 'cancel')),
    interrupt: () => allItems().forEach(({ id }) => send(id, 'interrupt')),

    dismissEnded(among) {
      const ended = jobs.getState().filter((job) => hasEnded(job) && (among?.includes(job.id) ?? true));
      for (const { id } of ended.flatMap(({ items }) => items)) actors.delete(id);
      setJobs((all) => all.filter((job) => !ended.includes(job)));
    },
  };
}

const hasEnded = ({ items }: Job) => !items.some(isActive);

/** Resolves when no item of the job is queued or running. */
export function whenEnded({ jobs }: Pick<Runner, 'jobs'>, jobId: string): Promise<Job> {
  return until(jobs, (all) => all.find((job) => job.id === jobId && hasEnded(job)));
}

export function whenIdle({ jobs }: Pick<Runner, 'jobs'>): Promise<unknown> {
  return until(jobs, (all) => all.every(hasEnded));
}
