import { createStore, type StoreApi } from 'zustand';

import type { Checkpoint } from '../domain/checkpoint';
import type { StoreDependencies } from './storeDependencies';

interface RunState {
  /** Makes an interrupted session live again. Rejects when it cannot be resumed. */
  recoverSession(checkpoint: Checkpoint): Promise<void>;
}

export type RunStore = StoreApi<RunState>;

export function createRunStore(_dependencies: StoreDependencies): RunStore {
  return createStore<RunState>(() => ({
    recoverSession: () => Promise.reject(new Error('Not implemented')),
  }));
}
