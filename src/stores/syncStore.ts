import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeDependencies';

type SyncState = object;

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(_dependencies: StoreDependencies): SyncStore {
  return createStore<SyncState>(() => ({}));
}
