import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { Button } from '../../../components/Button';
import { showWheelError, useWheelCommands } from '../../../components/useWheelCommands';
import { useAppActions } from '../../../store/StoreContext';

/** Imports `marketWheel` once. The add count follows in the background, and may fail silently. */
export function AddWheelButton({ marketWheel, onCounted }) {
  const { importWheel, incrementAddCount } = useAppActions();
  const { offerSpin } = useWheelCommands();
  // A ref, because the second press of a double tap can precede the next render.
  const hasImported = useRef(false);
  const countRequest = useMutation({
    mutationFn: () => incrementAddCount(marketWheel.objectId),
    onSuccess: () => onCounted(),
  });

  function handlePress() {
    if (hasImported.current) return;
    const { wheel, errorCode } = importWheel(marketWheel);
    if (errorCode) {
      showWheelError(errorCode);
      return;
    }
    hasImported.current = true;
    countRequest.mutate();
    offerSpin('Added to My Wheels', wheel.id);
  }

  return countRequest.isIdle ? (
    <Button label="Add to my wheels" icon="download-outline" onPress={handlePress} />
  ) : (
    <Button label="Added" icon="checkmark" variant="surface" disabled />
  );
}
