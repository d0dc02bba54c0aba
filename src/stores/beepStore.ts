import { createStore, type StoreApi } from 'zustand';

import type { Checkpoint } from '../domain/checkpoint';
import type { StoreDependencies } from './storeDependencies';

interface BeepState {
  /** Makes an interrupted session live again. Rejects when it cannot be resumed. */
  recoverSession(checkpoint: Checkpoint): Promise<void>;
}

export type BeepStore = StoreApi<BeepState>;

export function createBeepStore(_dependencies: StoreDependencies): BeepStore {
  return createStore<BeepState>(() => ({
    recoverSession: () => Promise.reject(new Error('Not implemented')),
  }));
}
