import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, RADII } from '../theme/tokens';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
// Clears the tab bar, and the buttons at the bottom of a sheet.
const BOTTOM_CLEARANCE = 78;

let latestMessage = null;

/** Replaces the visible toast. `action` is an optional `{ label, onPress }`. */
export function showToast(message, { action, isError = false } = {}) {
  latestMessage = message;
  Toast.show({
    type: 'message',
    props: { message, action, isError },
    visibilityTime: action || isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast() {
  Toast.hide();
}

export function hideToastWithMessage(message) {
  if (latestMessage === message) hideToast();
}

function ToastCard({ isVisible, message, action, isError }) {
  const { colors } = useTheme();

  function handleActionPress() {
    hideToast();
    action.onPress();
  }

  // The library keeps a hidden toast mounted.
  return (
    <View aria-hidden={!isVisible} style={[CONTENT_COLUMN, !isVisible && styles.hidden]}>
      <View
        testID="toast"
        style={[
          styles.card,
          { backgroundColor: colors.text, boxShadow: `0 8px 24px ${colors.shadow}` },
        ]}
      >
        {isError && <Icon name="alert-circle" color={colors.base} />}
        <AppText variant="body" color={colors.base} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable aria-label={action.label} onPress={handleActionPress} style={styles.action}>
            <AppText color={colors.base}>{action.label}</AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const TOAST_TYPES = {
  message: ({ isVisible, props }) =>
    props.message ? <ToastCard isVisible={isVisible} {...props} /> : null,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_TYPES}
      type="message"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  hidden: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADII.card,
  },
  message: { flex: 1, paddingVertical: 12 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
