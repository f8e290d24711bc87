import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/text';
import { AppText } from '../AppText';
import { WheelThumbnail } from './WheelThumbnail';

export function describeWheel({ name, options }) {
  return `${name}, ${formatCount(options.length, 'option')}`;
}

/** A wheel's thumbnail, name and option count. `children` are badges that follow the count. */
export function WheelSummary({ wheel, children }) {
  return (
    <View style={styles.summary}>
      <WheelThumbnail options={wheel.options} size={52} />
      <View style={styles.texts}>
        <AppText numberOfLines={2}>{wheel.name}</AppText>
        <View style={styles.details}>
          <AppText variant="secondary">{formatCount(wheel.options.length, 'option')}</AppText>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1, gap: 3 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
  },
});
