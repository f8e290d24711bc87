import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '../../../components/AppTextInput';
import { FieldMessage } from '../../../components/FieldMessage';
import { GroupedRow } from '../../../components/GroupedRow';
import { useSheet } from '../../../components/sheet/SheetContext';
import { Swatch } from '../../../components/Swatch';
import { SwipeToDelete } from '../../../components/SwipeToDelete';
import { Touchable } from '../../../components/Touchable';
import { MAX_OPTION_COUNT } from '../../../domain/wheel';
import { getLabelError, isDuplicateLabel } from '../../../domain/wheelValidation';
import { useTheme } from '../../../theme/ThemeProvider';
import { MIN_TOUCH_SIZE } from '../../../theme/tokens';
import { ColorPickerSheet } from '../colorPicker/ColorPickerSheet';
import { selectCanRemoveOption, useDraftActions, useDraftSelector } from '../draftStore';
import { useDraftField } from '../useDraftField';
import { DragHandle } from './DragHandle';

const DUPLICATE_WARNING = 'Another option has this label';
const FINAL_FIELD_PROPS = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' };

function OptionFields({ option, index, onFocusChange }) {
  const { colors } = useTheme();
  const { openSheet } = useSheet();
  const { setColor, setLabel } = useDraftActions();
  const { inputProps, isValidated } = useDraftField(option.id, onFocusChange);
  const isDuplicate = useDraftSelector(({ options }) => isDuplicateLabel(option, options));
  const error = isValidated ? getLabelError(option.label) : null;
  const message = error ?? (isDuplicate ? DUPLICATE_WARNING : undefined);

  function openColorPicker() {
    openSheet(
      <ColorPickerSheet
        initialHex={option.colorHex}
        onConfirm={(colorHex) => setColor(option.id, colorHex)}
      />,
    );
  }

  return (
    <>
      <Touchable
        aria-label={`Color of option ${index + 1}`}
        aria-valuetext={option.colorHex}
        onPress={openColorPicker}
        style={styles.colorButton}
      >
        <Swatch colorHex={option.colorHex} size={32} />
      </Touchable>
      <View style={styles.label}>
        <AppTextInput
          {...inputProps}
          {...(index === MAX_OPTION_COUNT - 1 && FINAL_FIELD_PROPS)}
          aria-label={`Option ${index + 1}`}
          accessibilityHint={message}
          placeholder={`Option ${index + 1}`}
          value={option.label}
          onChangeText={(label) => setLabel(option.id, label)}
          style={[styles.input, option.label !== '' && styles.filledInput]}
        />
        {message && (
          <FieldMessage message={message} color={error ? colors.error : colors.warning} />
        )}
      </View>
    </>
  );
}

export const OptionRow = memo(function OptionRow({ optionId, index, isLast, onFocusChange }) {
  const option = useDraftSelector(({ options }) => options.find(({ id }) => id === optionId));
  const canRemove = useDraftSelector(selectCanRemoveOption);
  const { removeOption } = useDraftActions();
  return (
    <GroupedRow isFirst={index === 0} isLast={isLast}>
      <SwipeToDelete label="Remove" isEnabled={canRemove} onDelete={() => removeOption(optionId)}>
        <View testID="option-row" style={styles.row}>
          <OptionFields option={option} index={index} onFocusChange={onFocusChange} />
          <DragHandle optionId={optionId} index={index} isLast={isLast} canRemove={canRemove} />
        </View>
      </SwipeToDelete>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: 54 },
  colorButton: { width: 60, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1, justifyContent: 'center' },
  input: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE },
  filledInput: { fontWeight: '600' },
});
