import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

/** Returns the store itself, to read state in an event handler or to subscribe in an effect. */
export function useAppStore() {
  return useContext(StoreContext);
}

export function useAppSelector(selector) {
  return useStore(useAppStore(), selector);
}

/** Returns the store's actions, which never change, without subscribing to state. */
export function useAppActions() {
  return useAppStore().getInitialState();
}
