import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeDependencies';

type EstimateState = object;

export type EstimateStore = StoreApi<EstimateState>;

export function createEstimateStore(_dependencies: StoreDependencies): EstimateStore {
  return createStore<EstimateState>(() => ({}));
}
