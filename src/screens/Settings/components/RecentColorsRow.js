import { StyleSheet, View } from 'react-native';

import { SettingRow } from './SettingRow';
import { Swatch } from '../../../components/Swatch';
import { showToast } from '../../../components/Toast';
import { useAppActions, useAppSelector } from '../../../store/StoreContext';

const PREVIEW_COLOR_COUNT = 3;

export function RecentColorsRow() {
  const recentColors = useAppSelector((state) => state.settings.recentColors);
  const { updateSettings } = useAppActions();
  const isEmpty = recentColors.length === 0;

  function clearWithUndo() {
    updateSettings({ recentColors: [] });
    showToast('Recent colors cleared', {
      action: { label: 'Undo', onPress: () => updateSettings({ recentColors }) },
    });
  }

  return (
    <SettingRow
      isFirst
      icon="color-fill-outline"
      title="Clear recent colors"
      description={isEmpty ? 'Nothing to clear' : undefined}
      onPress={isEmpty ? undefined : clearWithUndo}
    >
      <View style={styles.swatches}>
        {recentColors.slice(0, PREVIEW_COLOR_COUNT).map((colorHex) => (
          <Swatch key={colorHex} colorHex={colorHex} size={16} />
        ))}
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', gap: 3 },
});
