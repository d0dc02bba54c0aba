import { getLocales } from 'expo-localization';

import type { AppStateService } from './appState';

export interface DeviceLocaleService {
  /** The user's first language with the device's region, such as `es-ES`. */
  getLocaleTag(): string;
  subscribe(listener: () => void): () => void;
}

export function createDeviceLocaleService(appState: AppStateService): DeviceLocaleService {
  return {
    getLocaleTag() {
      const [{ languageCode, regionCode }] = getLocales();
      return [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
    },
    // Android keeps the app running across a language change, which is made in another app.
    subscribe: appState.subscribe,
  };
}
