import { colord } from 'colord';
import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { formatHex, parseHexInput } from '../../../domain/color';

/**
 * The picker's state. `colorHex` is the result; `hsv` only positions the thumbs, because its rounded
 * components cannot represent every hex value. A drag changes `hsv` on the UI thread and calls
 * `selectHsv` once, on release.
 */
export function useColorSelection(initialHex) {
  const [colorHex, setColorHex] = useState(initialHex);
  const [hexInput, setHexInput] = useState(initialHex);
  const hsv = useSharedValue(colord(initialHex).toHsv());

  function changeHexInput(input) {
    setHexInput(input);
    const parsedHex = parseHexInput(input);
    if (!parsedHex) return;
    setColorHex(parsedHex);
    hsv.set(colord(parsedHex).toHsv());
  }

  const selectHsv = useCallback(
    (selectedHsv) => {
      hsv.set(selectedHsv);
      setColorHex(formatHex(selectedHsv));
      setHexInput(formatHex(selectedHsv));
    },
    [hsv],
  );

  const isInputValid = parseHexInput(hexInput) !== null;
  return { colorHex, hexInput, isInputValid, hsv, changeHexInput, selectHsv };
}
