import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';

import { MAX_WHEEL_COUNT } from '../domain/wheel';
import { selectIsAtWheelLimit, selectIsSpinning } from '../store/selectors';
import { useAppStore } from '../store/StoreContext';
import { useSheet } from './sheet/SheetContext';
import { hideToast, showToast } from './Toast';

export const WHEEL_ERROR_MESSAGES = {
  spinning: 'Wait for the spin to finish',
  wheelLimit: `Wheel limit reached (${MAX_WHEEL_COUNT})`,
  invalidWheel: 'This wheel’s name or options aren’t valid',
};

/** @param {import('../store/wheelsSlice').WheelResult['errorCode']} errorCode */
export function showWheelError(errorCode) {
  showToast(WHEEL_ERROR_MESSAGES[errorCode], { isError: true });
}

/** Commands that open a wheel on another screen, or tell the user why they cannot. */
export function useWheelCommands() {
  // The container, not the screen's navigation: a toast outlives the screen that showed it.
  const navigation = useContext(NavigationContainerRefContext);
  const { closeSheet } = useSheet();
  const store = useAppStore();
  return useMemo(() => {
    function openNewWheel() {
      if (selectIsAtWheelLimit(store.getState())) showWheelError('wheelLimit');
      else navigateToEditor(null);
    }

    function openInEditor(wheelId) {
      if (selectIsSpinning(store.getState())) showWheelError('spinning');
      else navigateToEditor(wheelId);
    }

    function navigateToEditor(wheelId) {
      // A toast would cover the form, and its action would leave it.
      hideToast();
      navigation.navigate('WheelEditor', { wheelId });
    }

    function openOnSpin(wheelId) {
      const { errorCode } = store.getState().setCurrentWheel(wheelId);
      if (errorCode) {
        showWheelError(errorCode);
        return;
      }
      closeSheet();
      navigation.navigate('Tabs', { screen: 'Spin' }, { pop: true });
    }

    /** Shows `message` in a toast whose action opens the wheel on Spin. */
    function offerSpin(message, wheelId) {
      showToast(message, { action: { label: 'Spin it', onPress: () => openOnSpin(wheelId) } });
    }

    return { offerSpin, openInEditor, openNewWheel, openOnSpin };
  }, [closeSheet, navigation, store]);
}
