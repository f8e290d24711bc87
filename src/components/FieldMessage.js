import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** An error or a warning, directly under its input. */
export function FieldMessage({ message, color }) {
  return (
    <AppText
      role="alert"
      aria-live="polite"
      variant="secondary"
      color={color}
      style={styles.message}
    >
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The negative margin takes back the space that the input's touch target leaves under its text.
  message: { marginTop: -11, paddingBottom: 8, fontSize: 13, pointerEvents: 'none' },
});
