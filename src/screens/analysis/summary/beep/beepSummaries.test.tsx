import { screen } from '@testing-library/react-native';

import { DEFAULT_START_TIME_MS } from '../../../../../dev/fakes/manualClock';
import { buildRhythm, buildTest } from '../../../../../dev/sample/records';
import { HELD_WORKOUT } from '../../../../../dev/testing/beepSessions';
import {
  openTab,
  pressControl,
  renderApp,
  type RenderedApp,
} from '../../../../../dev/testing/renderApp';
import { DAY_MS } from '../../../../domain/calendar';
import type { Session } from '../../../../domain/session';

/** Stores `sessions` under the goal 8.8 and opens the newest. */
async function openSummary(...sessions: Session[]): Promise<RenderedApp> {
  const app = await renderApp({
    goal: 'gb-scottish-fire',
    async seed({ recording }) {
      for (const session of sessions)
        await recording.getState().saveSession({ session, track: [] });
    },
  });
  await openTab('Analysis');
  await pressControl(/^(Direct test|Beep Rhythm) · .*Today/);
  return app;
}

describe('a test summary', () => {
  it('compares the result with the previous test', async () => {
    const startedAt = DEFAULT_START_TIME_MS - 7 * DAY_MS;

    await openSummary(buildTest({ startedAt, reachedLevel: 6, reachedShuttle: 7 }), buildTest());

    expect(await screen.findByText('6 shuttles more than last time')).toBeOnTheScreen();
  });

  it('asks whether a test that ended by itself was run to the end', async () => {
    await openSummary(buildTest({ reachedLevel: 21, reachedShuttle: 16 }));

    expect(await screen.findByText('Did you run to the very end?')).toBeOnTheScreen();
  });

  it.each([
    [7, '1 shuttle to your goal'],
    [8, 'Exactly on your goal'],
    [10, '2 shuttles above your goal'],
  ])('at level 8 shuttle %d says "%s"', async (reachedShuttle, expectedText) => {
    await openSummary(buildTest({ reachedLevel: 8, reachedShuttle }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lowers a late result', async () => {
    await openSummary(buildTest());

    await pressControl(/^Tapped Stopped late/);
    await pressControl('Back a level');
    await pressControl('Back one shuttle');
    await pressControl('Lower to 6.9');

    expect(screen.getByLabelText('6.9 · Level 6, shuttle 9 · 50 shuttles')).toBeOnTheScreen();
  });

  it('cannot step above the recorded result', async () => {
    await openSummary(buildTest());

    await pressControl(/^Tapped Stopped late/);

    expect(screen.getByLabelText('Forward one shuttle')).toBeDisabled();
  });

  it('keeps the result and says so when lowering cannot be saved', async () => {
    const { services } = await openSummary(buildTest());
    await pressControl(/^Tapped Stopped late/);
    await pressControl('Back one shuttle');
    services.faults.add('diskFull');

    await pressControl('Lower to 7.2');

    expect(screen.getByText('That was not saved')).toBeOnTheScreen();
    expect(screen.getByText(/^Recorded: 7\.3/)).toBeOnTheScreen();
  });
});

describe('a rhythm summary', () => {
  it('shows the levels played, and no score, goal or distance', async () => {
    await openSummary(buildRhythm({ playedShuttleCount: 54 }));

    expect(await screen.findByText('Levels 1 to 7 · 20 m beep test')).toBeOnTheScreen();
    expect(screen.queryByText(/7\.3|your goal|metres/)).toBeNull();
  });

  it('counts only the full repeats of a saved practice', async () => {
    await openSummary(buildRhythm({ workout: HELD_WORKOUT, playedShuttleCount: 29 }));

    expect(await screen.findByLabelText('2/3 full repeats')).toBeOnTheScreen();
  });
});
