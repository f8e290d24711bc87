import { memo } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';

import { CARD_ROW } from './CardFrame';
import { MarketCard } from './MarketCard';
import { SkeletonGrid } from './SkeletonGrid';
import { EmptyState } from '../../../components/EmptyState';
import { ConnectionBanner } from '../../../components/market/ConnectionBanner';
import { useTheme } from '../../../theme/ThemeProvider';
import { CONTENT_COLUMN } from '../../../theme/tokens';
import { useMarketList } from '../useMarketList';

function ListPlaceholder({ list, query }) {
  if (list.isLoading) return <SkeletonGrid cardCount={8} />;
  if (list.hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Your wheels still work"
        message="Spinning, editing and history never need a connection."
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No wheels found"
      message={
        query
          ? 'Try another word, or make that wheel yourself and share it.'
          : 'Be the first: publish one from its menu in My Wheels.'
      }
    />
  );
}

function ListFooter({ list }) {
  if (list.isLoadingNextPage) return <SkeletonGrid cardCount={2} />;
  return list.hasNextPageFailed && <ConnectionBanner onRetry={list.loadNextPage} />;
}

export const MarketList = memo(function MarketList({ query, sort }) {
  const { colors } = useTheme();
  const list = useMarketList(query, sort);
  return (
    <FlatList
      testID="market-list"
      data={list.wheels}
      keyExtractor={({ objectId }) => objectId}
      renderItem={({ item }) => <MarketCard marketWheel={item} />}
      numColumns={2}
      columnWrapperStyle={CARD_ROW}
      initialNumToRender={3}
      maxToRenderPerBatch={1}
      windowSize={5}
      // The footer's height changes with each attempt, which would report the end again.
      onEndReached={list.hasNextPageFailed ? undefined : list.loadNextPage}
      onEndReachedThreshold={1.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refreshList}
          tintColor={colors.text}
          colors={[colors.text]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        list.hasFailed ? (
          <ConnectionBanner isRetrying={list.isFetching} onRetry={list.retryRequest} />
        ) : null
      }
      ListEmptyComponent={<ListPlaceholder list={list} query={query} />}
      ListFooterComponent={<ListFooter list={list} />}
    />
  );
});

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flexGrow: 1, paddingVertical: 2 },
});
