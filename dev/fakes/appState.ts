import type { AppStateService } from '../../src/services/appState';

export interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground(nextIsForeground) {
      isForeground = nextIsForeground;
      for (const listener of listeners) listener(isForeground);
    },
  };
}
