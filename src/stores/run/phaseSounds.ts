import {
  createRepeatTrack,
  createSingleTrack,
  MAX_SOUND_DURATION_S,
  type Cue,
  type CueTrack,
} from '../../domain/audio/cueTrack';
import { getPlannedDurationS } from '../../domain/run/phases';
import type { RunWorkout } from '../../domain/workout';
import type { Playback } from '../../services/audio';
import { reportError } from '../../services/reportError';
import type { StoreDependencies } from '../storeDependencies';

const MAX_DRIFT_S = 0.75;
/** The time that the player gets to start before it is checked, and corrected again. */
const CORRECTION_INTERVAL_S = 3;
/** A looped track is ended this early, before it signals a recovery that does not follow. */
const LOOP_END_LEAD_S = 0.25;

export interface PhaseSounds {
  /** Makes the player follow the run. `positionS` is active time, negative in the countdown. */
  followRun(positionS: number, isPaused: boolean): void;
  /** True after the track failed to load or to play, until it plays again. */
  hasFailed(): boolean;
  release(): void;
}

function createWorkoutTrack(workout: RunWorkout): CueTrack {
  if (workout.mode === 'intervals') return createRepeatTrack(workout.workS, workout.recoveryS);
  const endCues: Cue[] = workout.mode === 'steady' ? [{ sound: 'end', timeS: workout.workS }] : [];
  return createSingleTrack([{ sound: 'work', timeS: 0 }, ...endCues]);
}

/**
 * Loads the workout's sounds as one track, so that they play while JavaScript is suspended. The
 * run's clock leads: a run goes on when its audio stops. `onStatus` is the player's heartbeat.
 */
export function loadPhaseSounds(
  { services, settings, i18n }: StoreDependencies,
  workout: RunWorkout,
  onStatus: () => void,
): PhaseSounds {
  const track = createWorkoutTrack(workout);
  const plannedS = getPlannedDurationS(workout);
  const { beepsEnabled, volume } = settings.getState().settings;
  let playback: Playback | null = null;
  let isReleased = false;
  let hasFailed = false;
  /** The position of the latest `startPlayer`, or null while the run has the player paused. */
  let playedAtS: number | null = null;

  function handleError(error: unknown): void {
    reportError('Playing phase sounds failed', error);
    hasFailed = true;
  }

  function release(): void {
    isReleased = true;
    playback?.release();
    playback = null;
  }

  function startPlayer(player: Playback, positionS: number): void {
    playedAtS = positionS;
    player.play(positionS).then(() => (hasFailed = false), handleError);
  }

  function isOutOfSync(player: Playback, positionS: number): boolean {
    if (playedAtS === null) return true;
    if (positionS - playedAtS < CORRECTION_INTERVAL_S) return false;
    const status = player.getStatus();
    return !status.isPlaying || Math.abs(status.positionS - positionS) > MAX_DRIFT_S;
  }

  function followRun(positionS: number, isPaused: boolean): void {
    if (!playback) return;
    if (positionS >= plannedS + MAX_SOUND_DURATION_S) {
      release();
    } else if (isPaused) {
      if (playedAtS !== null) playback.pause();
      playedAtS = null;
    } else if (track.isLooped && positionS >= plannedS - LOOP_END_LEAD_S) {
      playback.finish().catch(handleError);
      playback = null;
    } else if (isOutOfSync(playback, positionS)) {
      startPlayer(playback, positionS);
    }
  }

  services.audio
    .loadTrack(track, {
      interruptionMode: 'mixWithOthers',
      volume: beepsEnabled ? volume : 0,
      title: i18n.t('common.evidence.run'),
      onStatus,
    })
    .then((loadedPlayback) => {
      playback = loadedPlayback;
      if (isReleased) release();
      else onStatus();
    }, handleError);

  return { followRun, hasFailed: () => hasFailed, release };
}
