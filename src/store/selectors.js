import { DEFAULT_ACCENT_HEX } from '../domain/color';
import { MAX_WHEEL_COUNT } from '../domain/wheel';

export function selectWheel(state, wheelId) {
  return state.wheels.find(({ id }) => id === wheelId);
}

export function selectCurrentWheel(state) {
  return (
    selectWheel(state, state.settings.currentWheelId) ??
    state.wheels.find((wheel) => wheel.isBuiltIn)
  );
}

export function selectIsSpinning(state) {
  return state.spin.phase === 'spinning';
}

export function selectIsAtWheelLimit(state) {
  return state.wheels.length >= MAX_WHEEL_COUNT;
}

export function selectAccentHex({ settings }) {
  return settings.themeSync ? settings.themeColorHex : DEFAULT_ACCENT_HEX;
}

export function selectAreEffectsOn(state) {
  return state.settings.effects ?? !state.isReduceMotionOn;
}
