import { FlatList, StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet, SHEET_PADDING } from '../../../components/sheet/Sheet';
import { useSheet } from '../../../components/sheet/SheetContext';
import { Touchable } from '../../../components/Touchable';
import { useWheelCommands } from '../../../components/useWheelCommands';
import { describeWheel, WheelSummary } from '../../../components/wheel/WheelSummary';
import { selectCurrentWheel } from '../../../store/selectors';
import { useAppSelector } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeProvider';
import { RADII } from '../../../theme/tokens';

const ROW_PADDING = 10;

export function WheelSwitcherSheet() {
  const wheels = useAppSelector((state) => state.wheels);
  const currentWheel = useAppSelector(selectCurrentWheel);
  const { openNewWheel, openOnSpin } = useWheelCommands();
  const { closeSheet } = useSheet();
  const { colors } = useTheme();

  function startNewWheel() {
    closeSheet();
    openNewWheel();
  }

  const renderWheel = ({ item: wheel }) => (
    <Touchable
      aria-label={describeWheel(wheel)}
      aria-selected={wheel === currentWheel}
      onPress={() => openOnSpin(wheel.id)}
      style={[styles.row, wheel === currentWheel && { backgroundColor: colors.fill }]}
    >
      <WheelSummary wheel={wheel} />
      {wheel === currentWheel && <Icon name="checkmark-circle" size={24} />}
    </Touchable>
  );

  return (
    <Sheet
      title="Choose a wheel"
      hasList
      footer={<Button label="New wheel" icon="add" variant="secondary" onPress={startNewWheel} />}
    >
      <FlatList
        data={wheels}
        renderItem={renderWheel}
        windowSize={3}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SHEET_PADDING - ROW_PADDING },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: 8,
    borderRadius: RADII.card,
  },
});
