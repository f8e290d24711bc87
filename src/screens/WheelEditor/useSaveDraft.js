import { AccessibilityInfo, Keyboard } from 'react-native';

import { selectFirstInvalidFieldId } from './draftStore';
import { showWheelError, useWheelCommands } from '../../components/useWheelCommands';
import { useAppActions } from '../../store/StoreContext';

/** Returns the Save command. `wheelId` is null for a new wheel. */
export function useSaveDraft(draftStore, wheelId) {
  const { addWheel, updateWheel } = useAppActions();
  const { offerSpin } = useWheelCommands();

  return function saveDraft() {
    const draft = draftStore.getState();
    if (draft.isSaved) return;

    const invalidFieldId = selectFirstInvalidFieldId(draft);
    if (invalidFieldId) {
      draft.validateAllFields();
      draft.requestFocus(invalidFieldId);
      AccessibilityInfo.announceForAccessibility('Not saved. Check this field.');
      return;
    }

    const { wheel, errorCode } = wheelId ? updateWheel(wheelId, draft) : addWheel(draft);
    if (errorCode) {
      showWheelError(errorCode);
      return;
    }
    Keyboard.dismiss();
    draft.markSaved();
    offerSpin('Wheel saved', wheel.id);
  };
}
