import { StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { useSheet } from './SheetContext';

/** A sheet's footer: a button that closes the sheet, and a Button made from `confirmProps`. */
export function SheetActions({ cancelLabel = 'Cancel', ...confirmProps }) {
  const { closeSheet } = useSheet();
  return (
    <View style={styles.row}>
      <Button
        // A request that was sent cannot be canceled.
        label={confirmProps.isBusy ? 'Close' : cancelLabel}
        variant="secondary"
        onPress={closeSheet}
        style={styles.button}
      />
      <Button {...confirmProps} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
