import { buildPlanGoal, getDate } from '../../../dev/sample/planScenarios';
import { getProtocol } from '../../library/library';
import type { Score } from '../score';
import { createSchedule } from './schedule';
import { prescribeWorkouts } from './workouts';

const GENERAL_PROFILE_ID = 'es-mossos-46-26-minimum-male';
const TARGET = { level: 8, shuttle: 2 };

interface WeekOptions {
  day?: number;
  dueDay?: number | null;
  profileId?: string;
}

function getPrescriptions(
  target: Score | null,
  { day = 0, dueDay = 41, profileId }: WeekOptions = {},
) {
  const goal = buildPlanGoal(dueDay, profileId);
  const { currentWeek } = createSchedule(goal, getDate(day));
  return prescribeWorkouts(goal, getProtocol(goal.rhythmProtocolId), currentWeek, target);
}

function listTypes(target: Score | null, options?: WeekOptions) {
  return getPrescriptions(target, options).map(({ type }) => type);
}

describe('prescribeWorkouts', () => {
  it('puts the easy run between the two hard workouts', () => {
    expect(listTypes(TARGET)).toEqual(['intervals', 'easyRun', 'beepRhythm']);
  });

  it('sets intervals at the readiness speed, because a route has no turns', () => {
    expect(getPrescriptions(TARGET)[0].workout).toEqual({
      mode: 'intervals',
      targetSpeedKmh: 13.86,
      workS: 60,
      recoveryS: 60,
      repeats: 6,
    });
  });

  it('sets the easy run at two thirds of the interval speed', () => {
    expect(getPrescriptions(TARGET)[1].workout).toEqual({
      mode: 'steady',
      targetSpeedKmh: 9.2,
      workS: 1500,
    });
  });

  it('sets Beep Rhythm at the level’s own speed on the goal’s protocol', () => {
    const prescriptions = getPrescriptions(
      { level: 5, shuttle: 1 },
      { profileId: 'gb-police-officer' },
    );

    expect(prescriptions[2].workout).toMatchObject({
      protocolId: 'uk-police-15m',
      targetSpeedKmh: 9.94,
    });
  });

  it('adds two repeats in the second half of a level', () => {
    expect(getPrescriptions({ level: 8, shuttle: 6 })[0].workout).toMatchObject({ repeats: 8 });
  });

  it('gives a novice longer recoveries', () => {
    expect(getPrescriptions({ level: 2, shuttle: 1 })[0].workout).toMatchObject({ recoveryS: 90 });
  });

  it('replaces Beep Rhythm with a Formal Test in the fourth week', () => {
    expect(listTypes(TARGET, { day: 21 })).toEqual(['intervals', 'easyRun', 'formalTest']);
  });

  it('keeps Beep Rhythm in the fourth week of a GENERAL goal', () => {
    expect(listTypes(TARGET, { day: 21, profileId: GENERAL_PROFILE_ID })).toContain('beepRhythm');
  });

  it('ends the eighth week with a Formal Test when there is no due date', () => {
    expect(listTypes(TARGET, { day: 49, dueDay: null }).at(-1)).toBe('formalTest');
  });

  it('ends a baseline week with a Formal Test', () => {
    expect(listTypes(null)).toEqual(['easyRun', 'beepRhythm', 'formalTest']);
  });

  it('ends the baseline week of a GENERAL goal with a hard six-minute run', () => {
    expect(listTypes(null, { profileId: GENERAL_PROFILE_ID }).at(-1)).toBe('sixMinuteRun');
  });

  it('asks for no maximal effort in the week of the due date, even with no baseline', () => {
    expect(listTypes(null, { day: 35 })).toEqual(['beepRhythm', 'easyRun', 'easyRun']);
  });
});
