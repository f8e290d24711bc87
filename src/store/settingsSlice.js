import { addRecentColor, DEFAULT_ACCENT_HEX } from '../domain/color';

export function createSettingsSlice({ getState, setState }, { createId }, builtInWheel) {
  function updateSettings(changes) {
    setState(({ settings }) => ({ settings: { ...settings, ...changes } }));
  }

  return {
    settings: {
      currentWheelId: builtInWheel.id,
      themeSync: true,
      effects: null,
      haptics: true,
      recentColors: [],
      themeColorHex: DEFAULT_ACCENT_HEX,
      publisherId: createId(),
    },
    isReduceMotionOn: false,

    updateSettings,

    pushRecentColor(colorHex) {
      updateSettings({ recentColors: addRecentColor(getState().settings.recentColors, colorHex) });
    },

    setReduceMotion(isReduceMotionOn) {
      setState({ isReduceMotionOn });
    },
  };
}
