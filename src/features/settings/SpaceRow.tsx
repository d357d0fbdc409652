import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isBusy } from '../../core/jobs/job';
import { problemOf } from '../../core/problems';
import { clearSpace, type Kept, spaceUsed } from '../../core/settings/space';
import { joinFacts } from '../../locales/formats';
import { describeProblem } from '../../locales/i18n';
import { useApp } from '../../shell/app-context';
import { IconButton } from '../../ui/Button';
import { CopyIcon, FolderIcon, TrashIcon } from '../../ui/icons';
import { useOverlays } from '../../ui/Overlays';
import { Row } from '../../ui/Row';
import { Spinner } from '../../ui/Spinner';

/** How much one kind of file takes, and the button that deletes them. */
export function SpaceRow({ kept }: { kept: Kept }) {
  const { t } = useTranslation();
  const app = useApp();
  const { attempt, dialog } = useOverlays();
  const converting = useStore(app.runner.jobs, isBusy);
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['space', kept, converting],
    queryFn: () => spaceUsed(app, kept),
    gcTime: 0,
  });
  const clear = useMutation({ mutationFn: () => clearSpace(app, kept), onSettled: () => refetch() });

  const { count = 0, bytes = 0 } = data ?? {};
  const used = count
    ? joinFacts([t('files.count', { count }), t('files.size', { bytes })])
    : t('settings.storage.none');
  const ask = () =>
    dialog({
      title: t(`settings.storage.${kept}.question`),
      message: t(`settings.storage.${kept}.consequence`, { used }),
      actions: [
        {
          label: t('settings.storage.confirm'),
          variant: 'danger',
          onPress: () => attempt(clear.mutateAsync),
        },
      ],
    });

  return (
    <Row
      icon={kept === 'results' ? FolderIcon : CopyIcon}
      title={t(`settings.storage.${kept}.title`)}
      subtitle={error ? describeProblem(t, problemOf(error)) : data && used}
      trailing={(isLoading || clear.isPending) && <Spinner />}
      actions={
        <IconButton
          icon={TrashIcon}
          label={t(`settings.storage.${kept}.clear`)}
          disabled={count === 0 || converting || clear.isPending}
          onPress={ask}
        />
      }
    />
  );
}
