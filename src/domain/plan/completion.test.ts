import {
  buildIntervalsOn,
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  buildTrainingWeek,
  getSessionTimeMs,
} from '../../../dev/sample/planScenarios';
import { buildRhythm } from '../../../dev/sample/records';
import { createActivePlan } from '../../../dev/testing/createActivePlan';
import type { Session } from '../session';
import type { ActivePlan } from './plan';

const goal = buildPlanGoal(41);
const generalGoal = buildPlanGoal(41, 'es-mossos-46-26-minimum-male');
const baselineTest = buildTestOn(-5, 7, 3);

function getPlan(sessions: Session[], day: number) {
  return createActivePlan(goal, [baselineTest, ...sessions], day);
}

function listDoneTypes({ currentWeek }: ActivePlan) {
  return currentWeek.workouts.filter(({ session }) => session).map(({ type }) => type);
}

describe('completed workouts', () => {
  it('are matched by type, in any order', () => {
    const rhythm = buildRhythm({ startedAt: getSessionTimeMs(0) });

    expect(listDoneTypes(getPlan([rhythm], 0))).toEqual(['beepRhythm']);
  });

  it('include a watch session that is linked to no goal', () => {
    const run = buildRunOn(1, 9, { device: 'watch', goalId: null });

    expect(listDoneTypes(getPlan([run], 1))).toEqual(['easyRun']);
  });

  it('take a short open run as the hard 6-minute run, not as the easy run', () => {
    const run = buildRunOn(0, 12, { durationS: 395 });

    expect(listDoneTypes(createActivePlan(generalGoal, [run], 0))).toEqual(['sixMinuteRun']);
  });

  it('include a time-only run', () => {
    const run = buildRunOn(1, 9, { distanceM: null, gpsQuality: 'none', eligible: false });

    expect(listDoneTypes(getPlan([run], 1))).toEqual(['easyRun']);
  });

  it('exclude a run under three minutes', () => {
    expect(listDoneTypes(getPlan([buildRunOn(1, 9, { durationS: 179 })], 1))).toEqual([]);
  });

  it('exclude the sessions of the week before', () => {
    expect(listDoneTypes(getPlan(buildTrainingWeek(2), 7))).toEqual([]);
  });

  it('never count a test as Beep Rhythm', () => {
    expect(listDoneTypes(getPlan([buildTestOn(1, 7, 5)], 1))).toEqual([]);
  });

  it('never count an interrupted test as the Formal Test', () => {
    expect(listDoneTypes(getPlan([buildTestOn(22, 7, 5, { interrupted: true })], 22))).toEqual([]);
  });

  it('stay ticked after the week’s test sets a new baseline', () => {
    const plan = getPlan([buildIntervalsOn(21), buildTestOn(25, 8, 1)], 25);

    expect(listDoneTypes(plan)).toEqual(['intervals', 'formalTest']);
  });

  it('stay ticked after the test of a baseline week', () => {
    const plan = createActivePlan(goal, [buildRunOn(0, 9), buildTestOn(3, 6, 1)], 3);

    expect(listDoneTypes(plan)).toEqual(['easyRun', 'formalTest']);
  });

  it('count a steady six minutes as the hard run and not as the easy run', () => {
    const run = buildRunOn(1, 12, { workout: { mode: 'steady', targetSpeedKmh: 12, workS: 360 } });

    expect(listDoneTypes(createActivePlan(generalGoal, [run], 1))).toEqual(['sixMinuteRun']);
  });

  it('use each session once', () => {
    expect(listDoneTypes(createActivePlan(generalGoal, [buildRunOn(1, 12)], 1))).toEqual([
      'easyRun',
    ]);
  });
});

describe('the next workout', () => {
  it('is the first open one', () => {
    expect(getPlan([buildRunOn(0, 9)], 1).nextWorkout?.type).toBe('intervals');
  });

  it('is the easy run on the day after a hard session of the previous week', () => {
    expect(getPlan([buildIntervalsOn(6)], 7).nextWorkout?.type).toBe('easyRun');
  });

  it('is null when all three are done', () => {
    expect(getPlan(buildTrainingWeek(0), 4).nextWorkout).toBeNull();
  });

  it('can be hard three days before the due date', () => {
    expect(getPlan([], 38).nextWorkout?.type).toBe('intervals');
  });

  it('is the easy run two days before the due date', () => {
    expect(getPlan([], 39).nextWorkout?.type).toBe('easyRun');
  });

  it('is null on the due date', () => {
    expect(getPlan([], 41).nextWorkout).toBeNull();
  });
});
