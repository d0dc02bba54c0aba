import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createAppStateService } from './appState';
import { createAudioService } from './audio';
import { createAudioStorage } from './audioStorage';
import { createBackupFileService } from './backupFiles';
import { createBrowserService } from './browser';
import { createSystemClock } from './clock';
import { SystemDatePicker } from './datePicker';
import { createDeviceLocaleService } from './deviceLocale';
import { createDialogService } from './dialog';
import { createHapticsService } from './haptics';
import { createKeepAwakeService } from './keepAwake';
import { createLocationService } from './location';
import { createMailService } from './mail';
import { createNetworkService } from './network';
import { createPedometerService } from './pedometer';
import type { Services } from './services';
import { createSpeechService } from './speech';
import { createWatchServices } from './watchLink';

export function createDeviceServices(supportEmail: string): Services {
  const appState = createAppStateService();
  const clock = createSystemClock();
  return {
    appState,
    audio: createAudioService(clock, createAudioStorage()),
    backupFiles: createBackupFileService(),
    browser: createBrowserService(),
    clock,
    createId: randomUUID,
    DatePicker: SystemDatePicker,
    deviceLocale: createDeviceLocaleService(appState),
    dialog: createDialogService(),
    haptics: createHapticsService(),
    keepAwake: createKeepAwakeService(),
    keyValueStorage: AsyncStorage,
    location: createLocationService(),
    mail: createMailService(supportEmail),
    network: createNetworkService(),
    openConnection: () => openDatabaseAsync('turnline.db'),
    pedometer: createPedometerService(),
    speech: createSpeechService(),
    watch: createWatchServices(),
  };
}
