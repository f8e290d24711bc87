import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../src/components/AppText';

export function PanelSwitch({ label, value, onChange }) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 40, paddingHorizontal: 4 },
  label: { flex: 1 },
});
