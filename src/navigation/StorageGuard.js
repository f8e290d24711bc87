import { useEffect } from 'react';

import { showToast } from '../components/Toast';
import { CorruptDataScreen, LoadFailureScreen } from '../screens/Recovery';
import { useAppActions, useAppSelector } from '../store/StoreContext';

/** Renders `children` once stored state has loaded, and tells the user of each storage failure. */
export function StorageGuard({ children }) {
  const storageStatus = useAppSelector((state) => state.storageStatus);
  const corruptKeys = useAppSelector((state) => state.corruptKeys);
  const writeFailure = useAppSelector((state) => state.writeFailure);
  const { clearCorruptKeys, loadState, saveState } = useAppActions();

  useEffect(() => {
    if (!writeFailure) return;
    showToast('Couldn’t save your changes. Your phone may be out of space.', {
      isError: true,
      action: { label: 'Retry', onPress: saveState },
    });
  }, [writeFailure, saveState]);

  if (storageStatus === 'failed') return <LoadFailureScreen onRetry={loadState} />;
  if (storageStatus !== 'ready') return null;
  if (corruptKeys.length > 0) {
    return <CorruptDataScreen corruptKeys={corruptKeys} onContinue={clearCorruptKeys} />;
  }
  return children;
}
