import { useCallback, useSyncExternalStore } from 'react';
import { isBusy, type Job } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';

/** Progress is reported far more often than anyone can read it, and each drawing takes time from the job. */
const REDRAW_MS = 150;

/** The runner's jobs. While they run they are followed at a reader's pace, and their end at once. */
export function useJobs(): Job[] {
  const { jobs } = useApp().runner;
  const subscribe = useCallback(
    (changed: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function redraw() {
        timer = undefined;
        changed();
      }
      const stop = jobs.subscribe((now, before) => {
        if (isBusy(now) && isBusy(before)) timer ??= setTimeout(redraw, REDRAW_MS);
        else changed();
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [jobs],
  );
  return useSyncExternalStore(subscribe, jobs.getState);
}
