import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { WheelRow } from './components/WheelRow';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWheelCommands } from '../../components/useWheelCommands';
import { formatCount } from '../../domain/text';
import { selectCurrentWheel } from '../../store/selectors';
import { useAppSelector } from '../../store/StoreContext';
import { CONTENT_COLUMN } from '../../theme/tokens';

function FirstWheelHint() {
  return (
    <EmptyState
      icon="color-wand-outline"
      title="Make one of your own"
      message="Dinner, chores, movie night: tap New wheel and let it decide."
    />
  );
}

export function MyWheelsScreen() {
  const wheels = useAppSelector((state) => state.wheels);
  const currentWheel = useAppSelector(selectCurrentWheel);
  const { openNewWheel } = useWheelCommands();
  return (
    <Screen>
      <ScreenHeader title="My Wheels" subtitle={formatCount(wheels.length, 'wheel')}>
        <Button label="New wheel" icon="add" size="compact" onPress={openNewWheel} />
      </ScreenHeader>
      <Animated.FlatList
        data={wheels}
        renderItem={({ item }) => <WheelRow wheel={item} isCurrent={item === currentWheel} />}
        itemLayoutAnimation={LinearTransition}
        initialNumToRender={8}
        maxToRenderPerBatch={3}
        windowSize={3}
        contentContainerStyle={styles.list}
        ListFooterComponent={wheels.length === 1 ? FirstWheelHint : null}
        ListFooterComponentStyle={styles.footer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...CONTENT_COLUMN, flexGrow: 1, paddingBottom: 6 },
  footer: { flexGrow: 1 },
});
