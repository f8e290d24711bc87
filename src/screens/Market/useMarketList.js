import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { getNextSkip, listDistinctWheels, MARKET_LIST_KEY } from '../../store/marketCache';
import { useAppActions } from '../../store/StoreContext';

const STALE_TIME_MS = 60_000;

/** Each `query` and `sort` has its own cache entry, so a late response cannot replace another. */
export function useMarketList(query, sort) {
  const queryClient = useQueryClient();
  const { fetchMarketPage } = useAppActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = [MARKET_LIST_KEY, query, sort];

  const request = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchMarketPage({ query, sort, skip: pageParam, signal }),
    initialPageParam: 0,
    getNextPageParam: getNextSkip,
    // Returning to the screen reloads a list that is stale or has failed.
    subscribed: useIsFocused(),
    staleTime: STALE_TIME_MS,
  });
  const wheels = useMemo(() => listDistinctWheels(request.data?.pages ?? []), [request.data]);

  async function refreshList() {
    setIsRefreshing(true);
    // A refetch requests every cached page, so only the first is kept.
    queryClient.setQueryData(
      queryKey,
      (list) => list && { pages: list.pages.slice(0, 1), pageParams: [0] },
    );
    await request.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage() {
    if (request.hasNextPage && !request.isFetchingNextPage) request.fetchNextPage();
  }

  return {
    wheels,
    isLoading: request.isPending,
    isFetching: request.isFetching,
    isRefreshing,
    isLoadingNextPage: request.isFetchingNextPage,
    hasFailed: request.isLoadingError || request.isRefetchError,
    hasNextPageFailed: request.isFetchNextPageError,
    loadNextPage,
    refreshList,
    retryRequest: request.refetch,
  };
}
