import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddWheelButton } from './components/AddWheelButton';
import { OptionList } from './components/OptionList';
import { UnpublishButton } from './components/UnpublishButton';
import { useMarketWheel } from './useMarketWheel';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ConnectionBanner } from '../../components/market/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { Wheel } from '../../components/wheel/Wheel';
import { formatCount } from '../../domain/text';
import { useIsCompactHeight } from '../../hooks/useIsCompactHeight';
import { CONTENT_COLUMN } from '../../theme/tokens';

export function MarketDetailScreen({ navigation, route }) {
  const { marketWheel, isRemoved, hasFailed, isFetching, reloadWheel } = useMarketWheel(
    route.params.marketWheel,
  );
  const { name, options, addCount, isOwner } = marketWheel;
  const insets = useSafeAreaInsets();
  const wheelSize = useIsCompactHeight() ? 200 : 256;

  if (isRemoved) {
    return (
      <Screen>
        <StackHeader title="Market" />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="eye-off-outline"
            title="This wheel was removed"
            message={`“${name}” is no longer in the Market.`}
            action={{ label: 'Back to Market', onPress: () => navigation.goBack() }}
          />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <StackHeader title={isOwner ? 'Your wheel' : 'Market'} />
      <ScrollView contentContainerStyle={styles.content}>
        {hasFailed && <ConnectionBanner isRetrying={isFetching} onRetry={reloadWheel} />}
        <View style={styles.summary}>
          <Wheel options={options} size={wheelSize} />
          <AppText role="heading" variant="title" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="secondary" isNumeric style={styles.counts}>
            {`${formatCount(options.length, 'option')} · Added ${formatCount(addCount, 'time')}`}
          </AppText>
        </View>
        <OptionList options={options} />
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {isOwner ? (
          <UnpublishButton marketWheel={marketWheel} />
        ) : (
          <AddWheelButton marketWheel={marketWheel} onCounted={reloadWheel} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 4 },
  summary: { alignItems: 'center', gap: 2, paddingBottom: 16 },
  name: { alignSelf: 'stretch', marginTop: 16, fontSize: 24, textAlign: 'center' },
  counts: { textAlign: 'center' },
  footer: { ...CONTENT_COLUMN, paddingTop: 10, paddingBottom: 14 },
});
