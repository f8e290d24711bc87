import { useEffect } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { SheetDragContext, useSheet } from './SheetContext';
import { useTheme } from '../../theme/ThemeProvider';
import { CONTENT_COLUMN, RADII } from '../../theme/tokens';

const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

function useAndroidBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}

/** The backdrop and the sliding panel. Calls `onClosed` once the panel has slid out. */
export function SheetOverlay({ sheetId, isOpen, onClosed, children }) {
  const { colors } = useTheme();
  const { closeSheet } = useSheet();
  const insets = useSafeAreaInsets();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useAndroidBack(isOpen, closeSheet);
  useEffect(() => {
    if (isOpen) dragOffset.set(0);
    openProgress.set(
      withTiming(isOpen ? 1 : 0, SLIDE_TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onClosed);
      }),
    );
  }, [isOpen, onClosed, openProgress, dragOffset]);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - openProgress.get()) * 100}%` },
      { translateY: dragOffset.get() },
    ],
  }));

  return (
    // While it closes, the overlay absorbs touches: a double tap on a button acts once.
    <View style={[styles.overlay, !isOpen && styles.closing]}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={closeSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.panelArea, { paddingTop: insets.top + 12 }]}
      >
        <Animated.View
          role="dialog"
          onAccessibilityEscape={closeSheet}
          style={[
            styles.panel,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + 14 },
            panelStyle,
          ]}
        >
          <SheetDragContext key={sheetId} value={dragOffset}>
            {children}
          </SheetDragContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closing: { pointerEvents: 'box-only' },
  backdrop: { flex: 1 },
  panelArea: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
