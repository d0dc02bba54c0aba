import { CHECKPOINT_INTERVAL_MS } from '../../domain/checkpoint';
import type { Fix } from '../../domain/run/fix';
import { findPhase } from '../../domain/run/phases';
import { getActiveS, getAverageSpeedKmh, getCurrentSpeedKmh } from '../../domain/run/runMachine';
import {
  createRunCheckpoint,
  recordRunEvent,
  type RunRecording,
} from '../../domain/run/runRecording';
import type { HapticGuide, RunWorkout } from '../../domain/workout';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';
import { loadPhaseSounds } from './phaseSounds';
import type { RunClock } from './runClock';

/** With the screen locked, the only heartbeat can be one fix a second. */
const MAX_HEARTBEAT_INTERVAL_MS = 1000;

/** What the live screen shows. Times are whole seconds. */
export interface RunView {
  workout: RunWorkout;
  haptic: HapticGuide;
  /** Seconds until the start, or 0 once the run has started. */
  countdownS: number;
  activeS: number;
  isPaused: boolean;
  /** Null until a fix is accepted. */
  distanceM: number | null;
  speedKmh: number | null;
  averageSpeedKmh: number | null;
  hasSoundError: boolean;
}

/** One run, connected to its sounds and checkpoints. After `save` or `discard`, drop it. */
export interface LiveRun {
  /** Brings sounds, signals and checkpoints up to the current time. */
  updateView(): RunView;
  addFix(fix: Fix): void;
  setPaused(isPaused: boolean): void;
  writeCheckpoint(): void;
  save(): Promise<void>;
  discard(): Promise<void>;
}

export function createLiveRun(
  dependencies: StoreDependencies,
  runClock: RunClock,
  initialRecording: RunRecording,
  onHeartbeat: () => void,
): LiveRun {
  const { services, recording: recordingStore } = dependencies;
  const { workout } = initialRecording.state;
  const sounds = loadPhaseSounds(dependencies, workout, onHeartbeat);
  let recording = initialRecording;
  let checkpointS = getActiveS(recording.state, runClock.getTimeMs());
  let phaseIndex = findPhase(workout, checkpointS).index;

  function writeCheckpoint(): void {
    const timeMs = runClock.getTimeMs();
    const activeS = getActiveS(recording.state, timeMs);
    if (activeS === 0) return;
    checkpointS = activeS;
    const checkpoint = createRunCheckpoint(recording, timeMs, services.clock.getWallTimeMs());
    void recordingStore.getState().writeCheckpoint(checkpoint);
  }

  function signalPhaseChange(activeS: number): void {
    const { index } = findPhase(workout, activeS);
    if (index === phaseIndex) return;
    phaseIndex = index;
    services.haptics.playSignal().catch((error) => reportError('Phase signal failed', error));
  }

  function updateView(): RunView {
    const { state, haptic } = recording;
    const timeMs = runClock.getTimeMs();
    const activeS = getActiveS(state, timeMs);
    const countdownS = Math.max(0, state.changedAtMs - timeMs) / 1000;
    sounds.followRun(activeS - countdownS, state.isPaused);
    signalPhaseChange(activeS);
    const unsavedMs = (activeS - checkpointS) * 1000;
    if (unsavedMs >= CHECKPOINT_INTERVAL_MS - MAX_HEARTBEAT_INTERVAL_MS) writeCheckpoint();
    return {
      workout,
      haptic,
      countdownS: Math.ceil(countdownS),
      activeS: Math.floor(activeS),
      isPaused: state.isPaused,
      distanceM: state.coverage.hasAcceptedFix ? state.odometer.distanceM : null,
      speedKmh: getCurrentSpeedKmh(state, timeMs),
      averageSpeedKmh: getAverageSpeedKmh(state),
      hasSoundError: sounds.hasFailed(),
    };
  }

  return {
    updateView,
    writeCheckpoint,
    addFix(fix) {
      recording = recordRunEvent(recording, { type: 'fix', fix });
    },
    setPaused(isPaused) {
      const type = isPaused ? 'pause' : 'resume';
      recording = recordRunEvent(recording, { type, timeMs: runClock.getTimeMs() });
      writeCheckpoint();
    },
    save() {
      sounds.release();
      const wallTimeMs = services.clock.getWallTimeMs();
      const { session, track } = createRunCheckpoint(recording, runClock.getTimeMs(), wallTimeMs);
      return recordingStore.getState().saveSession({ session, track });
    },
    discard() {
      sounds.release();
      return recordingStore.getState().abandonSession(recording.identity.id, 'idle');
    },
  };
}
