import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/ThemeProvider';
import { useDraftActions } from '../draftStore';

/** Starts a drag. For screen readers it also carries the row's move and remove actions. */
export function DragHandle({ optionId, index, isLast, canRemove }) {
  const { colors } = useTheme();
  const { moveOption, removeOption } = useDraftActions();
  const startDrag = useReorderableDrag();

  const actions = [
    index > 0 && { name: 'moveUp', label: 'Move up' },
    !isLast && { name: 'moveDown', label: 'Move down' },
    canRemove && { name: 'remove', label: 'Remove' },
  ].filter(Boolean);

  function handleAction({ nativeEvent: { actionName } }) {
    if (actionName === 'moveUp') moveOption(index, index - 1);
    if (actionName === 'moveDown') moveOption(index, index + 1);
    if (actionName === 'remove') removeOption(optionId);
  }

  return (
    <Pressable
      role="button"
      aria-label={`Reorder option ${index + 1}`}
      accessibilityActions={actions}
      onAccessibilityAction={handleAction}
      // Unlike onPressIn, this cannot run after the release, which would leave the row lifted.
      onLongPress={startDrag}
      delayLongPress={10}
      style={styles.handle}
    >
      <Icon name="reorder-three-outline" size={26} color={colors.placeholderText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: 52, alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
});
