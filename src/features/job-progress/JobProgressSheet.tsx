import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';
import { isBusy, type Job, type JobItem, progressOf } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';
import type { RouteProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/theme';
import { BatchActions } from './BatchActions';
import { describeJobs } from './describe';
import { ItemCard } from './ItemCard';
import { useJobs } from './use-jobs';

/** With more items than this, the ones that are running can be out of sight. */
const ITEMS_IN_VIEW = 3;

const renderItem: ListRenderItem<JobItem> = ({ item }) => <ItemCard item={item} />;

export function JobProgressSheet({ route, navigation }: RouteProps<'JobProgress'>) {
  return <JobProgress earlier={route.params?.earlier} onClose={navigation.goBack} />;
}

type Props = PropsWithChildren<{ earlier?: string[]; onClose: () => void }>;

/** Its children join the footer once every item has ended. */
export function JobProgress({ earlier = [], onClose, children }: Props) {
  const { t } = useTranslation();
  const { runner, device } = useApp();
  const rank = ({ id }: Job) => Number(earlier.includes(id));
  const jobs = [...useJobs()].sort((a, b) => rank(a) - rank(b));
  const { items, active, title, summary } = describeJobs(t, jobs, device.now());

  // Leaving with everything ended means that the user is done. Otherwise the bar above the tabs takes over.
  useEffect(
    () => () => {
      if (!isBusy(runner.jobs.getState())) runner.dismissEnded();
    },
    [runner],
  );

  const footer = active ? (
    <Button
      key="cancel"
      variant="soft"
      label={t('jobs.cancelAll')}
      onPress={() => runner.cancel(items.map(({ id }) => id))}
    />
  ) : (
    <>
      {items.length > 1 && <BatchActions items={items} />}
      {children}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={title} subtitle={summary} footer={footer} scrolls={false} onClose={onClose}>
      {active && items.length > ITEMS_IN_VIEW && <ProgressBar label={title} value={progressOf(items)} />}
      {/* Unlike a FlashList, it can be as short as its content, and the sheet with it. */}
      <FlatList
        data={items}
        renderItem={renderItem}
        initialNumToRender={8}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.xs },
});
