import * as fc from 'fast-check';

import {
  buildIntervalsOn,
  buildPlanGoal,
  buildRunOn,
  buildTestOn,
  getDate,
} from '../../../dev/sample/planScenarios';
import { createActivePlan } from '../../../dev/testing/createActivePlan';
import { getProtocol, PROFILES, PROTOCOLS } from '../../library/library';
import { createRhythmSchedule } from '../beep/schedule';
import { addDays, countDays } from '../calendar';
import { createPersonalRequirement, type Goal } from '../goal';
import { getTarget } from '../profile';
import { getStage, type Protocol } from '../protocol';
import {
  compareScores,
  countShuttles,
  findScoreForShuttleCount,
  getTopScore,
  type Score,
} from '../score';
import type { Session } from '../session';
import { practiceWorkoutSchema } from '../workout';
import type { ActivePlan, PlanWeek } from './plan';
import { calculateFinalTarget, calculateNextTarget, countWeeksToGoal } from './progression';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const MAX_RISE_LEVELS = 0.5 + 1e-9;

interface Scenario {
  goal: Goal;
  history: Session[];
  day: number;
}

function listScores(protocol: Protocol): Score[] {
  const shuttleCount = countShuttles(protocol, getTopScore(protocol));
  return Array.from({ length: shuttleCount }, (_, index) =>
    findScoreForShuttleCount(protocol, index + 1),
  );
}

function countLevels(protocol: Protocol, { level, shuttle }: Score) {
  return level - 1 + shuttle / getStage(protocol, level).shuttles;
}

function listOpenWeeks({ currentWeek, futureWeeks }: ActivePlan) {
  return [currentWeek, ...futureWeeks];
}

function listWorkouts(plan: ActivePlan) {
  return listOpenWeeks(plan).flatMap((week) => week.workouts);
}

function sumWorkS({ workouts }: PlanWeek) {
  return workouts.reduce(
    (totalS, { workout }) => totalS + (workout ? workout.workS * (workout.repeats ?? 1) : 0),
    0,
  );
}

function hasValidWorkouts(plan: ActivePlan) {
  return listWorkouts(plan).every(({ workout }) => {
    if (workout === null) return true;
    const isPlayable =
      workout.mode !== 'beepRhythm' || createRhythmSchedule(plan.protocol, workout).durationS > 0;
    return isPlayable && practiceWorkoutSchema.safeParse(workout).success;
  });
}

function hasCappedRises(plan: ActivePlan) {
  const levels = listOpenWeeks(plan).flatMap(({ target }) =>
    target ? [countLevels(plan.protocol, target)] : [],
  );
  return levels.every(
    (level, index) => index === 0 || level - levels[index - 1] <= MAX_RISE_LEVELS,
  );
}

function hasOnlyAllowedTests(plan: ActivePlan) {
  return (
    plan.goal.exactness === 'EXACT' || listWorkouts(plan).every(({ type }) => type !== 'formalTest')
  );
}

describe('the plan of every profile, from every level and from no baseline', () => {
  const plans = PROFILES.flatMap((profile, profileIndex) => {
    const { id: protocolId, stages } = getProtocol(profile.rhythmProtocolId);
    const histories = [
      [],
      ...stages.map(({ level }) => [buildTestOn(-3, level, 1, { protocolId })]),
    ];
    return histories.map((history, index) => {
      // Cycles through no due date and every due date up to 60 days away.
      const dueDay = (profileIndex * histories.length + index) % 62;
      return createActivePlan(buildPlanGoal(dueDay === 61 ? null : dueDay, profile.id), history);
    });
  });

  it.each([
    ['has only workouts that pass the practice validation', hasValidWorkouts],
    ['rises by at most half a level a week', hasCappedRises],
    ['has no Formal Test for a GENERAL goal', hasOnlyAllowedTests],
  ])('%s', (_, predicate) => {
    expect(plans.find((plan) => !predicate(plan))).toBeUndefined();
  });
});

describe.each(PROTOCOLS)('targets on $id', (protocol) => {
  const scores = listScores(protocol);

  it('rise by at most half a level from every score', () => {
    const rises = scores.map(
      (score) =>
        countLevels(protocol, calculateNextTarget(protocol, score, getTopScore(protocol), 1)) -
        countLevels(protocol, score),
    );

    expect(Math.max(...rises)).toBeLessThanOrEqual(MAX_RISE_LEVELS);
  });

  it('reach the goal whenever the capped rise can', () => {
    const scoreArbitrary = fc.constantFrom(...scores);
    fc.assert(
      fc.property(
        scoreArbitrary,
        scoreArbitrary,
        fc.nat(20),
        (score, goalScore, spareWeekCount) => {
          const weekCount = countWeeksToGoal(protocol, score, goalScore) + spareWeekCount;
          return (
            compareScores(calculateFinalTarget(protocol, score, goalScore, weekCount), goalScore) >=
            0
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

const dueDayArbitrary = fc.option(fc.oneof(fc.nat(120), fc.nat(2000)));

const goalArbitrary: fc.Arbitrary<Goal> = fc.oneof(
  fc
    .tuple(dueDayArbitrary, fc.constantFrom(...PROFILES))
    .map(([dueDay, { id }]) => buildPlanGoal(dueDay, id)),
  fc
    .tuple(dueDayArbitrary, fc.constantFrom(...PROTOCOLS), fc.nat())
    .map(([dueDay, protocol, index]) => {
      const scores = listScores(protocol);
      return {
        ...buildPlanGoal(dueDay),
        ...createPersonalRequirement(protocol, scores[index % scores.length]),
      };
    }),
);

function createSessionArbitrary(protocol: Protocol, lastDay: number): fc.Arbitrary<Session> {
  const dayArbitrary = fc.integer({ min: -40, max: lastDay });
  return fc.oneof(
    dayArbitrary.map(buildIntervalsOn),
    fc
      .tuple(dayArbitrary, fc.integer({ min: 30, max: 250 }))
      .map(([day, speed]) => buildRunOn(day, speed / 10)),
    fc
      .tuple(dayArbitrary, fc.constantFrom(...listScores(protocol)), fc.boolean())
      .map(([day, { level, shuttle }, interrupted]) =>
        buildTestOn(day, level, shuttle, { protocolId: protocol.id, interrupted }),
      ),
  );
}

const scenarioArbitrary: fc.Arbitrary<Scenario> = goalArbitrary.chain((goal) => {
  const lastDay = goal.dueDate === null ? 120 : countDays(getDate(0), goal.dueDate);
  return fc.nat(lastDay).chain((day) =>
    fc
      .array(createSessionArbitrary(getProtocol(goal.rhythmProtocolId), day), {
        maxLength: 30,
        size: 'max',
      })
      .map((history) => ({ goal, history, day })),
  );
});

function assertEveryPlan(predicate: (plan: ActivePlan, scenario: Scenario) => boolean | void) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) =>
      predicate(createActivePlan(scenario.goal, scenario.history, scenario.day), scenario),
    ),
    PROPERTY_OPTIONS,
  );
}

describe('a plan with any goal, history and date', () => {
  it('has only workouts that pass the practice validation', () =>
    assertEveryPlan(hasValidWorkouts));

  it('rises by at most half a level a week', () => assertEveryPlan(hasCappedRises));

  it('has no Formal Test for a GENERAL goal', () => assertEveryPlan(hasOnlyAllowedTests));

  it('has no future target above both the goal and the baseline', () =>
    assertEveryPlan(({ futureWeeks, goal, baseline }) =>
      futureWeeks.every(
        ({ target }) =>
          !target ||
          compareScores(target, getTarget(goal)) <= 0 ||
          compareScores(target, baseline.score) === 0,
      ),
    ));

  it('has three workouts in every future week that has a target', () =>
    assertEveryPlan(({ futureWeeks }) =>
      futureWeeks.every(({ target, workouts }) => !target || workouts.length === 3),
    ));

  it('has consecutive weeks', () =>
    assertEveryPlan((plan) =>
      [...plan.pastWeeks, ...listOpenWeeks(plan)].every(
        (week, index, weeks) =>
          index === 0 || week.startDate === addDays(weeks[index - 1].endDate, 1),
      ),
    ));

  it('has today in its current week', () =>
    assertEveryPlan(
      ({ currentWeek }, { day }) =>
        currentWeek.startDate <= getDate(day) && getDate(day) <= currentWeek.endDate,
    ));

  it('has less work in the last week than in the one before', () =>
    assertEveryPlan(({ futureWeeks }) => {
      const [previousWeek, lastWeek] = futureWeeks.slice(-2);
      if (!lastWeek?.target || lastWeek.remainingWeekCount > 0) return true;
      return sumWorkS(lastWeek) < sumWorkS(previousWeek);
    }));

  it('offers nothing hard on the two days before the due date', () =>
    assertEveryPlan((_, { goal, history, day }) => {
      const plans = [1, 2].map((daysLeft) =>
        createActivePlan({ ...goal, dueDate: getDate(day + daysLeft) }, history, day),
      );
      return plans
        .flatMap(listWorkouts)
        .every(({ type, session }) => session !== null || type === 'easyRun');
    }));

  it('is the same on the last day of the week when nothing new is recorded', () =>
    assertEveryPlan((plan, { goal, history }) => {
      const laterPlan = createActivePlan(
        goal,
        history,
        countDays(getDate(0), plan.currentWeek.endDate),
      );
      expect([laterPlan.currentWeek.target, laterPlan.futureWeeks]).toEqual([
        plan.currentWeek.target,
        plan.futureWeeks,
      ]);
    }));

  it('keeps its completed workouts when a test is added', () =>
    assertEveryPlan((plan, { goal, history, day }) => {
      const test = buildTestOn(day, 3, 1, { protocolId: plan.protocol.id });
      const { workouts } = createActivePlan(goal, [...history, test], day).currentWeek;
      return plan.currentWeek.workouts.every(
        ({ type, session }) =>
          !session || workouts.some((each) => each.type === type && each.session === session),
      );
    }));
});
