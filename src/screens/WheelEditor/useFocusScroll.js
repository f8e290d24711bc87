import { useCallback, useRef } from 'react';

import { NAME_FIELD_ID } from './draftStore';

/** Keeps the focused field in view. The name field starts `nameOffset` points into the list. */
export function useFocusScroll(draftStore, nameOffset) {
  const listRef = useRef(null);
  const focusedFieldId = useRef(null);

  const scrollToFocusedField = useCallback(() => {
    // autoFocus can precede the list's ref. The list's first layout scrolls in that case.
    if (!listRef.current) return;
    const index = draftStore
      .getState()
      .options.findIndex(({ id }) => id === focusedFieldId.current);
    if (index !== -1) listRef.current.scrollToIndex({ index, viewPosition: 0.75 });
    if (focusedFieldId.current === NAME_FIELD_ID)
      listRef.current.scrollToOffset({ offset: nameOffset });
  }, [draftStore, nameOffset]);

  const handleFocusChange = useCallback(
    (fieldId, isFocused) => {
      if (isFocused) {
        focusedFieldId.current = fieldId;
        scrollToFocusedField();
      } else if (focusedFieldId.current === fieldId) {
        focusedFieldId.current = null;
      }
    },
    [scrollToFocusedField],
  );

  const listProps = {
    ref: listRef,
    // The keyboard changes the list's layout, and a new option changes its content size.
    onLayout: scrollToFocusedField,
    onContentSizeChange: scrollToFocusedField,
    // Only a row that was just appended has no measured position.
    onScrollToIndexFailed: () => listRef.current.scrollToEnd(),
  };
  return { listProps, handleFocusChange };
}
