import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createAppStateService } from '../src/services/appState';
import { createAudioService } from '../src/services/audio';
import { createBrowserService } from '../src/services/browser';
import { createSystemClock, type Clock } from '../src/services/clock';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createDeviceLocaleService } from '../src/services/deviceLocale';
import type { Services } from '../src/services/services';
import { createSpeechService } from '../src/services/speech';
import type { DevOptions } from './devOptions';
import { createBrowserBackupFiles } from './fakes/backupFiles';
import { createBlobAudioStorage } from './fakes/blobAudioStorage';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { BrowserDatePicker } from './fakes/datePicker';
import { injectSqlFaults } from './fakes/faults';
import { DEV_SUPPORT_EMAIL } from './fakes/mail';
import { createManualClock } from './fakes/manualClock';
import { createScaledClock } from './fakes/scaledClock';
import { createForegroundLocationService } from './foregroundLocation';

function createClock(time: DevOptions['time']): Clock {
  if (time === 'real') return createSystemClock();
  return time === 'manual' ? createManualClock() : createScaledClock(Number(time));
}

/** Real where a browser has the capability, and fake elsewhere. */
function createBrowserServices(fakes: FakeServices): Services {
  const appState = createAppStateService();
  return {
    ...fakes,
    appState,
    audio: createAudioService(fakes.clock, createBlobAudioStorage()),
    backupFiles: createBrowserBackupFiles(fakes.faults),
    browser: createBrowserService(),
    createId: randomUUID,
    DatePicker: BrowserDatePicker,
    deviceLocale: createDeviceLocaleService(appState),
    keyValueStorage: AsyncStorage,
    mail: { ...fakes.mail, copyText: (text) => navigator.clipboard.writeText(text) },
    network: { isOffline: async () => !navigator.onLine },
    openConnection: () => openDatabaseAsync('turnline.db'),
    speech: createSpeechService(),
  };
}

/** The production services, except for background location, which Expo Go lacks. */
function createExpoGoServices(): Services {
  return {
    ...createDeviceServices(DEV_SUPPORT_EMAIL),
    location: createForegroundLocationService(),
  };
}

/** Returns the platform's services, with the fakes that `options` ask for in their place. */
export function createDevServices(options: DevOptions): {
  services: Services;
  fakes: FakeServices;
} {
  const fakes = createFakeServices(createClock(options.time), options);
  const { faults, clock, audio, speech, location, pedometer } = fakes;
  const base = Platform.OS === 'web' ? createBrowserServices(fakes) : createExpoGoServices();
  const services: Services = {
    ...base,
    // Real audio and sensors cannot follow a clock that runs at another speed.
    ...(options.time !== 'real' && { clock, audio, speech, location, pedometer }),
    ...(options.location && { location }),
    ...(options.pedometer && { pedometer }),
    ...(options.watch && { watch: fakes.watch }),
    ...(options.locale && { deviceLocale: fakes.deviceLocale }),
    mail: {
      ...base.mail,
      isAvailable: async () => !faults.has('noMailApp') && base.mail.isAvailable(),
    },
    network: { isOffline: async () => faults.has('offline') || base.network.isOffline() },
    openConnection: async () => injectSqlFaults(await base.openConnection(), faults),
  };
  return { services, fakes };
}
