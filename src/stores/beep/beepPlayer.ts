import { getBeepDisplay, type BeepDisplay } from '../../domain/beep/beepDisplay';
import {
  canPlay,
  countCompletedShuttles,
  createBeepState,
  isRunning,
  reduceBeepState,
  type BeepEvent,
} from '../../domain/beep/beepMachine';
import { createBeepCheckpoint, type BeepSetup } from '../../domain/beep/beepSession';
import { createBeepTrack } from '../../domain/beep/beepTrack';
import { createRhythmSchedule } from '../../domain/beep/schedule';
import { CHECKPOINT_INTERVAL_MS, type Checkpoint } from '../../domain/checkpoint';
import { getProtocol } from '../../library/library';
import type { CancelTimer } from '../../services/clock';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';
import { playDueSignals, type BeepOutputs, type SignalSource } from './beepSignals';

/** The screen shows tenths of a second. */
const MAX_TICK_MS = 100;
const MIN_TICK_MS = 8;
/** Leaves a second for a late status event and the write. */
const CHECKPOINT_DUE_S = CHECKPOINT_INTERVAL_MS / 1000 - 1;

export interface LiveBeep extends SignalSource {
  display: BeepDisplay;
}

/** Connects one session's state machine to the audio, the signals and the recording. */
export interface BeepPlayer {
  /** Marks the session as live and plays it. */
  start(): void;
  /** Frees the audio of a player that will not be started. */
  release(): void;
  pause(): void;
  resume(): void;
  stop(): void;
  setOutputs(changes: Partial<BeepOutputs>): void;
}

/** Renders and loads the audio of `setup`. `publish` receives every change once it has started. */
export async function loadBeepPlayer(
  dependencies: StoreDependencies,
  setup: BeepSetup,
  playedS: number,
  publish: (live: LiveBeep) => void,
): Promise<BeepPlayer> {
  const { audio, clock, haptics } = dependencies.services;
  const { settings } = dependencies.settings.getState();
  const recording = dependencies.recording.getState();
  const isTest = setup.kind === 'formalTest';
  const protocol = getProtocol(setup.workout.protocolId);
  const schedule = createRhythmSchedule(protocol, setup.workout);
  const track = createBeepTrack(schedule, setup.goalScore);

  let state = createBeepState(schedule, isTest, playedS);
  let checkpointedState = state;
  let outputs: BeepOutputs = {
    hasBeeps: isTest || settings.beepsEnabled,
    hasSpeech: settings.spokenLevelsEnabled,
    // A pulse on each beep would be felt as an extra step of the haptic guide.
    hasHaptics: settings.hapticSupport !== 'unsupported' && setup.haptic === 'off',
  };
  let isLive = false;
  let cancelTick: CancelTimer | null = null;

  const getVolume = (): number => (isTest || outputs.hasBeeps ? settings.volume : 0);
  const playback = await audio.loadTrack(track, {
    interruptionMode: isTest ? 'doNotMix' : 'mixWithOthers',
    volume: getVolume(),
    title: dependencies.i18n.t(`common.activity.${setup.kind}`),
    onStatus: readPlayer,
  });

  function getLiveBeep(): LiveBeep {
    return { setup, protocol, track, state, outputs, display: getBeepDisplay(state) };
  }

  function createCheckpoint(): Checkpoint | null {
    return createBeepCheckpoint(setup, protocol, state, clock.getWallTimeMs());
  }

  function writeCheckpoint(): void {
    checkpointedState = state;
    const checkpoint = createCheckpoint();
    if (checkpoint) void recording.writeCheckpoint(checkpoint);
  }

  function isCheckpointDue(): boolean {
    return (
      state.playedS - checkpointedState.playedS >= CHECKPOINT_DUE_S ||
      countCompletedShuttles(state) > countCompletedShuttles(checkpointedState)
    );
  }

  function endPlayback(): void {
    isLive = false;
    cancelTick?.();
    if (state.status === 'finished' && track.isLooped) {
      playback.finish().catch((error: unknown) => reportError('End sound failed', error));
    } else {
      playback.release();
    }
  }

  function saveSession(): void {
    endPlayback();
    const checkpoint = createCheckpoint();
    if (checkpoint) void recording.saveSession({ session: checkpoint.session, track: [] });
    else void recording.abandonSession(setup.id, state.playedS > 0 ? 'empty' : 'idle');
  }

  function handleInterruption(): void {
    if (outputs.hasHaptics) {
      haptics.playSignal().catch((error: unknown) => reportError('Beep haptic failed', error));
    }
    const checkpoint = createCheckpoint();
    if (checkpoint && !canPlay(state)) {
      endPlayback();
      void recording.interruptSession(checkpoint);
    } else {
      pausePlayback();
    }
  }

  function pausePlayback(): void {
    playback.pause();
    writeCheckpoint();
  }

  /** Ticks keep the display current and notice a silent stall. One falls on every beep. */
  function scheduleTick({ remainingS }: BeepDisplay): void {
    const delayMs = remainingS > 0 ? Math.ceil(remainingS * 1000) : MAX_TICK_MS;
    cancelTick = clock.startTimer(
      readPlayer,
      Math.min(MAX_TICK_MS, Math.max(MIN_TICK_MS, delayMs)),
    );
  }

  function dispatchEvent(event: BeepEvent): void {
    if (!isLive) return;
    const previousState = state;
    state = reduceBeepState(state, event);
    if (state === previousState) return;
    cancelTick?.();
    const live = getLiveBeep();
    publish(live);
    switch (state.status) {
      case 'starting':
      case 'playing':
        playDueSignals(dependencies, live, previousState.positionS);
        if (isCheckpointDue()) writeCheckpoint();
        return scheduleTick(live.display);
      case 'paused':
        return pausePlayback();
      case 'interrupted':
        return handleInterruption();
      case 'finished':
        return saveSession();
    }
  }

  function readPlayer(): void {
    if (!isLive) return;
    const status = playback.getStatus();
    if (isRunning(state)) {
      dispatchEvent({ type: 'playerStatus', ...status, timeMs: clock.getMonotonicTimeMs() });
    } else if (status.isPlaying) {
      // The system resumes playback after a call, while the runner is not at a line.
      playback.pause();
    }
  }

  function resumePlayback(): void {
    if (!isLive || !canPlay(state)) return;
    dispatchEvent({ type: 'play', timeMs: clock.getMonotonicTimeMs() });
    playback.play(state.positionS).catch((error: unknown) => {
      reportError(`Playback of session ${setup.id} failed`, error);
      dispatchEvent({ type: 'playerError' });
    });
  }

  return {
    start() {
      isLive = true;
      // Replaces the checkpoint of a resumed test, so that it can no longer be saved as a test.
      writeCheckpoint();
      resumePlayback();
      recording.beginSession(setup.kind);
    },
    release: playback.release,
    pause() {
      readPlayer();
      dispatchEvent({ type: 'pause' });
    },
    resume: resumePlayback,
    stop() {
      // This reading can still reveal an interruption, which then ends the test instead.
      readPlayer();
      if (isLive) saveSession();
    },
    setOutputs(changes) {
      if (!isLive) return;
      outputs = { ...outputs, ...changes };
      playback.setVolume(getVolume());
      publish(getLiveBeep());
    },
  };
}
