import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

export function SectionLabel({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {detail && (
        <AppText variant="section" isNumeric>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 4, paddingTop: 18, paddingBottom: 8 },
  title: { flex: 1 },
});
