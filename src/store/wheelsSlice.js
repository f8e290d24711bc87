import {
  selectCurrentWheel,
  selectIsAtWheelLimit,
  selectIsSpinning,
  selectWheel,
} from './selectors';
import { INITIAL_SPIN } from './spinSlice';
import {
  appendCopySuffix,
  createBuiltInWheel,
  createWheel,
  hasSameContent,
  replaceWheelContent,
} from '../domain/wheel';
import { isValidWheelContent } from '../domain/wheelValidation';

/**
 * An action that returns an `errorCode` has changed nothing.
 *
 * @typedef {{ wheel?: object, errorCode?: 'spinning' | 'wheelLimit' | 'invalidWheel' }} WheelResult
 */

export function createWheelsSlice({ getState, setState }, environment, builtInWheel) {
  /** @returns {WheelResult} */
  function addWheel(content, { sourceMarketId = null } = {}) {
    const { wheels } = getState();
    if (selectIsAtWheelLimit(getState())) return { errorCode: 'wheelLimit' };
    if (!isValidWheelContent(content)) return { errorCode: 'invalidWheel' };
    const wheel = { ...createWheel(content, environment), sourceMarketId };
    // The built-in wheel stays first. The newest follows it, so it shows without scrolling.
    setState({ wheels: [wheels[0], wheel, ...wheels.slice(1)] });
    return { wheel };
  }

  return {
    wheels: [builtInWheel],

    addWheel,

    /** @returns {WheelResult} */
    duplicateWheel(wheelId) {
      const { name, options } = selectWheel(getState(), wheelId);
      return addWheel({ name: appendCopySuffix(name), options });
    },

    /** @returns {WheelResult} */
    updateWheel(wheelId, content) {
      const state = getState();
      if (selectIsSpinning(state)) return { errorCode: 'spinning' };
      if (!isValidWheelContent(content)) return { errorCode: 'invalidWheel' };
      const storedWheel = selectWheel(state, wheelId);
      if (hasSameContent(storedWheel, content)) return { wheel: storedWheel };
      const wheel = replaceWheelContent(storedWheel, content, environment);
      setState({
        wheels: state.wheels.map((other) => (other === storedWheel ? wheel : other)),
        spin: storedWheel === selectCurrentWheel(state) ? INITIAL_SPIN : state.spin,
      });
      return { wheel };
    },

    /** @returns {WheelResult} */
    setCurrentWheel(wheelId) {
      const state = getState();
      if (selectIsSpinning(state)) return { errorCode: 'spinning' };
      if (selectCurrentWheel(state).id !== wheelId) {
        setState({ settings: { ...state.settings, currentWheelId: wheelId }, spin: INITIAL_SPIN });
      }
      return {};
    },

    /** @returns {WheelResult} */
    deleteWheel(wheelId) {
      const state = getState();
      if (selectIsSpinning(state)) return { errorCode: 'spinning' };
      const wheels = state.wheels.filter(({ id }) => id !== wheelId);
      if (!wheels.some((wheel) => wheel.isBuiltIn)) wheels.unshift(createBuiltInWheel(environment));
      if (selectCurrentWheel(state).id === wheelId) {
        const settings = { ...state.settings, currentWheelId: wheels[0].id };
        setState({ wheels, settings, spin: INITIAL_SPIN });
      } else {
        setState({ wheels });
      }
      return {};
    },
  };
}
