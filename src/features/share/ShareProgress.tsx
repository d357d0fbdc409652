import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isBusy, stateOf } from '../../core/jobs/job';
import { workForTheApp } from '../../core/share/handover';
import { useApp } from '../../shell/app-context';
import { Text } from '../../ui/Text';
import { JobProgress } from '../job-progress/JobProgressSheet';
import { useJobs } from '../job-progress/use-jobs';
import { ContinueInApp } from './ContinueInApp';
import { useShareHost } from './share-context';
import { useLeave } from './use-leave';

/** Job Progress, from which Done returns to the other app, unless files still wait on the compact Bench. */
export function ShareProgress() {
  const { t } = useTranslation();
  const { runner, bench } = useApp();
  const { handOver } = useShareHost();
  const leave = useLeave();
  const jobs = useJobs();
  const waiting = useStore(bench.draft, ({ groups }) => groups.length > 0);
  return (
    <JobProgress onClose={waiting && !isBusy(jobs) ? () => runner.dismissEnded() : leave}>
      {handOver && jobs.some((job) => stateOf(job) === 'done') && (
        <Text variant="caption" color="muted" centered>
          {t('share.savedLater')}
        </Text>
      )}
      <ContinueInApp variant="soft" work={workForTheApp(jobs)} />
    </JobProgress>
  );
}
