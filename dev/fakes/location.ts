import { COUNTDOWN_S } from '../../src/domain/audio/cueTrack';
import { METRES_PER_DEGREE, type Fix } from '../../src/domain/run/fix';
import { startInterval, type Clock } from '../../src/services/clock';
import type { FixListener, LocationAccess, LocationService } from '../../src/services/location';

export const LOCATION_SCENARIOS = [
  'good',
  'firstUse',
  'firstUseDenied',
  'denied',
  'servicesOff',
  'approximate',
  'noFix',
  'weakSignal',
  'signalLoss',
  'intervalTrack',
] as const;
export type LocationScenario = (typeof LOCATION_SCENARIOS)[number];

interface ScenarioDefinition {
  access?: LocationAccess;
  /** The user's answer to the permission prompt. */
  requestedAccess?: LocationAccess;
  accuracyM?: number;
  /** `timeS` counts from the first call of `watchFixes`. */
  hasSignal?: (timeS: number) => boolean;
  getSpeedKmh?: (timeS: number) => number;
}

const SCENARIO_DEFINITIONS: Record<LocationScenario, ScenarioDefinition> = {
  good: {},
  firstUse: { access: 'undetermined', requestedAccess: 'granted' },
  firstUseDenied: { access: 'undetermined', requestedAccess: 'denied' },
  denied: { access: 'denied' },
  servicesOff: { access: 'servicesOff' },
  approximate: { access: 'approximate', accuracyM: 2000 },
  noFix: { hasSignal: () => false },
  weakSignal: { accuracyM: 35 },
  signalLoss: { hasSignal: (timeS) => timeS % 120 < 30 || timeS % 120 >= 90 },
  // Work and recovery of 60 s each, from the end of a countdown that starts with the updates.
  intervalTrack: { getSpeedKmh: (timeS) => ((timeS - COUNTDOWN_S - 0.5) % 120 < 60 ? 14.4 : 7.2) },
};

const DEFAULT_SPEED_KMH = 12;
const LOOP_RADIUS_M = 400;

export interface FakeLocation extends LocationService {
  /** Holds this speed from the next fix, in place of the scenario's own. */
  setSpeedKmh(speedKmh: number): void;
  setScenario(scenario: LocationScenario): void;
  isWatching(): boolean;
  getSettingsOpenCount(): number;
}

/** Returns a runner on a circular route, with one fix per second of `clock`. */
export function createFakeLocation(
  clock: Clock,
  scenario: LocationScenario = 'good',
): FakeLocation {
  const listeners = new Set<FixListener>();
  let definition = SCENARIO_DEFINITIONS[scenario];
  let access = definition.access ?? 'granted';
  let fixedSpeedKmh: number | null = null;
  let settingsOpenCount = 0;
  let distanceM = 0;
  let startMs = 0;
  let previousMs = 0;
  let stopTimer = (): void => undefined;

  function emitFix(): void {
    const nowMs = clock.getMonotonicTimeMs();
    const timeS = (nowMs - startMs) / 1000;
    const speedMps = (fixedSpeedKmh ?? definition.getSpeedKmh?.(timeS) ?? DEFAULT_SPEED_KMH) / 3.6;
    distanceM += (speedMps * (nowMs - previousMs)) / 1000;
    previousMs = nowMs;
    if (definition.hasSignal?.(timeS) === false) return;
    const angle = distanceM / LOOP_RADIUS_M;
    const fix: Fix = {
      timestampMs: clock.getWallTimeMs(),
      latitude: (LOOP_RADIUS_M * Math.sin(angle)) / METRES_PER_DEGREE,
      longitude: (LOOP_RADIUS_M * Math.cos(angle)) / METRES_PER_DEGREE,
      accuracyM: definition.accuracyM ?? 5,
      speedMps,
    };
    listeners.forEach((listener) => listener(fix));
  }

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = definition.requestedAccess ?? access;
      return access;
    },
    async watchFixes(_notification, listener) {
      if (access !== 'granted' && access !== 'approximate') {
        throw new Error(`watchFixes requires location access, but access is "${access}"`);
      }
      if (listeners.size === 0) {
        startMs = previousMs = clock.getMonotonicTimeMs();
        stopTimer = startInterval(clock, emitFix, 1000);
      }
      listeners.add(listener);
      return async () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopTimer();
      };
    },
    async openSettings() {
      settingsOpenCount += 1;
    },
    setSpeedKmh(speedKmh) {
      fixedSpeedKmh = speedKmh;
    },
    setScenario(nextScenario) {
      definition = SCENARIO_DEFINITIONS[nextScenario];
      access = definition.access ?? 'granted';
    },
    isWatching: () => listeners.size > 0,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
