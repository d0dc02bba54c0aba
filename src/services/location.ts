import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { Fix } from '../domain/run/fix';
import { reportError } from './reportError';

/** `undetermined` means that the system will show its permission prompt on request. */
export type LocationAccess = 'granted' | 'approximate' | 'undetermined' | 'denied' | 'servicesOff';

/** Text of the notification that Android shows while it records in the background. */
interface RecordingNotification {
  title: string;
  body: string;
}

export type FixListener = (fix: Fix) => void;
export type StopWatching = () => Promise<void>;

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system's While Using prompt. */
  requestAccess(): Promise<LocationAccess>;
  /**
   * Calls `listener` about once a second, also with the screen locked. Call it in the foreground.
   * Rejects unless access is `granted` or `approximate`.
   */
  watchFixes(notification: RecordingNotification, listener: FixListener): Promise<StopWatching>;
  /** Opens this app's page in the system settings, or Android's Location switch when it is off. */
  openSettings(): Promise<void>;
}

const TASK_NAME = 'turnline-location';

// expo-task-manager requires a module-scope task, so its listeners are module-scope too.
const listeners = new Set<FixListener>();

TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // A registration survives a killed process. With no listener, it belongs to no session.
    if (listeners.size === 0) return Location.stopLocationUpdatesAsync(TASK_NAME);
    // The missing fixes appear to the user as a lost signal.
    if (error) return reportError('Location update failed', error);
    for (const fix of convertToFixes(data.locations)) {
      listeners.forEach((listener) => listener(fix));
    }
  },
);

/** iOS marks an invalid position with a negative accuracy, and Android an unknown one with 0. */
function hasValidPosition({ coords }: Location.LocationObject): boolean {
  return coords.accuracy === null || coords.accuracy > 0;
}

function convertToFix({ coords, timestamp, mocked }: Location.LocationObject): Fix {
  return {
    timestampMs: timestamp,
    latitude: coords.latitude,
    longitude: coords.longitude,
    accuracyM: coords.accuracy,
    speedMps: coords.speed !== null && coords.speed >= 0 ? coords.speed : null,
    mocked,
  };
}

export function convertToFixes(locations: Location.LocationObject[]): Fix[] {
  return locations.filter(hasValidPosition).map(convertToFix);
}

async function resolveAccess(
  permission: Location.LocationPermissionResponse,
  wasDeclined: boolean,
): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
  // Android's `status` is also `denied` after "Only this time" has expired, and it prompts again.
  if (!permission.granted)
    return permission.canAskAgain && !wasDeclined ? 'undetermined' : 'denied';
  const isApproximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isApproximate ? 'approximate' : 'granted';
}

export function createLocationService(): LocationService {
  // Android allows a second prompt, but the user's answer stands until the next launch.
  let wasDeclined = false;
  return {
    getAccess: async () =>
      resolveAccess(await Location.getForegroundPermissionsAsync(), wasDeclined),
    async requestAccess() {
      const permission = await Location.requestForegroundPermissionsAsync();
      wasDeclined = !permission.granted;
      return resolveAccess(permission, wasDeclined);
    },
    async watchFixes(notification, listener) {
      listeners.add(listener);
      try {
        await Location.startLocationUpdatesAsync(TASK_NAME, {
          accuracy: Location.Accuracy.BestForNavigation,
          activityType: Location.ActivityType.Fitness,
          timeInterval: 1000,
          distanceInterval: 0,
          pausesUpdatesAutomatically: false,
          showsBackgroundLocationIndicator: true,
          foregroundService: {
            notificationTitle: notification.title,
            notificationBody: notification.body,
            killServiceOnDestroy: true,
          },
        });
      } catch (error) {
        listeners.delete(listener);
        throw error;
      }
      return async () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          await Location.stopLocationUpdatesAsync(TASK_NAME);
        }
      };
    },
    async openSettings() {
      if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      return Linking.openSettings();
    },
  };
}
