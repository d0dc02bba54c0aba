import { screen } from '@testing-library/react-native';

import { buildGoal, buildTest } from '../../../../dev/sample/records';
import {
  pressControl,
  pressInDialog,
  renderApp,
  typeText,
} from '../../../../dev/testing/renderApp';

const getActiveGoal = ({ stores }) => stores.userData.getState().activeGoal;

function renderWithGoals(...goals) {
  return renderApp({
    seed: async ({ userData }) => {
      for (const goal of goals) await userData.getState().saveGoal(goal);
    },
  });
}

async function openEditor(goal = buildGoal()) {
  const app = await renderWithGoals(goal);
  await pressControl('Goals');
  await pressControl('Edit');
  return app;
}

describe('goal editor', () => {
  it('saves a target typed in stages', async () => {
    const app = await openEditor(buildGoal('es-mossos-46-26-minimum-male'));

    await typeText('Stages', '9,5');
    await pressControl('Save goal');

    expect(getActiveGoal(app)).toMatchObject({ targetLevel: 10, targetShuttle: 6 });
  });

  it('names the shuttles that a level has', async () => {
    await openEditor();

    await typeText('Shuttle', '12');

    expect(screen.getByText('Enter a shuttle from 1 to 11 for this level.')).toBeOnTheScreen();
  });

  it('warns about a target below the source', async () => {
    await openEditor();

    await pressControl('Decrease Shuttle');

    expect(screen.getByText('Minimum to pass: 8.8.')).toBeOnTheScreen();
  });

  it('counts down to the chosen date on Train', async () => {
    await openEditor();

    await pressControl(/^Test date/);
    await typeText('Choose the test date', '2027-02-23');
    await pressControl('Save goal');

    expect(screen.getByText('41 days to go')).toBeOnTheScreen();
  });

  it('rejects a date in the past', async () => {
    await openEditor();

    await pressControl(/^Test date/);
    await typeText('Choose the test date', '2027-01-12');
    await pressControl('Save goal');

    expect(screen.getByText('Choose today or a later date.')).toBeOnTheScreen();
  });

  it('keeps the form after a failed save', async () => {
    const { services } = await openEditor();
    await typeText('Level', '9');
    services.faults.add('diskFull');

    await pressControl('Save goal');
    await pressInDialog('Close');

    expect(screen.getByLabelText('Level')).toHaveDisplayValue('9');
  });

  it('saves a personal goal on the chosen test', async () => {
    const app = await renderWithGoals(buildGoal('es-mossos-46-26-minimum-male'));

    await pressControl('Set a personal goal on that test');
    await pressControl(/^20 m beep test ·/);
    await pressControl(/^PACER 20 m/);
    await typeText('Laps', '42');
    await pressControl('Save goal');

    expect(getActiveGoal(app)).toMatchObject({
      profileId: null,
      protocolId: 'pacer-20m',
      targetLevel: 6,
      targetShuttle: 1,
    });
  });
});

describe('goal list', () => {
  it('reactivates an earlier goal', async () => {
    const earlierGoal = buildGoal('gb-police-officer');
    const app = await renderWithGoals(earlierGoal, buildGoal());

    await pressControl('Goals');
    await pressControl('Make active');

    expect(getActiveGoal(app).id).toBe(earlierGoal.id);
  });

  it('deletes a goal after asking', async () => {
    await renderWithGoals(buildGoal());

    await pressControl('Goals');
    await pressControl(/^Delete goal/);
    await pressInDialog('Delete');

    expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  });
});

describe('goal card', () => {
  function renderWithTest(test, goal = 'gb-scottish-fire') {
    return renderApp({
      goal,
      seed: ({ recording }) => recording.getState().saveSession({ session: test, track: [] }),
    });
  }

  it('counts the shuttles from the last test to the goal', async () => {
    await renderWithTest(buildTest());

    expect(screen.getByText('Last test 7.3 · 15 shuttles to go')).toBeOnTheScreen();
  });

  it('ignores a test on another protocol', async () => {
    await renderWithTest(buildTest({ protocolId: 'uk-police-15m' }));

    expect(screen.getByText('No completed test yet')).toBeOnTheScreen();
  });

  it('ignores an interrupted test', async () => {
    await renderWithTest(buildTest({ interrupted: true }));

    expect(screen.getByText('No completed test yet')).toBeOnTheScreen();
  });

  it('does not measure a GENERAL goal by a test on its table', async () => {
    await renderWithTest(buildTest(), 'gb-british-army-most-roles');

    expect(screen.getByText('GENERAL timing, for practice')).toBeOnTheScreen();
  });

  it('updates a goal to the changed requirement on request', async () => {
    const goal = buildGoal('gb-scottish-fire', { targetShuttle: 6 });
    goal.source.target = { level: 8, shuttle: 6 };
    const app = await renderWithGoals(goal);

    await pressControl('Update my goal');

    expect(getActiveGoal(app)).toMatchObject({ id: goal.id, targetShuttle: 8 });
  });
});
