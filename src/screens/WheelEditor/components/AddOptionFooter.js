import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { MAX_OPTION_COUNT, MIN_OPTION_COUNT } from '../../../domain/wheel';
import {
  selectCanAddOption,
  selectCanRemoveOption,
  useDraftActions,
  useDraftSelector,
} from '../draftStore';

function selectHint(draft) {
  if (!selectCanAddOption(draft))
    return `A wheel holds up to ${MAX_OPTION_COUNT} options. Swipe one to remove it.`;
  if (!selectCanRemoveOption(draft)) return `A wheel needs at least ${MIN_OPTION_COUNT} options.`;
  return 'Swipe an option to remove it.';
}

export function AddOptionFooter() {
  const canAdd = useDraftSelector(selectCanAddOption);
  const hint = useDraftSelector(selectHint);
  const { addOption } = useDraftActions();
  return (
    <View style={styles.footer}>
      <Button
        label="Add option"
        icon="add"
        variant="surface"
        disabled={!canAdd}
        onPress={addOption}
      />
      <AppText variant="secondary" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingTop: 10 },
  hint: { textAlign: 'center' },
});
