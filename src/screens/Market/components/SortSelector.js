import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../theme/tokens';

const LABELS_BY_SORT = { newest: 'Newest', added: 'Most added' };

export function SortSelector({ selectedSort, onSelect }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {Object.entries(LABELS_BY_SORT).map(([sort, label]) => {
        const isSelected = sort === selectedSort;
        return (
          <Touchable
            key={sort}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(sort)}
            style={styles.button}
          >
            <View
              style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}
            >
              <AppText
                color={isSelected ? colors.base : colors.text}
                maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: { paddingHorizontal: 16, paddingVertical: 10, borderRadius: RADII.pill },
  label: { fontSize: 14 },
});
