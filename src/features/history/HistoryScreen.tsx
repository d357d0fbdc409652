import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryEntry } from '../../core/history/entry';
import type { HistoryFilter } from '../../core/history/history';
import { problemOf } from '../../core/problems';
import { describeProblem } from '../../locales/i18n';
import { useOpenTab } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { CircleAlertIcon, HistoryIcon } from '../../ui/icons';
import { Screen } from '../../ui/Screen';
import { Segmented } from '../../ui/Segmented';
import { Spinner } from '../../ui/Spinner';
import { DeletableEntry } from './DeletableEntry';
import { useClearHistory } from './use-clear-history';
import { useHistory } from './use-history';

const FILTERS = ['all', 'files', 'units'] as const;
const PAGE = 100;

const renderEntry: ListRenderItem<HistoryEntry> = ({ item }) => <DeletableEntry entry={item} />;

export function HistoryScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const query = useHistory(filter, PAGE);
  const clear = useClearHistory();
  const choices = FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }));
  return (
    <Screen
      title={t('history.title')}
      scrolls={false}
      action={
        Boolean(query.data?.length) && (
          <Button variant="plain" label={t('history.clearAll')} onPress={clear} />
        )
      }
    >
      <Segmented label={t('history.show')} choices={choices} value={filter} onChange={setFilter} />
      <Entries key={filter} query={query} />
    </Screen>
  );
}

function Entries({ query }: { query: ReturnType<typeof useHistory> }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { data: entries, error, hasNextPage, fetchNextPage, refetch } = query;

  if (error) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={t('history.failed')}
        message={describeProblem(t, problemOf(error))}
      >
        <Button variant="soft" label={t('common.tryAgain')} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (!entries) return <Spinner />;
  if (entries.length === 0) {
    return (
      <EmptyState icon={HistoryIcon} title={t('history.empty')} message={t('history.emptyAdvice')}>
        <Button variant="soft" label={t('history.toBench')} onPress={() => openTab('Bench')} />
      </EmptyState>
    );
  }
  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      // On by default, which would keep a new entry out of sight above the old first one.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
    />
  );
}
