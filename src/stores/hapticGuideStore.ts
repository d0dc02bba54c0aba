import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeDependencies';

type HapticGuideState = object;

export type HapticGuideStore = StoreApi<HapticGuideState>;

export function createHapticGuideStore(_dependencies: StoreDependencies): HapticGuideStore {
  return createStore<HapticGuideState>(() => ({}));
}
