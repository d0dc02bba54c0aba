import { createStore, type StoreApi } from 'zustand';

import { COUNTDOWN_S } from '../domain/audio/cueTrack';
import type { Checkpoint } from '../domain/checkpoint';
import { startRun } from '../domain/run/runMachine';
import { recordRunEvent, restoreRunRecording, type RunRecording } from '../domain/run/runRecording';
import type { RunWorkout, SessionRequest } from '../domain/workout';
import { startInterval, type CancelTimer } from '../services/clock';
import { hasLiveSession } from './recordingStore';
import { createGpsMonitor, type GpsStatus } from './run/gpsMonitor';
import { createLiveRun, type LiveRun, type RunView } from './run/liveRun';
import { createRunClock } from './run/runClock';
import type { StoreDependencies } from './storeDependencies';

const TICK_INTERVAL_MS = 250;
const SERVICES_POLL_INTERVAL_MS = 2000;

const INITIAL_VIEW: RunView = {
  workout: { mode: 'open' },
  haptic: 'off',
  countdownS: 0,
  activeS: 0,
  isPaused: false,
  distanceM: null,
  speedKmh: null,
  averageSpeedKmh: null,
  hasSoundError: false,
};

/** The view of a run stays as it was after the run has ended, for the screen that is closing. */
interface RunStoreState extends RunView {
  gpsStatus: GpsStatus;
  /** Looks for a fix while the app is in the foreground, until the returned function is called. */
  previewGps(): () => void;
  requestLocationAccess(): Promise<void>;
  /** Reads location access again, and restarts updates that failed. */
  refreshGps(): Promise<void>;
  /** Starts the countdown. Does nothing while any session is live. */
  startRun(request: SessionRequest<RunWorkout>): void;
  setPaused(isPaused: boolean): void;
  stopRun(): Promise<void>;
  /** Ends the run without saving it. */
  cancelRun(): Promise<void>;
  /** Makes an interrupted session live again. Rejects when it cannot be resumed. */
  recoverSession(checkpoint: Checkpoint): Promise<void>;
}

export type RunStore = StoreApi<RunStoreState>;

export function createRunStore(dependencies: StoreDependencies): RunStore {
  const { services, recording, userData } = dependencies;
  const { clock, appState } = services;

  return createStore<RunStoreState>((set) => {
    const runClock = createRunClock(services);
    const gps = createGpsMonitor(dependencies, runClock, (fix) => {
      liveRun?.addFix(fix);
      updateView();
    });
    let liveRun: LiveRun | null = null;
    let previewCount = 0;
    let stopTicks: CancelTimer | null = null;
    let cancelServicesPoll: CancelTimer | null = null;

    /** Timers, fixes and the audio player all call this: each can be the only one that runs. */
    function updateView(): void {
      set({ ...liveRun?.updateView(), gpsStatus: gps.getStatus() });
    }

    async function refreshGps(): Promise<void> {
      const isEnabled = liveRun !== null || (previewCount > 0 && appState.isForeground());
      if (isEnabled) {
        stopTicks ??= startInterval(clock, updateView, TICK_INTERVAL_MS);
      } else {
        stopTicks?.();
        stopTicks = null;
      }
      await gps.setEnabled(isEnabled);
      updateView();
      cancelServicesPoll?.();
      // Android's Quick Settings turn Location on while the app stays in the foreground.
      if (gps.getStatus() === 'servicesOff' && appState.isForeground()) {
        cancelServicesPoll = clock.startTimer(() => void refreshGps(), SERVICES_POLL_INTERVAL_MS);
      }
    }

    function beginRun(runRecording: RunRecording): void {
      liveRun = createLiveRun(dependencies, runClock, runRecording, updateView);
      updateView();
      recording.getState().beginSession('run');
      void refreshGps();
    }

    async function endRun(end: (run: LiveRun) => Promise<void>): Promise<void> {
      if (!liveRun) return;
      const endedRun = liveRun;
      liveRun = null;
      await end(endedRun);
      await refreshGps();
    }

    appState.subscribe((isForeground) => {
      // The run clock must be read on both sides of a stay in the background.
      runClock.getTimeMs();
      if (!isForeground) liveRun?.writeCheckpoint();
      // Access can have changed in the system settings.
      if (isForeground || !liveRun) void refreshGps();
    });

    return {
      ...INITIAL_VIEW,
      gpsStatus: 'checking',
      refreshGps,

      previewGps() {
        previewCount += 1;
        void refreshGps();
        return () => {
          previewCount -= 1;
          void refreshGps();
        };
      },

      async requestLocationAccess() {
        await gps.requestAccess();
        await refreshGps();
      },

      startRun({ workout, haptic, practiceId }) {
        if (hasLiveSession(recording)) return;
        const countdownMs = COUNTDOWN_S * 1000;
        const identity = {
          id: services.createId(),
          practiceId,
          goalId: userData.getState().activeGoal?.id ?? null,
          startedAt: clock.getWallTimeMs() + countdownMs,
        };
        const state = startRun(workout, runClock.getTimeMs() + countdownMs);
        beginRun({ identity, haptic, state, track: [] });
      },

      setPaused(isPaused) {
        liveRun?.setPaused(isPaused);
        updateView();
      },

      stopRun: () => endRun((run) => run.save()),
      cancelRun: () => endRun((run) => run.discard()),

      async recoverSession(checkpoint) {
        if (hasLiveSession(recording)) return;
        const timeMs = runClock.getTimeMs();
        const restored = restoreRunRecording(checkpoint, timeMs);
        beginRun(recordRunEvent(restored, { type: 'resume', timeMs }));
      },
    };
  });
}
