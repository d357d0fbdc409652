import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { HistoryEntry } from '../../core/history/entry';
import type { HistoryFilter } from '../../core/history/history';
import { useApp } from '../../shell/app-context';

const flatten = ({ pages }: { pages: HistoryEntry[][] }) => pages.flat();

/** History, newest first, `limit` entries at a time. It follows every change. */
export function useHistory(filter: HistoryFilter, limit: number) {
  const { history } = useApp();
  const query = useInfiniteQuery({
    queryKey: ['history', filter, limit],
    queryFn: ({ pageParam }) => history.list({ filter, limit, after: pageParam }),
    initialPageParam: undefined as HistoryEntry | undefined,
    getNextPageParam: (page) => page[limit - 1],
    select: flatten,
    placeholderData: keepPreviousData,
  });
  const { refetch } = query;
  useEffect(() => history.revision.subscribe(() => void refetch()), [history, refetch]);
  return query;
}
