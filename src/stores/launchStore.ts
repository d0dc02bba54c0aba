import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand';

import { NewerDatabaseError } from '../database/migrations';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/locale';
import { reportError } from '../services/reportError';
import type { Services } from '../services/services';
import { createStores, type Stores } from './createStores';

interface LaunchState {
  i18n: i18n;
  /** Null until the stored data is open. */
  stores: Stores | null;
  failure: 'storage' | 'newerData' | null;
  openStores(): Promise<void>;
}

// Android can destroy the activity, and with it the React tree, while a session goes on recording
// in the same process. The new tree must find the stores that are still running.
const launchStores = new WeakMap<Services, StoreApi<LaunchState>>();

function createLaunchStore(services: Services): StoreApi<LaunchState> {
  const store = createStore<LaunchState>((set, get) => ({
    i18n: createI18n(resolveLanguage('system', services.deviceLocale.getLocaleTag())),
    stores: null,
    failure: null,
    async openStores() {
      set({ failure: null });
      try {
        set({ stores: await createStores(services, get().i18n) });
      } catch (error) {
        reportError('Opening the stored data failed', error);
        set({ failure: error instanceof NewerDatabaseError ? 'newerData' : 'storage' });
      }
    },
  }));
  void store.getState().openStores();
  return store;
}

/** Returns the one launch store of `services`. The first call starts opening the stored data. */
export function getLaunchStore(services: Services): StoreApi<LaunchState> {
  const store = launchStores.get(services) ?? createLaunchStore(services);
  launchStores.set(services, store);
  return store;
}
