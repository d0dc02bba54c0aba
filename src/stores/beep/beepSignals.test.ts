import { createManualClock, DEFAULT_START_TIME_MS } from '../../../dev/fakes/manualClock';
import {
  HELD_WORKOUT,
  playSeconds,
  RISING_WORKOUT,
  startBeeps,
} from '../../../dev/testing/beepSessions';
import { type StoreHarness } from '../../../dev/testing/storeHarness';
import { HOUR_MS } from '../../domain/calendar';

const COUNTDOWN_MS = 5000;

/** Returns the session time of every haptic from the start signal on. */
function listHapticTimesS({ services: { haptics } }: StoreHarness): number[] {
  return [...haptics.pulses.map(({ timeMs }) => timeMs), ...haptics.signalTimesMs]
    .map((timeMs) => (timeMs - COUNTDOWN_MS) / 1000)
    .filter((timeS) => timeS >= 0)
    .sort((first, second) => first - second);
}

describe('timing', () => {
  it('marks 60 s at 60 s after eight trips to the background', async () => {
    const harness = await startBeeps(HELD_WORKOUT);

    for (let trip = 0; trip < 8; trip++) {
      harness.services.appState.setForeground(false);
      harness.services.clock.suspend(4300);
      harness.services.appState.setForeground(true);
      await playSeconds(harness, 2.7);
    }
    await playSeconds(harness, 5);

    expect(listHapticTimesS(harness).at(-1)).toBeCloseTo(60, 1);
  });

  it('marks the last beep within 50 ms when every timer is 10 ms late', async () => {
    const clock = createManualClock(DEFAULT_START_TIME_MS, () => 10);
    const harness = await startBeeps(undefined, { clock });

    await playSeconds(harness, 1322);

    const [, ...beepTimesS] = listHapticTimesS(harness);
    expect(beepTimesS).toHaveLength(247);
    expect(beepTimesS[246]).toBeCloseTo(1321.15, 1);
  });

  it('is at the right shuttle after JavaScript was suspended', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 100);

    harness.services.clock.suspend(60_000);

    expect(harness.stores.beep.getState().live).toMatchObject({
      state: { status: 'playing' },
      display: { current: { level: 3, shuttle: 5 }, nextBeepS: expect.closeTo(164.895, 3) },
    });
  });

  it('is not moved by a change of the device clock', async () => {
    const harness = await startBeeps();

    harness.services.clock.shiftWallTime(HOUR_MS);
    await playSeconds(harness, 10);

    expect(harness.stores.beep.getState().live.state).toMatchObject({
      status: 'playing',
      playedS: 10,
    });
  });
});

describe('haptics', () => {
  it('fall on each beep', async () => {
    const harness = await startBeeps();

    await playSeconds(harness, 28);

    expect(listHapticTimesS(harness)).toEqual([0, 9, 18, 27].map((s) => expect.closeTo(s, 1)));
  });

  it('that were missed while JavaScript was suspended are skipped', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 100);

    harness.services.clock.suspend(60_000);
    await playSeconds(harness, 4);

    expect(listHapticTimesS(harness).filter((timeS) => timeS > 100)).toEqual([]);
  });

  it('use the strength from Settings', async () => {
    const harness = await startBeeps(undefined, { settings: { hapticStrength: 'light' } });

    await playSeconds(harness, 10);

    expect(harness.services.haptics.pulses.at(-1).strength).toBe('light');
  });

  it('stop when switched off', async () => {
    const harness = await startBeeps();
    await playSeconds(harness, 1);

    harness.stores.beep.getState().setOutputs({ hasHaptics: false });
    await playSeconds(harness, 30);

    expect(listHapticTimesS(harness)).toHaveLength(1);
  });

  it('signal the goal just after its beep', async () => {
    const harness = await startBeeps(undefined, { goal: 'gb-scottish-fire' });

    await playSeconds(harness, 493);

    expect(listHapticTimesS(harness).slice(-2)).toEqual([
      expect.closeTo(490.21, 1),
      expect.closeTo(490.96, 0.7),
    ]);
  });
});

describe('speech', () => {
  it('says each level once', async () => {
    const harness = await startBeeps();

    await playSeconds(harness, 130);

    expect(harness.services.speech.spokenTexts).toEqual(['Level 1', 'Level 2', 'Level 3']);
  });

  it('waits until the level beep has ended', async () => {
    const harness = await startBeeps();

    await playSeconds(harness, 63.7);

    expect(harness.services.speech.spokenTexts).not.toContain('Level 2');
  });

  it('adds the score for an organizer that does not count in levels', async () => {
    const harness = await startBeeps({ ...RISING_WORKOUT, notation: 'stages' });

    await playSeconds(harness, 130);

    expect(harness.services.speech.spokenTexts.at(-1)).toBe('Level 3, after 2 stages');
  });

  it('follows the language setting', async () => {
    const harness = await startBeeps(undefined, { settings: { language: 'es' } });

    await playSeconds(harness, 2);

    expect(harness.services.speech.spokenTexts).toEqual(['Nivel 1']);
  });

  it.each([
    ['a test', undefined, 'Goal reached'],
    ['practice', RISING_WORKOUT, 'Goal shuttle played'],
  ])('announces the goal in %s', async (_, workout, expectedText) => {
    const harness = await startBeeps(workout, { goal: 'gb-scottish-fire' });

    await playSeconds(harness, 493);

    expect(harness.services.speech.spokenTexts.at(-1)).toBe(expectedText);
  });

  it('announces the phases of a saved practice, with no recovery after the last', async () => {
    const harness = await startBeeps({ ...HELD_WORKOUT, repeats: 2 });

    await playSeconds(harness, 160);

    expect(harness.services.speech.spokenTexts).toEqual([
      'Repeat 1 of 2',
      'Recovery',
      'Repeat 2 of 2',
    ]);
  });

  it('is silent when spoken levels are off', async () => {
    const harness = await startBeeps(undefined, { settings: { spokenLevelsEnabled: false } });

    await playSeconds(harness, 70);

    expect(harness.services.speech.spokenTexts).toEqual([]);
  });
});
