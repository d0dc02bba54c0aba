import { act, screen } from '@testing-library/react-native';

import {
  buildIntervalsOn,
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  buildTrainingWeek,
} from '../../../../dev/sample/planScenarios';
import { openTab, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { renderPlanApp } from '../../../../dev/testing/renderPlanApp';
import { buildRhythm } from '../../../../dev/sample/records';
import { DAY_MS } from '../../../domain/calendar';

const baselineTest = buildTestOn(-10, 7, 3);

describe('NextWorkoutCard', () => {
  it('is absent without a goal', async () => {
    await renderApp();

    await openTab('Train');

    expect(screen.queryByLabelText(/^Open your plan/)).toBeNull();
  });

  it('starts the next workout with one tap', async () => {
    const history = [baselineTest, buildIntervalsOn(-4), buildRunOn(-2, 9)];
    const { stores } = await renderPlanApp(buildPlanGoal(41, undefined, -4), history);

    await pressControl(/^Start next workout · Beep Rhythm/);

    expect(stores.recording.getState().phase).toEqual({ status: 'live', kind: 'beepRhythm' });
  });

  it('opens the confirmation of a Formal Test', async () => {
    const easyRun = buildRunOn(-2, 9, { eligible: false, gpsQuality: 'poor' });
    await renderPlanApp(buildPlanGoal(41, undefined, -4), [easyRun, buildRhythm()]);

    await pressControl(/^Start next workout · Formal Test/);

    expect(await screen.findByText(/maximal effort/)).toBeOnTheScreen();
  });

  it('reminds the user to warm up for a hard workout', async () => {
    await renderPlanApp(buildPlanGoal(41), [baselineTest]);

    expect(await screen.findByText('Warm up for 10 minutes first.')).toBeOnTheScreen();
  });

  it('counts a session that arrives while it is shown', async () => {
    const { stores } = await renderPlanApp(buildPlanGoal(41), [baselineTest]);

    await act(() => stores.userData.getState().updateSession(buildIntervalsOn(0)));

    expect(await screen.findByText('Week 1 of 6 · 1 of 3 done')).toBeOnTheScreen();
  });

  it('moves to the next week when the app is opened seven days later', async () => {
    const { services } = await renderPlanApp(buildPlanGoal(41), [baselineTest]);

    services.clock.shiftWallTime(7 * DAY_MS);
    act(() => services.appState.setForeground(true));

    expect(await screen.findByText('Week 2 of 6 · 0 of 3 done')).toBeOnTheScreen();
  });

  it('says when the next week starts once this one is done', async () => {
    await renderPlanApp(buildPlanGoal(41, undefined, -5), [baselineTest, ...buildTrainingWeek(-5)]);

    expect(await screen.findByText('Rest well. The next one starts 15 Jan.')).toBeOnTheScreen();
  });

  it('opens the goal editor when the due date has passed', async () => {
    await renderPlanApp(buildPlanGoal(-1, undefined, -30));

    await pressControl(/^Your test date has passed/);

    expect(await screen.findByLabelText('Save goal')).toBeOnTheScreen();
  });
});
