import { selectAreEffectsOn, selectCurrentWheel, selectIsSpinning } from './selectors';
import { createSpinSlice } from './spinSlice';
import { prependRecord } from '../domain/history';
import { listOptionColors } from '../domain/wheel';

function getResultChanges(state, record) {
  const celebration = {
    id: record.id,
    resultHex: record.colorHex,
    wheelColors: listOptionColors(state.spin.wheel.options),
  };
  return {
    history: prependRecord(state.history, record),
    settings: { ...state.settings, themeColorHex: record.colorHex },
    celebration: selectAreEffectsOn(state) ? celebration : null,
  };
}

/** The spin on the phone, whose result enters History, tints the app and is celebrated. */
export function createPhoneSpinSlice(store, environment) {
  return {
    ...createSpinSlice(store, environment, {
      source: 'phone',
      selectWheelToSpin: selectCurrentWheel,
      getResultChanges,
    }),
    // The ring burst and confetti of the latest result. They outlast the reveal card.
    celebration: null,

    endCelebration(celebrationId) {
      const state = store.getState();
      // Nothing may re-render during a spin. Its landing replaces the celebration instead.
      if (selectIsSpinning(state) || state.celebration?.id !== celebrationId) return;
      store.setState({ celebration: null });
    },
  };
}
