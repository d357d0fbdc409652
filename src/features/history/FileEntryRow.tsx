import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { targetOf } from '../../core/formats/catalogue';
import type { FileDetails, HistoryEntry } from '../../core/history/entry';
import type { Job } from '../../core/jobs/job';
import { joinFacts } from '../../locales/formats';
import { useApp } from '../../shell/app-context';
import { useOpenTab } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { ShareIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { describeNames } from '../files/describe';
import { iconOf } from '../files/domain-icons';
import { useSharing } from '../files/use-sharing';
import { useMoment } from './use-moment';

export function FileEntryRow({ entry, actions }: { entry: HistoryEntry & FileDetails; actions?: ReactNode }) {
  const { t } = useTranslation();
  const { bench, findJob } = useApp();
  const { attempt, dialog } = useOverlays();
  const { share } = useSharing();
  const openTab = useOpenTab();
  const moment = useMoment(entry.createdAt);
  const name = describeNames(t, entry.sourceName, entry.sourceCount);

  const withJob = (act: (job: Job) => unknown) => () =>
    attempt(async () => {
      const job = await findJob(entry.jobId);
      if (job) await act(job);
      else dialog({ title: t('history.jobGone'), message: t('history.jobGoneAdvice') });
    });

  const reopen = withJob(({ domain, target, options, items }) => {
    openTab('Bench');
    const files = items.flatMap(({ inputs }) => inputs.map(({ file }) => file));
    return bench.load(files, { domain, target, options });
  });
  const shareOutputs = withJob(({ items }) => share(items.flatMap(({ outputs }) => outputs)));

  return (
    <Row
      icon={iconOf(entry.domain)}
      title={t('history.conversion', { name, target: targetOf(entry.domain, entry.target).label })}
      subtitle={joinFacts([moment, t('files.size', { bytes: entry.outputBytes })])}
      accessibilityHint={t('history.reopenHint')}
      onPress={reopen}
      actions={
        <>
          <IconButton
            icon={ShareIcon}
            color="accent"
            label={t('history.share', { name })}
            onPress={shareOutputs}
          />
          {actions}
        </>
      }
    />
  );
}
