import { createStore, type StoreApi } from 'zustand';

import { parseSettings, type Language, type Settings } from '../domain/settings';
import { getDefaultUnits, resolveLanguage, resolveLocaleTag } from '../i18n/locale';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { reportError } from '../services/reportError';
import type { Services } from '../services/services';

const STORAGE_KEY = 'settings';

interface ResolvedSettings {
  settings: Settings;
  /** `settings.language`, with `system` resolved. */
  language: Language;
  localeTag: string;
}

interface SettingsState extends ResolvedSettings {
  /** Applies `changes` at once. Rejects, and reverts them, when they cannot be stored. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  resetSettings(): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

async function readStoredValue(storage: KeyValueStorage): Promise<unknown> {
  const text = await storage.getItem(STORAGE_KEY);
  try {
    return JSON.parse(text ?? '{}');
  } catch (error) {
    reportError('Stored settings are not JSON; using the defaults', error);
    return {};
  }
}

export async function createSettingsStore({
  keyValueStorage,
  deviceLocale,
}: Services): Promise<SettingsStore> {
  function resolveSettings(storedValue: unknown): ResolvedSettings {
    const deviceLocaleTag = deviceLocale.getLocaleTag();
    const settings = parseSettings(storedValue, getDefaultUnits(deviceLocaleTag));
    const language = resolveLanguage(settings.language, deviceLocaleTag);
    return { settings, language, localeTag: resolveLocaleTag(language, deviceLocaleTag) };
  }

  const initialState = resolveSettings(await readStoredValue(keyValueStorage));
  let storedSettings = initialState.settings;
  let updateCount = 0;
  const store = createStore<SettingsState>((set, get) => ({
    ...initialState,
    async updateSettings(changes) {
      set(resolveSettings({ ...get().settings, ...changes }));
      const { settings } = get();
      updateCount += 1;
      const updateNumber = updateCount;
      try {
        await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
        storedSettings = settings;
      } catch (error) {
        // A later update writes these changes too, and reverts them if it fails.
        if (updateNumber === updateCount) set(resolveSettings(storedSettings));
        throw error;
      }
    },
    async resetSettings() {
      await keyValueStorage.removeItem(STORAGE_KEY);
      set(resolveSettings({}));
      storedSettings = get().settings;
    },
  }));
  deviceLocale.subscribe(() => store.setState(resolveSettings(store.getState().settings)));
  return store;
}
