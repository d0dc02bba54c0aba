import type { ComponentType } from 'react';

import type { SqlConnection } from '../database/sqlConnection';
import type { AppStateService } from './appState';
import type { AudioService } from './audio';
import type { BackupFileService } from './backupFiles';
import type { BrowserService } from './browser';
import type { Clock } from './clock';
import type { DatePickerProps } from './datePicker';
import type { DeviceLocaleService } from './deviceLocale';
import type { DialogService } from './dialog';
import type { HapticsService } from './haptics';
import type { KeepAwakeService } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocationService } from './location';
import type { MailService } from './mail';
import type { NetworkService } from './network';
import type { PedometerService } from './pedometer';
import type { SpeechService } from './speech';
import type { WatchServices } from './watchLink';

/** Everything that the app needs from a device. The entry point passes it to `App`. */
export interface Services {
  appState: AppStateService;
  audio: AudioService;
  backupFiles: BackupFileService;
  browser: BrowserService;
  clock: Clock;
  /** Returns a new lowercase UUID. */
  createId(): string;
  DatePicker: ComponentType<DatePickerProps>;
  deviceLocale: DeviceLocaleService;
  dialog: DialogService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  keyValueStorage: KeyValueStorage;
  location: LocationService;
  mail: MailService;
  network: NetworkService;
  openConnection(): Promise<SqlConnection>;
  pedometer: PedometerService;
  speech: SpeechService;
  watch: WatchServices;
}
