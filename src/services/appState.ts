import { AppState } from 'react-native';

export interface AppStateService {
  isForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export function createAppStateService(): AppStateService {
  return {
    isForeground: () => AppState.currentState !== 'background',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        // iOS is `inactive` while a system dialog or Control Center covers the visible app.
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
