import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';
import type { OutputFile } from '../../core/device/files';
import { isBusy, type JobItem, progressOf } from '../../core/jobs/job';
import { useApp } from '../../shell/app-context';
import { useRoutes } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { space } from '../../ui/theme';
import { suitsPhotos, useSharing } from '../files/use-sharing';
import { ItemCard } from './ItemCard';
import { useJobs } from './use-jobs';

/** With more items than this, the ones that are running can be out of sight. */
const ITEMS_IN_VIEW = 3;

const renderItem: ListRenderItem<JobItem> = ({ item }) => <ItemCard item={item} />;

export function JobProgressSheet() {
  return <JobProgress onClose={useRoutes().goBack} />;
}

/** Its children join the footer once every item has ended. */
export function JobProgress({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const { t } = useTranslation();
  const { runner } = useApp();
  const { items, active, title, summary } = useJobs();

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
      {items.length > 1 && <BatchActions outputs={items.flatMap(({ outputs }) => outputs)} />}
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

function BatchActions({ outputs }: { outputs: OutputFile[] }) {
  const { t } = useTranslation();
  const { share, saveToPhotos } = useSharing();
  if (outputs.length < 2) return null;
  return (
    <Stack row gap="sm">
      <Stack style={styles.action}>
        <Button variant="soft" label={t('jobs.shareAll')} onPress={() => share(outputs)} />
      </Stack>
      {outputs.every(suitsPhotos) && (
        <Stack style={styles.action}>
          <Button variant="soft" label={t('jobs.saveAll')} onPress={() => saveToPhotos(outputs)} />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, paddingBottom: space.xs },
  action: { flex: 1 },
});
