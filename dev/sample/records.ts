import type { Calibration } from '../../src/domain/calibration';
import { createProfileRequirement, type Goal } from '../../src/domain/goal';
import type { Practice } from '../../src/domain/practice';
import type { Profile } from '../../src/domain/profile';
import type { RhythmSession, RunSession, TestSession, TrackPoint } from '../../src/domain/session';
import { findProfile } from '../../src/library/library';
import { DEFAULT_START_TIME_MS } from '../fakes/manualClock';

// Builders of valid records for tests and sample data. Each call gives a new id.

let idCount = 0;

export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function getProfile(profileId: string): Profile {
  const profile = findProfile(profileId);
  if (!profile) throw new RangeError(`Unknown profileId: ${profileId}`);
  return profile;
}

/** The default profile is the Scottish firefighter: 8.8 on the standard 20 m test, EXACT. */
export function buildGoal(profileId = 'gb-scottish-fire', overrides: Partial<Goal> = {}): Goal {
  return {
    ...createProfileRequirement(getProfile(profileId)),
    id: createSequentialId(),
    dueDate: null,
    active: true,
    createdAt: DEFAULT_START_TIME_MS,
    ...overrides,
  };
}

export function buildPractice(overrides: Partial<Practice> = {}): Practice {
  return {
    id: createSequentialId(),
    name: 'Level 8 repeats',
    sourceProfileId: null,
    workout: { mode: 'intervals', targetSpeedKmh: 12, workS: 60, recoveryS: 60, repeats: 6 },
    haptic: 'off',
    createdAt: DEFAULT_START_TIME_MS,
    ...overrides,
  };
}

export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  return {
    id: createSequentialId(),
    device: 'phone',
    points: [
      { speedKmh: 9, cadenceSpm: 160 },
      { speedKmh: 12, cadenceSpm: 172 },
    ],
    createdAt: DEFAULT_START_TIME_MS,
    updatedAt: DEFAULT_START_TIME_MS,
    ...overrides,
  };
}

type CommonFields = Omit<RhythmSession, 'kind' | 'workout' | 'playedShuttleCount'>;

function buildCommonFields(durationS: number, startedAt = DEFAULT_START_TIME_MS): CommonFields {
  return {
    id: createSequentialId(),
    practiceId: null,
    goalId: null,
    device: 'phone',
    startedAt,
    durationS,
    interrupted: false,
    updatedAt: startedAt,
  };
}

/** An eligible open run of ten minutes at 12 km/h. */
export function buildRun(overrides: Partial<RunSession> = {}): RunSession {
  const { durationS = 600, distanceM = 2000 } = overrides;
  return {
    ...buildCommonFields(durationS, overrides.startedAt),
    kind: 'run',
    workout: { mode: 'open' },
    distanceM,
    gpsQuality: 'good',
    bestSustainedSpeedKmh: 12,
    eligible: true,
    phases: [{ type: 'free', durationS, distanceM }],
    ...overrides,
  };
}

export function buildRhythm(overrides: Partial<RhythmSession> = {}): RhythmSession {
  return {
    ...buildCommonFields(380, overrides.startedAt),
    kind: 'beepRhythm',
    workout: {
      mode: 'rising',
      startLevel: 1,
      protocolId: 'msft-20m-8-0',
      exactness: 'EXACT',
      notation: 'levelShuttle',
    },
    playedShuttleCount: 51,
    ...overrides,
  };
}

/** A direct test at 7.3 on the standard 20 m test. */
export function buildTest(overrides: Partial<TestSession> = {}): TestSession {
  return {
    ...buildCommonFields(398, overrides.startedAt),
    kind: 'formalTest',
    protocolId: 'msft-20m-8-0',
    notation: 'levelShuttle',
    reachedLevel: 7,
    reachedShuttle: 3,
    ...overrides,
  };
}

/** Returns a northbound track for `run`, with a pace that varies by a few percent. */
export function buildTrack({ durationS, distanceM }: RunSession): TrackPoint[] {
  if (distanceM === null) return [];
  return Array.from({ length: Math.floor(durationS / 5) + 1 }, (_, index): TrackPoint => {
    const progress = (index * 5) / durationS;
    const pointDistanceM = distanceM * (progress + 0.002 * Math.sin(progress * 6 * Math.PI));
    const latitude = 55.95 + pointDistanceM / 111_195;
    return [index * 5, Number(pointDistanceM.toFixed(1)), Number(latitude.toFixed(6)), -3.19];
  });
}
