import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MarketList } from './components/MarketList';
import { SearchField } from './components/SearchField';
import { SortSelector } from './components/SortSelector';
import { useSearchQuery } from './useSearchQuery';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CONTENT_COLUMN } from '../../theme/tokens';

export function MarketScreen() {
  const search = useSearchQuery();
  const [sort, setSort] = useState('newest');
  return (
    <Screen>
      <ScreenHeader title="Market" subtitle="Wheels that other people shared" />
      <View style={styles.controls}>
        <SearchField search={search} />
        <SortSelector selectedSort={sort} onSelect={setSort} />
      </View>
      {/* The key starts each list at its top. */}
      <MarketList key={`${sort}:${search.query}`} query={search.query} sort={sort} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { ...CONTENT_COLUMN, gap: 6, paddingBottom: 6 },
});
