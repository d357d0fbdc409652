import type { JobItem } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';
import { useExplainRefusal } from '../paywall/use-explain-refusal';

/** Queues stopped items again, and explains the first free limit that refuses one. */
export function useRetry(): (items: JobItem[]) => void {
  const { runner } = useApp();
  const explainRefusal = useExplainRefusal();
  return (items) => {
    const refusal = items.map(({ id }) => runner.retry(id)).find(Boolean);
    if (refusal) explainRefusal(refusal);
  };
}
