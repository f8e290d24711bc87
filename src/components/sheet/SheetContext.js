import { createContext, useContext } from 'react';

export const SheetContext = createContext(null);

/**
 * `openSheet` shows a <Sheet> element, in place of the open one if there is one.
 *
 * @returns {{ openSheet: (element: import('react').ReactElement) => void, closeSheet: () => void }}
 */
export function useSheet() {
  return useContext(SheetContext);
}

/** Provides a shared value: how far the user has dragged the open sheet down, in points. */
export const SheetDragContext = createContext(null);
