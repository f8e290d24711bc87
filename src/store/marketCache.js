// The cache of market responses. It is in memory only, apart from the app store.
import { QueryClient } from '@tanstack/react-query';

export const MARKET_LIST_KEY = 'marketList';
export const MARKET_WHEEL_KEY = 'marketWheel';

export function createQueryClient() {
  // A failure shows at once, with Retry: requests neither repeat nor wait for a connection.
  const requestOptions = { retry: false, networkMode: 'always' };
  return new QueryClient({
    defaultOptions: { queries: requestOptions, mutations: requestOptions },
  });
}

/** Returns the wheels of `pages` once each. Pages overlap when a wheel is published between them. */
export function listDistinctWheels(pages) {
  const wheels = pages.flatMap(({ items }) => items);
  return [...new Map(wheels.map((wheel) => [wheel.objectId, wheel])).values()];
}

/** Returns the `skip` of the page after `pages`, or undefined at the end of the list. */
export function getNextSkip(lastPage, pages) {
  const loadedCount = pages.flatMap(({ items }) => items).length;
  return lastPage.items.length > 0 && loadedCount < lastPage.total ? loadedCount : undefined;
}

function updateListedItems(queryClient, updateItems) {
  queryClient.setQueriesData({ queryKey: [MARKET_LIST_KEY] }, (list) => {
    if (!list) return undefined;
    const pages = list.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    return { ...list, pages };
  });
}

export function replaceListedWheel(queryClient, marketWheel) {
  updateListedItems(queryClient, (items) =>
    items.map((item) => (item.objectId === marketWheel.objectId ? marketWheel : item)),
  );
}

export function removeListedWheel(queryClient, marketId) {
  updateListedItems(queryClient, (items) => items.filter((item) => item.objectId !== marketId));
}
