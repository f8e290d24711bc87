import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android sends only the "did" events.
const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', default: 'keyboardDidShow' });
const HIDE_EVENT = Platform.select({ ios: 'keyboardWillHide', default: 'keyboardDidHide' });

/** Starts as false, because opening a sheet dismisses the keyboard. */
export function useIsKeyboardVisible() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, () => setIsVisible(true)),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
