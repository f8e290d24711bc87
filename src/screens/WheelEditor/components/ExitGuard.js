import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { ConfirmSheet } from '../../../components/sheet/ConfirmSheet';
import { useSheet } from '../../../components/sheet/SheetContext';
import { selectHasUnsavedChanges, useDraftSelector } from '../draftStore';

/**
 * Leaves the editor after a save, and asks before any exit that would lose changes: the header
 * button, Android Back and the iOS edge swipe. As a component, it re-renders without the editor.
 */
export function ExitGuard() {
  const navigation = useNavigation();
  const { openSheet } = useSheet();
  const hasUnsavedChanges = useDraftSelector(selectHasUnsavedChanges);
  const isSaved = useDraftSelector((draft) => draft.isSaved);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    openSheet(
      <ConfirmSheet
        title="Discard changes?"
        message="Your changes to this wheel haven’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(data.action)}
      />,
    );
  });

  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'MyWheels' });
  }, [isSaved, navigation]);

  return null;
}
