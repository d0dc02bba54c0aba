import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeDependencies';

type BackupState = object;

export type BackupStore = StoreApi<BackupState>;

export function createBackupStore(_dependencies: StoreDependencies): BackupStore {
  return createStore<BackupState>(() => ({}));
}
