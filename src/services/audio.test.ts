import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createManualClock } from '../../dev/fakes/manualClock';
import { flushPromises } from '../../dev/testing/testServices';
import { createRepeatTrack } from '../domain/audio/cueTrack';
import { createWavHeader } from '../domain/audio/wav';
import { createAudioService, type PlaybackOptions } from './audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///sound' }) }) },
}));

function createPlayer() {
  const listeners = new Set<(status: object) => void>();
  return {
    isLoaded: true,
    loop: false,
    volume: 1,
    currentStatus: { currentTime: 0, playing: false },
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    setActiveForLockScreen: jest.fn(),
    addListener(_: string, listener: (status: object) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (status: object) => listeners.forEach((listener) => listener(status)),
  };
}

function setUp() {
  const clock = createManualClock();
  const players = [createPlayer(), createPlayer()];
  const createPlayerMock = createAudioPlayer as jest.Mock;
  createPlayerMock.mockReset().mockReturnValueOnce(players[0]).mockReturnValueOnce(players[1]);
  const audio = createAudioService(clock, {
    readBytes: async () => createWavHeader(0),
    writeTrack: () => 'file:///track',
  });
  const onStatus = jest.fn();
  const loadTrack = (interruptionMode: PlaybackOptions['interruptionMode'] = 'mixWithOthers') =>
    audio.loadTrack(createRepeatTrack(60, 30), {
      interruptionMode,
      volume: 0.5,
      title: 'Practice',
      onStatus,
    });
  return { clock, audio, player: players[0], nextPlayer: players[1], onStatus, loadTrack };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each(['mixWithOthers', 'doNotMix'] as const)(
  'a track in mode %s plays in the background and with the silent switch on',
  async (interruptionMode) => {
    await setUp().loadTrack(interruptionMode);

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        interruptionMode,
        playsInSilentMode: true,
        shouldPlayInBackground: true,
      }),
    );
  },
);

test.each([
  ['android', 1],
  ['ios', 0],
] as const)('on %s, the media notification is activated %d times', async (platform, callCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { player, loadTrack } = setUp();

  await loadTrack();

  expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(callCount);
});

test('a position in a later repeat is sought in the file with no tolerance', async () => {
  const { player, loadTrack } = setUp();

  await (await loadTrack()).play(190);

  expect(player.seekTo).toHaveBeenCalledWith(15, 0, 0);
});

test('the position counts across loop points', async () => {
  const { clock, player, loadTrack } = setUp();
  const playback = await loadTrack();
  await playback.play(0);
  player.currentStatus = { currentTime: 5, playing: true };
  player.emit({});

  clock.advance(200_000);
  player.currentStatus = { currentTime: 24.8, playing: true };

  expect(playback.getStatus().positionS).toBeCloseTo(199.8);
});

test('a pause during a seek keeps the player from starting', async () => {
  const { player, loadTrack } = setUp();
  const playback = await loadTrack();

  const playing = playback.play(0);
  playback.pause();
  await playing;

  expect(player.play).not.toHaveBeenCalled();
});

test('a native status event reaches onStatus', async () => {
  const { player, onStatus, loadTrack } = setUp();
  await loadTrack();

  player.emit({});

  expect(onStatus).toHaveBeenCalledTimes(1);
});

test('releasing twice releases the player once', async () => {
  const { player, loadTrack } = setUp();
  const playback = await loadTrack();

  playback.release();
  playback.release();

  expect(player.release).toHaveBeenCalledTimes(1);
});

test('loading a track releases the previous one', async () => {
  const { player, loadTrack } = setUp();
  await loadTrack();

  await loadTrack();

  expect(player.release).toHaveBeenCalled();
});

test('of two tracks that load at once, the later releases the earlier', async () => {
  const { player, loadTrack } = setUp();

  await Promise.all([loadTrack(), loadTrack()]);

  expect(player.release).toHaveBeenCalled();
});

test('finishing keeps the track until the end sound is over', async () => {
  const { player, nextPlayer, loadTrack } = setUp();
  const finishing = (await loadTrack()).finish();
  await flushPromises();
  expect(player.release).not.toHaveBeenCalled();

  nextPlayer.emit({ didJustFinish: true });
  await finishing;

  expect(player.release).toHaveBeenCalled();
});

test('a single sound does not change the mode of a playing track', async () => {
  const { audio, nextPlayer, loadTrack } = setUp();
  await loadTrack('doNotMix');

  const playing = audio.playSound('shuttle', 1);
  nextPlayer.emit({ didJustFinish: true });
  await playing;

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('a single sound does not change the mode of a track that is still loading', async () => {
  const { audio, player, nextPlayer, loadTrack } = setUp();
  player.isLoaded = false;
  void loadTrack('doNotMix');
  await flushPromises();

  const playing = audio.playSound('shuttle', 1);
  nextPlayer.emit({ didJustFinish: true });
  await playing;

  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});

test('a track that fails to load rejects with the player error', async () => {
  const { player, loadTrack } = setUp();
  player.isLoaded = false;
  const loading = loadTrack();
  await flushPromises();

  player.emit({ error: 'unreadable' });

  await expect(loading).rejects.toThrow('Audio player failed: unreadable');
});

test('a track that never loads rejects after the timeout', async () => {
  const { clock, player, loadTrack } = setUp();
  player.isLoaded = false;
  const loading = loadTrack();
  await flushPromises();

  clock.advance(5000);

  await expect(loading).rejects.toThrow('no isLoaded status within 5000 ms');
});
