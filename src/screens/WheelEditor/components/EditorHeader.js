import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { BackButton } from '../../../components/BackButton';
import { Button } from '../../../components/Button';
import { CONTENT_COLUMN } from '../../../theme/tokens';

export function EditorHeader({ title, onSave }) {
  return (
    <View style={styles.header}>
      <View style={styles.leading}>
        <BackButton />
      </View>
      <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.trailing}>
        <Button label="Save" size="compact" onPress={onSave} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN, flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
  leading: { flex: 1 },
  title: { fontSize: 17 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
