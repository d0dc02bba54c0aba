import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlanGoal, buildRunOn, buildTestOn } from '../../../../dev/sample/planScenarios';
import { pressControl } from '../../../../dev/testing/renderApp';
import { renderPlanApp } from '../../../../dev/testing/renderPlanApp';
import { flushPromises } from '../../../../dev/testing/testServices';
import type { Goal } from '../../../domain/goal';
import type { Session } from '../../../domain/session';

const baselineTest = buildTestOn(-10, 7, 3);

async function renderPlan(goal: Goal = buildPlanGoal(41), sessions: Session[] = [baselineTest]) {
  const app = await renderPlanApp(goal, sessions);
  await pressControl(/^Open your plan/);
  return app;
}

describe('PlanScreen', () => {
  it('names the test that the plan started from', async () => {
    await renderPlan();

    expect(
      await screen.findByLabelText(/^Based on your test · Direct test: 7\.3/),
    ).toBeOnTheScreen();
  });

  it('says that an easy run understates a start from running', async () => {
    await renderPlan(buildPlanGoal(41), [buildRunOn(-2, 12)]);

    expect(await screen.findByText(/an easy run understates your level/)).toBeOnTheScreen();
  });

  it('says why a test from years ago is not used', async () => {
    await renderPlan(buildPlanGoal(41), [buildTestOn(-900, 7, 3)]);

    expect(await screen.findByText(/over 12 weeks old/)).toBeOnTheScreen();
  });

  it('shows where an out-of-reach plan gets to, in the goal’s notation', async () => {
    await renderPlan(buildPlanGoal(34, 'es-mossos-46-26-minimum-male'), [buildRunOn(-3, 9.6)]);

    expect(await screen.findByText('This plan builds to 3.5 stages')).toBeOnTheScreen();
  });

  it('ticks off a session from the watch', async () => {
    await renderPlan(buildPlanGoal(41), [baselineTest, buildRunOn(0, 9, { device: 'watch' })]);

    expect(await screen.findByLabelText('Easy run · Done · Today · Watch')).toBeOnTheScreen();
  });

  it('lists a missed week with its dates only', async () => {
    await renderPlan(buildPlanGoal(41, undefined, -7));

    expect(await screen.findByText('6 Jan – 12 Jan')).toBeOnTheScreen();
  });

  it('shows no target in the week of the test', async () => {
    await renderPlan(buildPlanGoal(5));

    await screen.findByText('Your test is in 5 days');

    expect(screen.queryByText(/^Suggested target/)).toBeNull();
  });

  it('expands a future week to its workouts', async () => {
    await renderPlan();

    await pressControl(/^Week 4 · Test week/);

    expect(screen.getByLabelText('Formal Test · On a marked 20 m lane')).toBeOnTheScreen();
  });

  it('follows a new test result', async () => {
    const { stores } = await renderPlan();

    await act(() => stores.userData.getState().updateSession(buildTestOn(0, 9, 1)));

    expect(await screen.findByText('Holding your level')).toBeOnTheScreen();
  });

  it('follows a new goal', async () => {
    const { stores } = await renderPlan();

    await act(() => stores.userData.getState().saveGoal(buildPlanGoal(null, 'gb-police-officer')));

    expect(await screen.findByText('A suggested plan for 5.4')).toBeOnTheScreen();
  });

  it('loads on Retry after the history could not be read', async () => {
    const { services } = await renderPlanApp(buildPlanGoal(41), [baselineTest]);
    services.faults.add('databaseUnreadable');
    await pressControl(/^Open your plan/);

    services.faults.clear();
    await pressControl('Retry');

    expect(await screen.findByText('Building towards 8.8')).toBeOnTheScreen();
  });
});

describe('saving a workout as a practice', () => {
  async function openIntervals() {
    const app = await renderPlan();
    await pressControl(/^Intervals · \d/);
    return app;
  }

  it('stores the workout under the name of its week', async () => {
    const { stores } = await openIntervals();

    await pressControl('Save as practice');

    expect(stores.userData.getState().practices).toMatchObject([
      {
        name: 'Intervals, week 1',
        workout: { mode: 'intervals', targetSpeedKmh: 12.96, repeats: 8 },
      },
    ]);
  });

  it('stores one practice after a double tap', async () => {
    const { stores } = await openIntervals();
    const button = screen.getByLabelText('Save as practice');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
      await flushPromises();
    });

    expect(stores.userData.getState().practices).toHaveLength(1);
  });

  it('is not offered again for a workout that is already saved', async () => {
    await openIntervals();
    await pressControl('Save as practice');

    await pressControl('Close');
    await pressControl(/^Intervals · \d/);

    expect(screen.queryByLabelText('Save as practice')).toBeNull();
  });

  it('reports a failed save', async () => {
    const { services } = await openIntervals();
    services.faults.add('diskFull');

    await pressControl('Save as practice');

    expect(await screen.findByText('That was not saved')).toBeOnTheScreen();
  });
});
