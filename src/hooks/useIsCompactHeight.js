import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on short phones, where screens use tighter spacing. */
export function useIsCompactHeight() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
