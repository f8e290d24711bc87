import { useRef, useState } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useTheme } from '../theme/ThemeProvider';
import { LARGE_TEXT_MAX_SCALE } from '../theme/tokens';

/**
 * Reveals a delete button at the trailing edge. Screen readers cannot swipe, so `children` must
 * offer the same command as an accessibility action.
 */
export function SwipeToDelete({ label = 'Delete', isEnabled = true, onDelete, children }) {
  const { colors } = useTheme();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    swipeableRef.current.close();
    onDelete();
  }

  const renderButton = () => (
    <Touchable
      aria-label={label}
      aria-hidden={!isOpen}
      focusable={isOpen}
      disabled={!isEnabled}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors.danger }]}
    >
      <Icon name="trash-outline" color={colors.onDanger} />
      <AppText
        variant="caption"
        color={colors.onDanger}
        maxFontSizeMultiplier={LARGE_TEXT_MAX_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={I18nManager.isRTL ? renderButton : undefined}
      renderRightActions={I18nManager.isRTL ? undefined : renderButton}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  button: { width: 84, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
