import {
  buildIntervalsOn,
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  buildTrainingWeek,
  getDate,
} from '../../../dev/sample/planScenarios';
import { createActivePlan } from '../../../dev/testing/createActivePlan';
import { getProtocol } from '../../library/library';
import type { Session } from '../session';
import { createPlan, type ActivePlan } from './plan';

/** 8.8 in six weeks, from 7.3. */
const goal = buildPlanGoal(41);
const baselineTest = buildTestOn(-5, 7, 3);
const threeTrainedWeeks = [0, 7, 14].flatMap(buildTrainingWeek);

function getPlan(sessions: Session[], day: number) {
  return createActivePlan(goal, [baselineTest, ...sessions], day);
}

/** Returns the targets from the current week on, as "level.shuttle". */
function listTargets({ currentWeek, futureWeeks }: ActivePlan) {
  return [currentWeek, ...futureWeeks].map(
    ({ target }) => target && `${target.level}.${target.shuttle}`,
  );
}

describe('targets', () => {
  it('rise evenly to the goal and hold in the last week', () => {
    expect(listTargets(getPlan([], 0))).toEqual(['7.6', '7.9', '8.2', '8.5', '8.8', '8.8']);
  });

  it('stay as planned after a completed week', () => {
    expect(listTargets(getPlan(buildTrainingWeek(0), 7))).toEqual([
      '7.9',
      '8.2',
      '8.5',
      '8.8',
      '8.8',
    ]);
  });

  it('repeat after a week with fewer than two sessions', () => {
    expect(getPlan([buildIntervalsOn(0)], 7)).toMatchObject({
      currentWeek: { number: 2, target: { level: 7, shuttle: 6 } },
      isTargetRepeated: true,
    });
  });

  it('do not fall because of an easy run', () => {
    const hardRun = buildRunOn(-5, 12);

    expect(listTargets(createActivePlan(goal, [hardRun, buildRunOn(1, 8)], 1))).toEqual(
      listTargets(createActivePlan(goal, [hardRun], 1)),
    );
  });

  it('keep the week’s own target after a test that is just short of it', () => {
    const plan = getPlan([...threeTrainedWeeks, buildTestOn(25, 8, 3)], 25);

    expect(listTargets(plan)).toEqual(['8.5', '8.8', '8.8']);
  });

  it('come down to one week above a much lower test', () => {
    const plan = getPlan([...threeTrainedWeeks, buildTestOn(21, 6, 1)], 21);

    expect(listTargets(plan)).toEqual(['6.6', '6.6', '6.6']);
  });

  it('go up at once after a higher test', () => {
    expect(listTargets(getPlan([buildTestOn(1, 8, 4)], 1))[0]).toBe('8.4');
  });

  it('are unknown until there is a baseline', () => {
    expect(listTargets(createActivePlan(goal, []))).toEqual(Array(6).fill(null));
  });

  it('appear for the following weeks as soon as the baseline test is saved', () => {
    const plan = createActivePlan(goal, [buildTestOn(3, 7, 3)], 3);

    expect(listTargets(plan)).toEqual([null, '7.7', '8.1', '8.5', '8.8', '8.8']);
  });

  it('start again from the baseline after four weeks with no session', () => {
    const history = [baselineTest, ...threeTrainedWeeks];

    expect(listTargets(createActivePlan(buildPlanGoal(200), history, 49))[0]).toBe('7.5');
  });

  it('wait for a new baseline when a goal is taken up again after a year', () => {
    const history = [baselineTest, ...threeTrainedWeeks];

    expect(createActivePlan(buildPlanGoal(null), history, 365).currentWeek.kind).toBe('baseline');
  });

  it('carry over into the next eight weeks when there is no due date', () => {
    const history = [
      buildTestOn(-5, 2, 1),
      ...[0, 7, 14, 21, 28, 35, 42, 49].flatMap(buildTrainingWeek),
    ];
    const undatedGoal = buildPlanGoal(null);

    const targets = [55, 56].map(
      (day) => listTargets(createActivePlan(undatedGoal, history, day))[0],
    );

    expect(targets).toEqual(['5.4', '5.8']);
  });
});

describe('outlook', () => {
  it('says where a plan that cannot reach the goal gets to', () => {
    expect(createActivePlan(goal, [buildTestOn(-5, 5, 1)]).outlook).toEqual({
      status: 'outOfReach',
      finalTarget: { level: 7, shuttle: 4 },
      extraWeekCount: 3,
    });
  });

  it('waits for the test of a baseline week after an easy open run', () => {
    expect(createActivePlan(goal, [buildRunOn(0, 8.5)]).outlook.status).toBe('needsBaseline');
  });

  it('does not call a goal with no due date out of reach', () => {
    const { outlook } = createActivePlan(buildPlanGoal(null), [buildTestOn(-5, 2, 1)]);

    expect(outlook.status).toBe('beyondPlan');
  });

  it('reaches a goal whose due date is beyond the listed weeks', () => {
    const distantGoal = { ...buildPlanGoal(2000), targetLevel: 21, targetShuttle: 16 };

    expect(createActivePlan(distantGoal, [buildTestOn(-5, 1, 1)]).outlook.status).toBe('building');
  });

  it('holds the tested level when it already meets the goal', () => {
    expect(listTargets(createActivePlan(goal, [buildTestOn(-5, 9, 2)]))).toEqual(
      Array(6).fill('9.2'),
    );
  });

  it('never treats a target that has reached the goal as the goal being met', () => {
    const history = [0, 7, 14, 21, 28].flatMap(buildTrainingWeek);

    expect(getPlan(history, 35).outlook.status).toBe('building');
  });
});

describe('phase', () => {
  it('is finalWeek from the start when the goal is set ten days before its due date', () => {
    expect(createActivePlan(buildPlanGoal(10), []).phase).toBe('finalWeek');
  });

  it.each([
    [7, 'training'],
    [6, 'finalWeek'],
    [3, 'finalWeek'],
    [2, 'restDays'],
    [1, 'restDays'],
    [0, 'testDay'],
    [-1, 'datePassed'],
  ])('with %i days left is %s', (daysLeft, expectedPhase) => {
    const plan = createPlan(goal, getProtocol(goal.rhythmProtocolId), [], getDate(41 - daysLeft));

    expect(plan.phase).toBe(expectedPhase);
  });
});
