import { selectAreEffectsOn, selectCurrentWheel, selectIsSpinning } from './selectors';
import { prependRecord } from '../domain/history';
import { CLOCKWISE, createSpinRecord, normalizeDegrees, planSpin } from '../domain/spin';
import { listOptionColors } from '../domain/wheel';

/**
 * The spin state machine: idle → spinning → revealing → idle.
 *
 * @typedef {object} SpinState
 * @property {'idle' | 'spinning' | 'revealing'} phase
 * @property {number} restDegrees Where the wheel rests, or will rest after the running spin.
 * @property {{ id: string, finalDegrees: number, durationMs: number }} [plan] While spinning.
 * @property {object} [record] The result, while revealing.
 */

/** @type {SpinState} */
export const INITIAL_SPIN = { phase: 'idle', restDegrees: 0 };

export function createSpinSlice({ getState, setState }, { createId, getTimestamp, random }) {
  return {
    spin: INITIAL_SPIN,
    // The ring burst and confetti of the latest result. They outlast the reveal card.
    celebration: null,

    startSpin({ startDegrees = getState().spin.restDegrees, direction = CLOCKWISE } = {}) {
      const state = getState();
      if (selectIsSpinning(state)) return;
      const optionCount = selectCurrentWheel(state).options.length;
      const plan = {
        id: createId(),
        ...planSpin({ optionCount, startDegrees, direction, random }),
      };
      setState({
        spin: { phase: 'spinning', restDegrees: normalizeDegrees(plan.finalDegrees), plan },
      });
    },

    /** Records the result of the spin `planId`. Does nothing unless that spin is still running. */
    commitSpin(planId) {
      const state = getState();
      const { plan, restDegrees } = state.spin;
      if (!selectIsSpinning(state) || plan.id !== planId) return;
      const wheel = selectCurrentWheel(state);
      const record = createSpinRecord({
        id: plan.id,
        wheel,
        finalDegrees: plan.finalDegrees,
        source: 'phone',
        spunAt: getTimestamp(),
      });
      const celebration = {
        id: record.id,
        resultHex: record.colorHex,
        wheelColors: listOptionColors(wheel.options),
      };
      setState({
        spin: { phase: 'revealing', restDegrees, record },
        history: prependRecord(state.history, record),
        settings: { ...state.settings, themeColorHex: record.colorHex },
        celebration: selectAreEffectsOn(state) ? celebration : null,
      });
    },

    /** Closes the reveal card, and leaves the wheel at `restDegrees`. */
    restWheel(restDegrees = getState().spin.restDegrees) {
      if (selectIsSpinning(getState())) return;
      setState({ spin: { phase: 'idle', restDegrees } });
    },

    endCelebration(celebrationId) {
      const state = getState();
      // Nothing may re-render during a spin. Its landing replaces the celebration instead.
      if (selectIsSpinning(state) || state.celebration?.id !== celebrationId) return;
      setState({ celebration: null });
    },
  };
}
