import { COUNTDOWN_S, type CueTrack, type SoundName } from '../../src/domain/audio/cueTrack';
import {
  STATUS_INTERVAL_MS,
  type AudioService,
  type Playback,
  type PlaybackOptions,
} from '../../src/services/audio';
import { startInterval, type CancelTimer, type Clock } from '../../src/services/clock';

interface FakePlayback extends Playback {
  track: CueTrack;
  options: PlaybackOptions;
  volume: number;
  isReleased: boolean;
  /** The argument of each call to `play`. */
  playPositionsS: number[];
  /** Pauses without being asked to and reports it, like a call or lost headphones. */
  interrupt(): void;
  /** Stops the position and the status events, while the status still says playing. */
  stall(): void;
  /** Continues after `interrupt` or `stall`, as the system does after a call. */
  recover(): void;
}

export interface FakeAudio extends AudioService {
  /** Every track that was loaded, oldest first. */
  playbacks: FakePlayback[];
  /** Every sound from `playSound` and `finish`, oldest first. */
  playedSounds: SoundName[];
  /** While true, `loadTrack` and `playSound` reject, as on a full disk. */
  isFailing: boolean;
  /** Returns the track that was loaded last. Throws when there is none. */
  getPlayback(): FakePlayback;
}

function createFakePlayback(
  clock: Clock,
  track: CueTrack,
  options: PlaybackOptions,
  playedSounds: SoundName[],
): FakePlayback {
  const endS = track.isLooped ? Infinity : track.durationS - COUNTDOWN_S;
  let mode: 'paused' | 'playing' | 'stalled' = 'paused';
  let anchor = { positionS: -COUNTDOWN_S, timeMs: 0 };
  let cancelHeartbeat: CancelTimer | null = null;

  function getPositionS(): number {
    const elapsedS = mode === 'playing' ? (clock.getMonotonicTimeMs() - anchor.timeMs) / 1000 : 0;
    return Math.min(anchor.positionS + elapsedS, endS);
  }

  function sendHeartbeat(): void {
    if (getPositionS() >= endS) setMode('paused');
    options.onStatus();
  }

  function setMode(nextMode: typeof mode, positionS = getPositionS()): void {
    mode = playback.isReleased ? 'paused' : nextMode;
    anchor = { positionS, timeMs: clock.getMonotonicTimeMs() };
    cancelHeartbeat?.();
    cancelHeartbeat =
      mode === 'playing' ? startInterval(clock, sendHeartbeat, STATUS_INTERVAL_MS) : null;
  }

  const playback: FakePlayback = {
    track,
    options,
    volume: options.volume,
    isReleased: false,
    playPositionsS: [],
    async play(positionS) {
      playback.playPositionsS.push(positionS);
      setMode('playing', positionS);
    },
    pause: () => setMode('paused'),
    setVolume(volume) {
      playback.volume = volume;
    },
    getStatus() {
      const positionS = getPositionS();
      return { positionS, isPlaying: mode !== 'paused' && positionS < endS };
    },
    async finish() {
      playedSounds.push('end');
      playback.release();
    },
    release() {
      setMode('paused');
      playback.isReleased = true;
    },
    interrupt() {
      setMode('paused');
      if (!playback.isReleased) options.onStatus();
    },
    stall: () => setMode('stalled'),
    recover: () => setMode('playing'),
  };
  return playback;
}

/** Returns silent audio whose position and status events follow `clock`. */
export function createFakeAudio(clock: Clock): FakeAudio {
  function assertWorking(): void {
    if (audio.isFailing) throw new Error('Simulated audio failure');
  }

  const audio: FakeAudio = {
    playbacks: [],
    playedSounds: [],
    isFailing: false,
    getPlayback() {
      const playback = audio.playbacks.at(-1);
      if (!playback) throw new Error('No track has been loaded');
      return playback;
    },
    async loadTrack(track, options) {
      assertWorking();
      audio.playbacks.at(-1)?.release();
      const playback = createFakePlayback(clock, track, options, audio.playedSounds);
      audio.playbacks.push(playback);
      return playback;
    },
    async playSound(sound) {
      assertWorking();
      audio.playedSounds.push(sound);
    },
  };
  return audio;
}
