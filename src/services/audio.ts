import { Asset } from 'expo-asset';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

import countdown from '../../assets/sounds/countdown.wav';
import end from '../../assets/sounds/end.wav';
import goal from '../../assets/sounds/goal.wav';
import level from '../../assets/sounds/level.wav';
import recovery from '../../assets/sounds/recovery.wav';
import shuttle from '../../assets/sounds/shuttle.wav';
import work from '../../assets/sounds/work.wav';
import {
  convertToFileTimeS,
  convertToPositionS,
  COUNTDOWN_S,
  type CueTrack,
  type SoundName,
} from '../domain/audio/cueTrack';
import { loadSoundBank, renderWav } from '../domain/audio/wav';
import { createTaskQueue } from '../domain/taskQueue';
import type { AudioStorage } from './audioStorage';
import type { Clock } from './clock';

export const STATUS_INTERVAL_MS = 250;
const PLAYER_TIMEOUT_MS = 5000;
const SOUND_MODULES: Record<SoundName, number> = {
  countdown,
  shuttle,
  level,
  goal,
  end,
  work,
  recovery,
};

export interface PlaybackOptions {
  /** `doNotMix` pauses other audio and lets a call pause the track: for a Formal Test only. */
  interruptionMode: 'mixWithOthers' | 'doNotMix';
  /** From 0 to 1. At 0 the track is silent, and still keeps the app running in the background. */
  volume: number;
  /** Shown in Android's media notification. */
  title: string;
  /**
   * Called every `STATUS_INTERVAL_MS` while the track plays, and when it starts or stops. The
   * native player times it, so it is a heartbeat that continues while the screen is locked and
   * Android has stopped JavaScript timers. It can be late: read `getStatus` for current values.
   */
  onStatus: () => void;
}

interface PlaybackStatus {
  /** Session time (see `CueTrack`): negative in the countdown, and counted across repeats. */
  positionS: number;
  /** False before playback starts, and after a call or lost headphones paused it. */
  isPlaying: boolean;
}

/** A loaded track. After `release` or `finish`, call no other method. */
export interface Playback {
  /**
   * Seeks to `positionS` and plays. Use it to start (`-COUNTDOWN_S`, or 0 for no countdown), to
   * resume after a pause or a recovery, and to correct drift from another clock.
   */
  play(positionS: number): Promise<void>;
  pause(): void;
  setVolume(volume: number): void;
  getStatus(): PlaybackStatus;
  /**
   * Ends a looped track, which has no end of its own: plays the `end` sound, then releases. Call
   * it from `onStatus` once the last work phase is over.
   */
  finish(): Promise<void>;
  /** Stops at once and returns audio to other apps. A second call does nothing. */
  release(): void;
}

export interface AudioService {
  /**
   * Renders `track` to a file and loads it, paused. It sounds with the silent switch on and the
   * screen locked, provided that playback starts in the foreground. One track plays at a time.
   * Rejects when the file cannot be written or loaded.
   */
  loadTrack(track: CueTrack, options: PlaybackOptions): Promise<Playback>;
  /** Plays one sound now, for signals whose timing is not measured. Resolves when it has ended. */
  playSound(sound: SoundName, volume: number): Promise<void>;
}

/** iOS resets omitted fields, so the mode is always set completely. */
function setAudioMode(interruptionMode: PlaybackOptions['interruptionMode']): Promise<void> {
  return setAudioModeAsync({
    interruptionMode,
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
  });
}

/** Resolves once `player` reports `flag`. Rejects on a player error or after the timeout. */
function waitForStatus(
  clock: Clock,
  player: AudioPlayer,
  flag: 'isLoaded' | 'didJustFinish',
): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('playbackStatusUpdate', (status: AudioStatus) => {
      if (status.error || status[flag]) settlePromise(status.error);
    });
    const cancelTimeout = clock.startTimer(
      () => settlePromise(`no ${flag} status within ${PLAYER_TIMEOUT_MS} ms`),
      PLAYER_TIMEOUT_MS,
    );
    function settlePromise(errorMessage: string | null): void {
      subscription.remove();
      cancelTimeout();
      if (errorMessage) reject(new Error(`Audio player failed: ${errorMessage}`));
      else resolve();
    }
    // The player loads on another thread, so its event can precede the listener.
    if (flag === 'isLoaded' && player.isLoaded) settlePromise(null);
  });
}

/** Pausing is what gives up the iOS audio session and Android's audio focus. */
function releasePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

export function createAudioService(clock: Clock, storage: AudioStorage): AudioService {
  let activePlayback: Playback | null = null;
  let pendingLoadCount = 0;
  // Loads are queued: they write the same file, and each must release the track before it.
  const enqueueTask = createTaskQueue();

  async function readSoundFile(sound: SoundName): Promise<Uint8Array> {
    const asset = await Asset.fromModule(SOUND_MODULES[sound]).downloadAsync();
    return storage.readBytes(asset.localUri ?? asset.uri);
  }

  async function playSound(sound: SoundName, volume: number): Promise<void> {
    // A track's mode has priority: a sound check can still be playing when a test starts.
    if (!activePlayback && pendingLoadCount === 0) await setAudioMode('mixWithOthers');
    const player = createAudioPlayer(SOUND_MODULES[sound]);
    try {
      player.volume = volume;
      player.play();
      await waitForStatus(clock, player, 'didJustFinish');
    } finally {
      releasePlayer(player);
    }
  }

  function createPlayback(player: AudioPlayer, track: CueTrack, onStatus: () => void): Playback {
    const subscription = player.addListener('playbackStatusUpdate', () => {
      // Keeps the count of repeats current even when the caller does not read the status.
      if (track.isLooped) playback.getStatus();
      onStatus();
    });
    let lastStatus: PlaybackStatus = { positionS: -COUNTDOWN_S, isPlaying: false };
    let lastStatusTimeMs = clock.getMonotonicTimeMs();
    let pendingSeekCount = 0;
    let shouldPlay = false;

    function recordStatus(status: PlaybackStatus): PlaybackStatus {
      lastStatus = status;
      lastStatusTimeMs = clock.getMonotonicTimeMs();
      return status;
    }

    const playback: Playback = {
      async play(positionS) {
        shouldPlay = true;
        recordStatus({ positionS, isPlaying: lastStatus.isPlaying });
        pendingSeekCount += 1;
        try {
          // The default tolerance on iOS is unlimited.
          await player.seekTo(convertToFileTimeS(track, positionS), 0, 0);
        } finally {
          pendingSeekCount -= 1;
        }
        if (shouldPlay) player.play();
      },
      pause() {
        shouldPlay = false;
        player.pause();
      },
      setVolume(volume) {
        player.volume = volume;
      },
      getStatus() {
        if (pendingSeekCount > 0) return lastStatus;
        const { currentTime, playing } = player.currentStatus;
        const elapsedS = (clock.getMonotonicTimeMs() - lastStatusTimeMs) / 1000;
        const expectedS = lastStatus.positionS + (lastStatus.isPlaying ? elapsedS : 0);
        const positionS = convertToPositionS(track, currentTime, expectedS);
        return recordStatus({ positionS, isPlaying: playing });
      },
      async finish() {
        const { volume } = player;
        subscription.remove();
        // The muted track keeps the app running in the background until the sound has ended.
        player.volume = 0;
        await playSound('end', volume).finally(playback.release);
      },
      release() {
        if (activePlayback !== playback) return;
        activePlayback = null;
        shouldPlay = false;
        subscription.remove();
        releasePlayer(player);
      },
    };
    return playback;
  }

  async function openTrack(track: CueTrack, options: PlaybackOptions): Promise<Playback> {
    activePlayback?.release();
    const uri = storage.writeTrack(renderWav(track, await loadSoundBank(readSoundFile)));
    await setAudioMode(options.interruptionMode);
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    try {
      await waitForStatus(clock, player, 'isLoaded');
    } catch (error) {
      releasePlayer(player);
      throw error;
    }
    player.loop = track.isLooped;
    player.volume = options.volume;
    // Android stops background audio without this foreground service. iOS does not need it, and
    // its lock-screen controls would let a pocket pause a test.
    if (Platform.OS === 'android') {
      player.setActiveForLockScreen(true, { title: options.title }, { isLiveStream: true });
    }
    activePlayback = createPlayback(player, track, options.onStatus);
    return activePlayback;
  }

  function loadTrack(track: CueTrack, options: PlaybackOptions): Promise<Playback> {
    pendingLoadCount += 1;
    return enqueueTask(() => openTrack(track, options)).finally(() => {
      pendingLoadCount -= 1;
    });
  }

  return { loadTrack, playSound };
}
