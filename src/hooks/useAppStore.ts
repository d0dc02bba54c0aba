import { createContext } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Stores } from '../stores/createStores';
import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<Stores | null>(null);

/** Subscribes to the selected part of one store. `selector` must return a stable value. */
export function useAppStore<Name extends keyof Stores, Selection>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selection,
): Selection {
  return useStore(useRequiredContext(StoresContext)[name], selector);
}
