import { DeleteWheelSheet } from './DeleteWheelSheet';
import { MarketMenuItems } from './MarketMenuItems';
import { MenuItem } from './MenuItem';
import { AppText } from '../../../components/AppText';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSheet } from '../../../components/sheet/SheetContext';
import { showToast } from '../../../components/Toast';
import {
  showWheelError,
  useWheelCommands,
  WHEEL_ERROR_MESSAGES,
} from '../../../components/useWheelCommands';
import { selectIsSpinning } from '../../../store/selectors';
import { useAppActions, useAppSelector } from '../../../store/StoreContext';
import { useTheme } from '../../../theme/ThemeProvider';

export function WheelMenuSheet({ wheel, isCurrent }) {
  const isSpinning = useAppSelector(selectIsSpinning);
  const { duplicateWheel, setCurrentWheel } = useAppActions();
  const { offerSpin, openInEditor } = useWheelCommands();
  const { closeSheet, openSheet } = useSheet();
  const { colors } = useTheme();

  function handleEdit() {
    closeSheet();
    openInEditor(wheel.id);
  }

  function handleDuplicate() {
    closeSheet();
    const { errorCode } = duplicateWheel(wheel.id);
    if (errorCode) showWheelError(errorCode);
    else showToast('Wheel duplicated');
  }

  function handleSetCurrent() {
    closeSheet();
    setCurrentWheel(wheel.id);
    offerSpin('Current wheel changed', wheel.id);
  }

  return (
    <Sheet title={wheel.name}>
      {isSpinning && (
        <AppText role="alert" variant="secondary" color={colors.warning}>
          {WHEEL_ERROR_MESSAGES.spinning}
        </AppText>
      )}
      <MenuItem icon="create-outline" label="Edit" disabled={isSpinning} onPress={handleEdit} />
      <MenuItem icon="copy-outline" label="Duplicate" onPress={handleDuplicate} />
      <MenuItem
        icon="checkmark-circle-outline"
        label="Set current"
        description={isCurrent ? 'Already your current wheel' : undefined}
        disabled={isCurrent || isSpinning}
        onPress={handleSetCurrent}
      />
      <MarketMenuItems wheel={wheel} />
      <MenuItem
        icon="trash-outline"
        label="Delete"
        isDestructive
        disabled={isSpinning}
        onPress={() => openSheet(<DeleteWheelSheet wheel={wheel} />)}
      />
    </Sheet>
  );
}
