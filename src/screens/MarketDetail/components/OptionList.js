import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { GroupedRow } from '../../../components/GroupedRow';
import { Swatch } from '../../../components/Swatch';
import { LARGE_TEXT_MAX_SCALE } from '../../../theme/tokens';

export function OptionList({ options }) {
  return options.map(({ label, colorHex }, index) => (
    <GroupedRow key={index} isFirst={index === 0} isLast={index === options.length - 1}>
      <View testID="market-option" accessible style={styles.row}>
        <Swatch colorHex={colorHex} size={28} />
        <AppText style={styles.label}>{label}</AppText>
        <AppText variant="secondary" isNumeric maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {colorHex}
        </AppText>
      </View>
    </GroupedRow>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, paddingVertical: 12 },
  label: { flex: 1 },
});
