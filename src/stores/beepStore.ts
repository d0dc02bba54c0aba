import { createStore, type StoreApi } from 'zustand';

import {
  createRisingWorkout,
  findGoalScore,
  readBeepCheckpoint,
  type BeepSetup,
} from '../domain/beep/beepSession';
import type { Checkpoint } from '../domain/checkpoint';
import type { RhythmWorkout, SessionRequest } from '../domain/workout';
import { getRhythmProtocol } from '../library/requirements';
import { loadBeepPlayer, type BeepPlayer, type LiveBeep } from './beep/beepPlayer';
import type { BeepOutputs } from './beep/beepSignals';
import { hasLiveSession } from './recordingStore';
import type { StoreDependencies } from './storeDependencies';

/** Beep Rhythm and Formal Tests. The three ways to start reject when the audio cannot be loaded. */
interface BeepStoreState {
  /** The current session, or the last one, which its screen shows while it is being saved. */
  live: LiveBeep | null;
  /** Starts a test on the active goal's protocol. Rejects unless that is EXACT. */
  startTest(): Promise<void>;
  startRhythm(request: SessionRequest<RhythmWorkout>): Promise<void>;
  /** Makes an interrupted session live again, as practice. */
  recoverSession(checkpoint: Checkpoint): Promise<void>;
  /** Does nothing in a test. */
  pauseSession(): void;
  resumeSession(): void;
  /** Saves the session at its last completed shuttle. With none, nothing is saved. */
  stopSession(): void;
  setOutputs(changes: Partial<BeepOutputs>): void;
}

export type BeepStore = StoreApi<BeepStoreState>;

export function createBeepStore(dependencies: StoreDependencies): BeepStore {
  const { services, userData, recording } = dependencies;
  let player: BeepPlayer | null = null;
  let isLoading = false;

  return createStore<BeepStoreState>((set) => {
    async function openSession(setup: BeepSetup, playedS: number): Promise<void> {
      if (isLoading || hasLiveSession(recording)) {
        throw new Error(`Session ${setup.id} cannot start while another is loading or live`);
      }
      isLoading = true;
      try {
        const loadedPlayer = await loadBeepPlayer(dependencies, setup, playedS, (live) =>
          set({ live }),
        );
        // The user can leave the setup screen and start a run while the audio loads.
        if (hasLiveSession(recording)) {
          loadedPlayer.release();
          throw new Error(`Session ${setup.id} cannot start: a run started while it was loading`);
        }
        player = loadedPlayer;
      } finally {
        isLoading = false;
      }
      player.start();
    }

    function startSession(
      kind: BeepSetup['kind'],
      request: SessionRequest<RhythmWorkout>,
    ): Promise<void> {
      const goal = userData.getState().activeGoal;
      const setup = {
        ...request,
        id: services.createId(),
        kind,
        goalId: goal?.id ?? null,
        goalScore: findGoalScore(goal, request.workout),
        startedAt: services.clock.getWallTimeMs(),
      };
      return openSession(setup, 0);
    }

    return {
      live: null,
      async startTest() {
        const goal = userData.getState().activeGoal;
        const protocol = getRhythmProtocol(goal);
        const workout = createRisingWorkout(goal, protocol, 1);
        if (workout.exactness !== 'EXACT') {
          throw new Error(`A Formal Test needs an EXACT goal and protocol; got ${protocol.id}`);
        }
        await startSession('formalTest', { workout, haptic: 'off', practiceId: null });
      },
      startRhythm: (request) => startSession('beepRhythm', request),
      async recoverSession(checkpoint) {
        const { setup, playedS } = readBeepCheckpoint(checkpoint);
        await openSession(setup, playedS);
      },
      pauseSession: () => player?.pause(),
      resumeSession: () => player?.resume(),
      stopSession: () => player?.stop(),
      setOutputs: (changes) => player?.setOutputs(changes),
    };
  });
}
