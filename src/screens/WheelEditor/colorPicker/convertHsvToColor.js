import { interpolateColor } from 'react-native-reanimated';

const LINEAR_MIX = { gamma: 1 };

/** Returns a style color for h in [0, 360] and s, v in [0, 100]. colord cannot run in a worklet. */
export function convertHsvToColor({ h, s, v }) {
  'worklet';
  const pureHue = `hsl(${Math.round(h)}, 100%, 50%)`;
  const brightColor = interpolateColor(s, [0, 100], ['#FFFFFF', pureHue], 'RGB', LINEAR_MIX);
  return interpolateColor(v, [0, 100], ['#000000', brightColor], 'RGB', LINEAR_MIX);
}
