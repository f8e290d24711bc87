import { selectIsSpinning } from './selectors';
import { CLOCKWISE, createSpinRecord, normalizeDegrees, planSpin } from '../domain/spin';

/**
 * @typedef {object} SpinState
 * @property {'idle' | 'spinning' | 'revealing'} phase
 * @property {number} restDegrees Where the wheel rests, or will rest after the running spin.
 * @property {object} [wheel] The wheel that was spun, unless idle.
 * @property {{ id: string, finalDegrees: number, durationMs: number }} [plan] While spinning.
 * @property {object} [record] The result, while revealing.
 */

/** @type {SpinState} */
export const INITIAL_SPIN = { phase: 'idle', restDegrees: 0 };

/**
 * The state machine of the phone and the watch: idle → spinning → revealing → idle.
 * `getResultChanges(state, record)` returns the other state that a result changes.
 */
export function createSpinSlice(
  { getState, setState },
  { createId, getTimestamp, random },
  { source, selectWheelToSpin, getResultChanges },
) {
  return {
    spin: INITIAL_SPIN,

    startSpin({ startDegrees = getState().spin.restDegrees, direction = CLOCKWISE } = {}) {
      if (selectIsSpinning(getState())) return;
      const wheel = selectWheelToSpin(getState());
      const plan = {
        id: createId(),
        ...planSpin({ optionCount: wheel.options.length, startDegrees, direction, random }),
      };
      const restDegrees = normalizeDegrees(plan.finalDegrees);
      setState({ spin: { phase: 'spinning', restDegrees, wheel, plan } });
    },

    /** Records the result of the spin `planId`. Does nothing unless that spin is still running. */
    commitSpin(planId) {
      const state = getState();
      const { plan, restDegrees, wheel } = state.spin;
      if (!selectIsSpinning(state) || plan.id !== planId) return;
      const record = createSpinRecord({
        id: plan.id,
        wheel,
        finalDegrees: plan.finalDegrees,
        source,
        spunAt: getTimestamp(),
      });
      setState({
        spin: { phase: 'revealing', restDegrees, wheel, record },
        ...getResultChanges(state, record),
      });
    },

    /** Closes the result, and leaves the wheel at `restDegrees`. */
    restWheel(restDegrees = getState().spin.restDegrees) {
      if (selectIsSpinning(getState())) return;
      setState({ spin: { phase: 'idle', restDegrees } });
    },
  };
}
