import { useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext } from './SheetContext';
import { SheetOverlay } from './SheetOverlay';

/**
 * Shows one sheet at a time over `children`. It uses no native Modal, so toasts, gestures and
 * keyboard events work as on any screen, and one sheet can replace another on iOS.
 */
export function SheetHost({ children }) {
  const [sheet, setSheet] = useState(null);
  const lastSheetId = useRef(0);

  const controls = useMemo(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        lastSheetId.current += 1;
        setSheet({ id: lastSheetId.current, element, isOpen: true });
      },
      closeSheet() {
        Keyboard.dismiss();
        setSheet((current) => current && { ...current, isOpen: false });
      },
    }),
    [],
  );
  const unmountClosedSheet = useCallback(() => {
    setSheet((current) => (current?.isOpen ? current : null));
  }, []);

  return (
    <SheetContext value={controls}>
      {/* Without collapsable={false}, a change of aria-hidden reparents the native screens. */}
      <View aria-hidden={Boolean(sheet?.isOpen)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {sheet && (
        <SheetOverlay sheetId={sheet.id} isOpen={sheet.isOpen} onClosed={unmountClosedSheet}>
          {sheet.element}
        </SheetOverlay>
      )}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
