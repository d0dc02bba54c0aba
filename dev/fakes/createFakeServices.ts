import type { Clock } from '../../src/services/clock';
import type { Services } from '../../src/services/services';
import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeAudio, type FakeAudio } from './audio';
import { createFakeBackupFiles, type FakeBackupFiles } from './backupFiles';
import { TextDatePicker } from './datePicker';
import { createFakeDeviceLocale, type FakeDeviceLocale } from './deviceLocale';
import { createFakeDialog, type FakeDialog } from './dialog';
import type { Fault, Faults } from './faults';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createMemoryStorage } from './keyValueStorage';
import { createFakeLocation, type FakeLocation, type LocationScenario } from './location';
import { createFakeMail, type FakeMail } from './mail';
import { createFakePedometer, type PedometerScenario } from './pedometer';
import { createFakeSpeech, type FakeSpeech } from './speech';
import { createFakeWatch, type FakeWatch, type WatchScenario } from './watch';

export interface FakeScenarios {
  location?: LocationScenario;
  pedometer?: PedometerScenario;
  watch?: WatchScenario;
  locale?: string;
  faults?: readonly Fault[];
}

/** A fake for every service except the database and ids, which are always real. */
export interface FakeServices extends Omit<Services, 'openConnection' | 'createId'> {
  faults: Faults;
  appState: FakeAppState;
  audio: FakeAudio;
  backupFiles: FakeBackupFiles;
  browser: Services['browser'] & { openedUrls: string[] };
  deviceLocale: FakeDeviceLocale;
  dialog: FakeDialog;
  haptics: FakeHaptics;
  keepAwake: Services['keepAwake'] & { holderCount: number };
  location: FakeLocation;
  mail: FakeMail;
  speech: FakeSpeech;
  watch: FakeWatch;
}

export function createFakeServices(clock: Clock, scenarios: FakeScenarios): FakeServices {
  const faults = new Set(scenarios.faults);
  const dialog = createFakeDialog();
  const openedUrls: string[] = [];
  const keepAwake = {
    holderCount: 0,
    acquire(): () => void {
      keepAwake.holderCount += 1;
      return () => void (keepAwake.holderCount -= 1);
    },
  };
  return {
    faults,
    appState: createFakeAppState(),
    audio: createFakeAudio(clock),
    backupFiles: createFakeBackupFiles(faults),
    browser: { openedUrls, openUrl: async (url) => openedUrls.push(url) },
    clock,
    DatePicker: TextDatePicker,
    deviceLocale: createFakeDeviceLocale(scenarios.locale ?? 'en-GB'),
    dialog,
    haptics: createFakeHaptics(clock),
    keepAwake,
    keyValueStorage: createMemoryStorage(faults),
    location: createFakeLocation(clock, scenarios.location),
    mail: createFakeMail(dialog, faults),
    network: { isOffline: async () => faults.has('offline') },
    pedometer: createFakePedometer(clock, scenarios.pedometer),
    speech: createFakeSpeech(),
    watch: createFakeWatch(clock, scenarios.watch),
  };
}
