import type { CancelTimer, Clock } from '../../src/services/clock';
import type { PedometerAccess, PedometerService } from '../../src/services/pedometer';

export const PEDOMETER_SCENARIOS = [
  'available',
  'android',
  'androidBatches',
  'denied',
  'missing',
] as const;
export type PedometerScenario = (typeof PEDOMETER_SCENARIOS)[number];

interface SensorModel {
  access: PedometerAccess;
  /** True for iOS, which can be queried for a past window. */
  hasHistory: boolean;
  /** Delays between events, repeated in order. */
  eventIntervalsMs: number[];
  /** True when only the oldest count of each batch arrives: expo-sensors drops the others. */
  reportsOldestCount: boolean;
}

const IOS_SENSOR: SensorModel = {
  access: 'granted',
  hasHistory: true,
  eventIntervalsMs: [2500],
  reportsOldestCount: false,
};
const ANDROID_SENSOR: SensorModel = { ...IOS_SENSOR, hasHistory: false, eventIntervalsMs: [500] };
const SENSOR_MODELS: Record<PedometerScenario, SensorModel> = {
  available: IOS_SENSOR,
  android: ANDROID_SENSOR,
  androidBatches: {
    ...ANDROID_SENSOR,
    eventIntervalsMs: [10_000, 3000, 8000, 5000],
    reportsOldestCount: true,
  },
  denied: { ...IOS_SENSOR, access: 'denied' },
  missing: { ...IOS_SENSOR, access: 'missing' },
};

/** The simulated runner's cadence during each successive subscription, repeated in order. */
const CADENCES_SPM = [160, 166, 174, 180, 184];

export function createFakePedometer(
  clock: Clock,
  scenario: PedometerScenario = 'available',
): PedometerService {
  const sensor = SENSOR_MODELS[scenario];
  let subscriptionIndex = -1;

  function countSteps(durationMs: number): number {
    const cadenceSpm = CADENCES_SPM[subscriptionIndex % CADENCES_SPM.length] ?? 0;
    return Math.floor((durationMs * cadenceSpm) / 60_000);
  }

  return {
    requestAccess: async () => sensor.access,
    watchStepCount(listener) {
      subscriptionIndex += 1;
      let cancelTimer: CancelTimer;
      // Android subtracts an offset that makes the first event 1.
      let countOffset = sensor.hasHistory ? 0 : null;

      function scheduleEvent(eventIndex: number, previousEventMs: number): void {
        const { eventIntervalsMs, reportsOldestCount } = sensor;
        const intervalMs = eventIntervalsMs[eventIndex % eventIntervalsMs.length] ?? 0;
        const eventMs = previousEventMs + intervalMs;
        const delayMs = startTimeMs + eventMs - clock.getMonotonicTimeMs();
        cancelTimer = clock.startTimer(
          () => {
            const stepCount = countSteps(reportsOldestCount ? previousEventMs : eventMs);
            countOffset ??= stepCount - 1;
            scheduleEvent(eventIndex + 1, eventMs);
            if (sensor.access === 'granted') listener(stepCount - countOffset);
          },
          Math.max(delayMs, 0),
        );
      }

      const startTimeMs = clock.getMonotonicTimeMs();
      scheduleEvent(0, 0);
      return () => cancelTimer();
    },
    queryStepCount: async (startTimeMs, endTimeMs) =>
      sensor.hasHistory ? countSteps(endTimeMs - startTimeMs) : null,
  };
}
