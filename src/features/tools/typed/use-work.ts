import { useEffect, useState } from 'react';
import { type Problem, problemOf } from '../../../core/problems';

type Work<T> = (signal: AbortSignal) => Promise<T | undefined>;

export interface WorkState<T> {
  /** What the latest work gave. While `busy`, that is the work before this one. */
  value?: T;
  problem?: Problem;
  busy: boolean;
}

/** Runs memoised work, and calls it off when it changes. A query's key would have to hold megabytes of text. */
export function useWork<T>(work: Work<T>): WorkState<T> {
  const [ended, setEnded] = useState<{ work?: Work<T>; value?: T; problem?: Problem }>({});

  useEffect(() => {
    const controller = new AbortController();
    void work(controller.signal)
      .then(
        (value) => ({ work, value }),
        (error: unknown) => ({ work, problem: problemOf(error) }),
      )
      .then((outcome) => controller.signal.aborted || setEnded(outcome));
    return () => controller.abort();
  }, [work]);

  const busy = ended.work !== work;
  return { value: ended.value, problem: busy ? undefined : ended.problem, busy };
}
