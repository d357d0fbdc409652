import { createStore } from 'zustand/vanilla';
import type { App } from '../app';
import { createBench } from '../bench/bench';
import type { PickedFile } from '../device/pickers';
import type { Job } from '../jobs/job';
import type { Runner } from '../jobs/runner';
import type { Recipe } from '../recipes/recipe';
import type { Handover, Work } from './handover';

/** The system's side of one share. */
export interface ShareHost {
  files(): Promise<PickedFile[]>;
  /** Returns to the other app. */
  close(): void;
  /** Only where the sheet is a process of its own, and cannot do all that the app can. */
  handOver?(handover: Handover): Promise<void>;
  /** Whether a press of Back is meant for the sheet. Android tells both React roots of each. */
  isInFront?(): boolean;
}

/** The same runner, showing only the jobs that were started through this view of it. */
function ownJobsOf(runner: Runner): Runner {
  const ids: string[] = [];
  const jobs = createStore<Job[]>(() => []);
  let unfollow: (() => void) | undefined;

  function follow(all: Job[]) {
    const own = all.filter(({ id }) => ids.includes(id));
    jobs.setState(own, true);
    if (own.length === 0) unfollow?.();
  }

  return {
    ...runner,
    jobs,
    async start(domain, order) {
      const outcome = await runner.start(domain, order);
      if ('job' in outcome) {
        ids.push(outcome.job.id);
        unfollow = runner.jobs.subscribe(follow);
        follow(runner.jobs.getState());
      }
      return outcome;
    },
    dismissEnded: () => runner.dismissEnded(ids),
  };
}

/** The app as one share sees it: with a Bench and jobs of its own. That Bench always starts with location removed. */
export function compactApp(app: App): App {
  const runner = ownJobsOf(app.runner);
  const { engine, capabilities } = app;
  return { ...app, runner, bench: createBench({ engine, runner, capabilities }) };
}

/** The recipes that suit every shared file, each set to remove location. */
export function recipesFor(recipes: Recipe[], work: Work[]): Recipe[] {
  return recipes
    .filter(({ domain }) => work.length === 1 && work[0]?.domain === domain)
    .map((recipe) => ({ ...recipe, options: { ...recipe.options, stripLocation: true } }));
}
