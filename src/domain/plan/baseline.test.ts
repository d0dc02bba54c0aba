import {
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  buildTrainingWeek,
} from '../../../dev/sample/planScenarios';
import { buildRhythm } from '../../../dev/sample/records';
import { createActivePlan } from '../../../dev/testing/createActivePlan';
import type { Session } from '../session';

const goal = buildPlanGoal(83);
const generalGoal = buildPlanGoal(83, 'es-mossos-46-26-minimum-male');

function getBaseline(history: Session[], day = 0) {
  return createActivePlan(goal, history, day).baseline;
}

describe('the baseline of a plan', () => {
  it('is the latest test, even when an earlier one was higher', () => {
    const history = [buildTestOn(-2, 6, 4), buildTestOn(-20, 7, 3)];

    expect(getBaseline(history)?.score).toEqual({ level: 6, shuttle: 4 });
  });

  it('is a test, even when a later run was faster', () => {
    expect(getBaseline([buildTestOn(-20, 6, 4), buildRunOn(1, 16)], 1)?.source).toBe('test');
  });

  it('is a test taken earlier on the day the goal was set', () => {
    const test = buildTestOn(0, 7, 3, { startedAt: goal.createdAt - 60_000 });

    expect(createActivePlan(goal, [test]).currentWeek.kind).toBe('build');
  });

  it('is the best recent run when there is no test', () => {
    const history = [buildRunOn(-9, 11), buildRunOn(-5, 12), buildRunOn(-1, 9)];

    expect(getBaseline(history)?.session).toBe(history[1]);
  });

  it('allows for turns: six minutes at 14 km/h start from level 8, not level 12', () => {
    expect(getBaseline([buildRunOn(-1, 14)])?.score).toEqual({ level: 8, shuttle: 1 });
  });

  it('is never above the goal when it comes from a run', () => {
    expect(getBaseline([buildRunOn(-1, 24)])?.score).toEqual({ level: 8, shuttle: 8 });
  });

  it('maps a run to the rhythm protocol of a goal that has no protocol of its own', () => {
    const { baseline } = createActivePlan(generalGoal, [buildRunOn(-1, 8.7)]);

    expect(baseline).toMatchObject({ score: { level: 1 }, isBelowLevel1: false });
  });

  it('is the first shuttle for a run that is slower than level 1', () => {
    expect(getBaseline([buildRunOn(-1, 6)])).toMatchObject({
      score: { level: 1, shuttle: 1 },
      isBelowLevel1: true,
    });
  });

  it.each<[string, Session]>([
    ['a test on another protocol', buildTestOn(-1, 7, 3, { protocolId: 'uk-police-15m' })],
    ['an interrupted test', buildTestOn(-1, 7, 3, { interrupted: true })],
    ['a test over 12 weeks old', buildTestOn(-85, 7, 3)],
    ['a test dated after today', buildTestOn(1, 7, 3)],
    ['a run over 28 days old', buildRunOn(-29, 12)],
    ['an ineligible run', buildRunOn(-1, 12, { eligible: false, gpsQuality: 'poor' })],
    ['Beep Rhythm practice', buildRhythm()],
  ])('is never %s', (_, session) => {
    expect(getBaseline([session])).toBeNull();
  });

  it('is never the easy run of the baseline week', () => {
    const [easyRun] = createActivePlan(goal, []).currentWeek.workouts;
    const run = buildRunOn(0, 7.3, { workout: easyRun.workout });

    expect(getBaseline([run], 7)).toBeNull();
  });

  it('does not expire while training goes on', () => {
    const history = [buildTestOn(-80, 6, 4), ...buildTrainingWeek(0), ...buildTrainingWeek(7)];

    expect(getBaseline(history, 14)?.session).toBe(history[0]);
  });

  it('stays when a later run is slower', () => {
    const history = [buildRunOn(-1, 12), buildRunOn(2, 8.5)];

    expect(getBaseline(history, 9)?.session).toBe(history[0]);
  });

  it('moves to a run that is ahead of the plan', () => {
    const history = [buildRunOn(-1, 10), buildRunOn(2, 13)];

    expect(getBaseline(history, 2)?.session).toBe(history[1]);
  });
});

describe('skippedTestReason', () => {
  it('reports an interrupted latest test', () => {
    const history = [buildTestOn(-9, 7, 3), buildTestOn(-1, 2, 1, { interrupted: true })];

    expect(createActivePlan(goal, history).skippedTestReason).toBe('interrupted');
  });

  it('reports a test that is too old', () => {
    expect(createActivePlan(goal, [buildTestOn(-85, 7, 3)]).skippedTestReason).toBe('tooOld');
  });

  it('is null when the latest test is the baseline', () => {
    expect(createActivePlan(goal, [buildTestOn(-84, 7, 3)]).skippedTestReason).toBeNull();
  });
});
