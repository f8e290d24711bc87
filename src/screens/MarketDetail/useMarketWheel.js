import { useQuery } from '@tanstack/react-query';

import { MARKET_WHEEL_KEY, removeListedWheel, replaceListedWheel } from '../../store/marketCache';
import { useAppActions } from '../../store/StoreContext';

/** Returns `listedWheel` at once, then the server's current record, which also updates its card. */
export function useMarketWheel(listedWheel) {
  const { objectId } = listedWheel;
  const { fetchMarketWheel } = useAppActions();

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: [MARKET_WHEEL_KEY, objectId],
    async queryFn({ client }) {
      try {
        const marketWheel = await fetchMarketWheel(objectId);
        replaceListedWheel(client, marketWheel);
        return marketWheel;
      } catch (requestError) {
        if (requestError.kind === 'notFound') removeListedWheel(client, objectId);
        throw requestError;
      }
    },
    // The card is at least as recent as the record of an earlier visit.
    gcTime: 0,
  });

  const isRemoved = error?.kind === 'notFound';
  return {
    marketWheel: data ?? listedWheel,
    isRemoved,
    hasFailed: error !== null && !isRemoved,
    isFetching,
    reloadWheel: refetch,
  };
}
