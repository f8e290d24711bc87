import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { CONTENT_COLUMN, LARGE_TEXT_MAX_SCALE } from '../theme/tokens';

/** The title of a tab. `children` is an optional trailing action. */
export function ScreenHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        <AppText variant="secondary" maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}>
          {subtitle}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingTop: 14,
    paddingBottom: 14,
  },
  titles: { flex: 1 },
});
