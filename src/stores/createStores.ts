import type { i18n } from 'i18next';

import { openDatabase } from '../database/database';
import type { Services } from '../services/services';
import { createBackupStore, type BackupStore } from './backupStore';
import { createBeepStore, type BeepStore } from './beepStore';
import { createCalibrationStore, type CalibrationStore } from './calibrationStore';
import { createEstimateStore, type EstimateStore } from './estimateStore';
import { createHapticGuideStore, type HapticGuideStore } from './hapticGuideStore';
import { createRecordingStore, type RecordingStore } from './recordingStore';
import { createRunStore, type RunStore } from './runStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSyncStore, type SyncStore } from './syncStore';
import { createUserDataStore, type UserDataStore } from './userDataStore';

export interface Stores {
  settings: SettingsStore;
  userData: UserDataStore;
  recording: RecordingStore;
  run: RunStore;
  beep: BeepStore;
  hapticGuide: HapticGuideStore;
  calibration: CalibrationStore;
  estimate: EstimateStore;
  backup: BackupStore;
  sync: SyncStore;
}

/** Opens the stored data and creates the stores, which last as long as the process. */
export async function createStores(services: Services, i18n: i18n): Promise<Stores> {
  const settings = await createSettingsStore(services);
  await i18n.changeLanguage(settings.getState().language);
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) void i18n.changeLanguage(language);
  });

  const database = await openDatabase(await services.openConnection());
  const userData = await createUserDataStore(database, services.clock);
  const recording = await createRecordingStore(database, userData);
  const dependencies = { services, database, i18n, settings, userData, recording };
  return {
    settings,
    userData,
    recording,
    run: createRunStore(dependencies),
    beep: createBeepStore(dependencies),
    hapticGuide: createHapticGuideStore(dependencies),
    calibration: createCalibrationStore(dependencies),
    estimate: createEstimateStore(dependencies),
    backup: createBackupStore(dependencies),
    sync: createSyncStore(dependencies),
  };
}
