import { useQueryClient } from '@tanstack/react-query';

import { useSheetRequest } from './useSheetRequest';
import { removeListedWheel } from '../../store/marketCache';
import { useAppActions } from '../../store/StoreContext';
import { AppText } from '../AppText';
import { Sheet } from '../sheet/Sheet';
import { SheetActions } from '../sheet/SheetActions';
import { showToast } from '../Toast';

export function UnpublishSheet({ name, marketId, onUnpublished }) {
  const queryClient = useQueryClient();
  const { unpublishWheel } = useAppActions();
  const { isPending, submitRequest } = useSheetRequest({
    sendRequest: () => unpublishWheel(marketId),
    onSuccess() {
      removeListedWheel(queryClient, marketId);
      showToast('Removed from the Market');
      onUnpublished?.();
    },
  });

  return (
    <Sheet
      title={`Unpublish “${name}”?`}
      footer={
        <SheetActions
          label="Unpublish"
          variant="danger"
          isBusy={isPending}
          onPress={submitRequest}
        />
      }
    >
      <AppText variant="body">
        It leaves the Market and loses its add count. Your own wheel stays, and so do the copies
        that people have added.
      </AppText>
    </Sheet>
  );
}
