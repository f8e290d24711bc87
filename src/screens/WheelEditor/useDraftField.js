import { useEffect, useRef } from 'react';

import { useDraftActions, useDraftSelector } from './draftStore';

/** Returns the TextInput props that the name and the labels share, and whether to show errors. */
export function useDraftField(fieldId, onFocusChange) {
  const inputRef = useRef(null);
  const isValidated = useDraftSelector((draft) => draft.validatedFieldIds.includes(fieldId));
  const isFocusRequested = useDraftSelector((draft) => draft.fieldIdToFocus === fieldId);
  const { focusNextField, requestFocus, validateField } = useDraftActions();

  useEffect(() => {
    if (!isFocusRequested) return;
    inputRef.current.focus();
    // A field that already has focus sends no focus event, but may have been scrolled away.
    onFocusChange(fieldId, true);
    requestFocus(null);
  }, [isFocusRequested, fieldId, onFocusChange, requestFocus]);

  const inputProps = {
    ref: inputRef,
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => focusNextField(fieldId),
    onFocus: () => onFocusChange(fieldId, true),
    onBlur() {
      onFocusChange(fieldId, false);
      validateField(fieldId);
    },
  };
  return { inputProps, isValidated };
}
