// Controls for the operating system's state and events.
import { act, render } from '@testing-library/react-native/pure';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { ReducedMotionConfig, ReduceMotion } from 'react-native-reanimated';
import { create } from 'zustand';

export const useSystemSettings = create(() => ({ colorScheme: 'light', uses24hourClock: false }));

const appStateListeners = new Set();
const backListeners = new Set();

function collectListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function resetSystem() {
  useSystemSettings.setState(useSystemSettings.getInitialState());
  AppState.currentState = 'active';
  collectListeners(AppState, appStateListeners);
  collectListeners(BackHandler, backListeners);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
}

export function changeSystemSettings(changes) {
  act(() => useSystemSettings.setState(changes));
}

/** Takes effect at the next launch. */
export function enableReduceMotion() {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  // Reanimated reads the system setting once, at import, and warns about this override.
  console.warn.mockImplementationOnce(() => {});
  render(<ReducedMotionConfig mode={ReduceMotion.Always} />);
}

export async function changeAppState(appState) {
  AppState.currentState = appState;
  await act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

/** As on Android, the newest listener runs first, and one that returns true ends the event. */
export async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}
