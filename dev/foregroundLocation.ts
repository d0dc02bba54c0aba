import { Accuracy, watchPositionAsync } from 'expo-location';

import {
  convertToFixes,
  createLocationService,
  type LocationService,
} from '../src/services/location';

/** The phone's real GPS without the background task. Fixes stop while the app is not on screen. */
export function createForegroundLocationService(): LocationService {
  return {
    ...createLocationService(),
    async watchFixes(_notification, listener) {
      const subscription = await watchPositionAsync(
        { accuracy: Accuracy.BestForNavigation, timeInterval: 1000, distanceInterval: 0 },
        (location) => convertToFixes([location]).forEach((fix) => listener(fix)),
      );
      return async () => subscription.remove();
    },
  };
}
