import { createStore, type StoreApi } from 'zustand';

import type { StoreDependencies } from './storeDependencies';

type CalibrationState = object;

export type CalibrationStore = StoreApi<CalibrationState>;

export function createCalibrationStore(_dependencies: StoreDependencies): CalibrationStore {
  return createStore<CalibrationState>(() => ({}));
}
