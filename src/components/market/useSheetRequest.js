import { useMutation } from '@tanstack/react-query';

import { useSheet } from '../sheet/SheetContext';
import { hideToast, showToast } from '../Toast';
import { CONNECTION_MESSAGE } from './ConnectionBanner';

const REJECTED_CONTENT_MESSAGE = 'Please change the wheel name or labels';
const MESSAGES_BY_ERROR_KIND = {
  contentRejected: REJECTED_CONTENT_MESSAGE,
  invalidRequest: REJECTED_CONTENT_MESSAGE,
  publishLimit: 'You can publish up to 20 wheels. Unpublish one first.',
  rateLimit: 'Too many changes at once. Try again in a minute.',
};

/**
 * Runs the market request of a sheet, and closes the sheet if it succeeds. `onSuccess` and the
 * error toast also run if the user has dismissed the sheet meanwhile.
 */
export function useSheetRequest({ sendRequest, onSuccess }) {
  const { closeSheet } = useSheet();
  const { isPending, mutate } = useMutation({
    mutationFn: sendRequest,
    onSuccess,
    onError: showRequestError,
  });

  function showRequestError({ kind }) {
    const message = MESSAGES_BY_ERROR_KIND[kind];
    const retryAction = { label: 'Retry', onPress: submitRequest };
    if (message) showToast(message, { isError: true });
    else showToast(CONNECTION_MESSAGE, { isError: true, action: retryAction });
  }

  function submitRequest() {
    hideToast();
    // This callback runs only while the sheet is mounted, so it never closes a later sheet.
    mutate(undefined, { onSuccess: closeSheet });
  }

  return { isPending, submitRequest };
}
