import type { i18n } from 'i18next';

import type { Database } from '../database/database';
import type { Services } from '../services/services';
import type { RecordingStore } from './recordingStore';
import type { SettingsStore } from './settingsStore';
import type { UserDataStore } from './userDataStore';

/** What each feature's store is created with. */
export interface StoreDependencies {
  services: Services;
  /** A write made here, and not with `userData.commit`, does not refresh any screen. */
  database: Database;
  /** Follows the language setting. For text outside screens, such as speech and notifications. */
  i18n: i18n;
  settings: SettingsStore;
  userData: UserDataStore;
  recording: RecordingStore;
}
