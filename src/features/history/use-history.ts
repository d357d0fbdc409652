import { useIsFocused } from '@react-navigation/native';
import { type InfiniteData, keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { HistoryEntry } from '../../core/history/entry';
import type { HistoryFilter } from '../../core/history/history';
import { useApp } from '../../shell/app-context';

const flatten = ({ pages }: { pages: HistoryEntry[][] }) => pages.flat();

/** History, newest first, `limit` entries at a time. It follows every change while its screen is in view. */
export function useHistory(filter: HistoryFilter, limit: number) {
  const { history } = useApp();
  const inView = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: ['history', filter, limit],
    queryFn: ({ pageParam }) => history.list({ filter, limit, after: pageParam }),
    initialPageParam: undefined as HistoryEntry | undefined,
    getNextPageParam: (page) => page[limit - 1],
    select: flatten,
    placeholderData: keepPreviousData,
    enabled: inView,
  });
  const { refetch } = query;
  useEffect(() => {
    if (inView) return history.revision.subscribe(() => void refetch());
  }, [history, inView, refetch]);
  return query;
}

/** Deletes an entry and takes it off the lists, without waiting for all their pages to be read again. */
export function useRemoveEntry() {
  const { history } = useApp();
  const queries = useQueryClient();
  return async (id: string) => {
    await history.remove(id);
    queries.setQueriesData<InfiniteData<HistoryEntry[]>>(
      { queryKey: ['history'] },
      (list) => list && { ...list, pages: list.pages.map((page) => page.filter((entry) => entry.id !== id)) },
    );
  };
}
