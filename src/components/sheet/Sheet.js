import { useContext, useEffect, useMemo } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTheme } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { SheetDragContext, useSheet } from './SheetContext';

export const SHEET_PADDING = 20;

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 700;

function useDragToClose() {
  const { closeSheet } = useSheet();
  const dragOffset = useContext(SheetDragContext);
  return useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
          if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(closeSheet);
          else dragOffset.set(withTiming(0));
        }),
    [closeSheet, dragOffset],
  );
}

/**
 * The content of a sheet: a draggable title, a scrolling body and a fixed `footer`. Set `hasList`
 * if `children` is a list that scrolls itself.
 */
export function Sheet({ title, footer, hasList = false, children }) {
  const { colors } = useTheme();
  const dragGesture = useDragToClose();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View style={styles.header}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </View>
      </GestureDetector>
      {hasList ? (
        children
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingHorizontal: SHEET_PADDING, paddingVertical: 10 },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2 },
  body: { paddingHorizontal: SHEET_PADDING },
  footer: { paddingHorizontal: SHEET_PADDING, paddingTop: 16 },
});
