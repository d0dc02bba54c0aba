import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

export type PedometerAccess = 'granted' | 'denied' | 'missing';

export interface PedometerService {
  /** Asks for the motion permission, unless the device has no step counter. */
  requestAccess(): Promise<PedometerAccess>;
  /**
   * Reports a cumulative step count while the app is in the foreground, and returns the function
   * that unsubscribes. Events have no timestamp. On Android the first event is always 1, and a
   * count can be 10 s old.
   */
  watchStepCount(listener: (stepCount: number) => void): () => void;
  /** Returns the steps between two wall times, or null on Android, which keeps no history. */
  queryStepCount(startTimeMs: number, endTimeMs: number): Promise<number | null>;
}

export function createPedometerService(): PedometerService {
  return {
    async requestAccess() {
      if (!(await Pedometer.isAvailableAsync())) return 'missing';
      const { granted } = await Pedometer.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    watchStepCount(listener) {
      const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
      return () => subscription.remove();
    },
    async queryStepCount(startTimeMs, endTimeMs) {
      if (Platform.OS !== 'ios') return null;
      const result = await Pedometer.getStepCountAsync(new Date(startTimeMs), new Date(endTimeMs));
      return result.steps;
    },
  };
}
