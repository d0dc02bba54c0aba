import { buildGoal } from '../../dev/sample/records';
import { getProtocol, PROFILES } from '../library/library';
import { createPrefilledWorkout } from './prefill';
import { practiceWorkoutSchema } from './workout';

function prefillWorkout(profileId, mode) {
  const goal = buildGoal(profileId);
  return createPrefilledWorkout(goal, getProtocol(goal.rhythmProtocolId), mode);
}

it('prefills Steady with the speed and duration of the benchmark', () => {
  expect(prefillWorkout('gb-scottish-fire', 'steady')).toEqual({
    mode: 'steady',
    targetSpeedKmh: 10.13,
    workS: 490,
  });
});

it('prefills Steady from the running reference of a profile with no protocol', () => {
  expect(prefillWorkout('es-mossos-46-26-minimum-male', 'steady')).toMatchObject({
    targetSpeedKmh: 9.88,
    workS: 390,
  });
});

it('prefills Steady with at least six minutes', () => {
  expect(prefillWorkout('gb-police-officer', 'steady').workS).toBe(360);
});

it('prefills Intervals with six minutes of work at the speed of the target level', () => {
  expect(prefillWorkout('gb-scottish-fire', 'intervals')).toEqual({
    mode: 'intervals',
    targetSpeedKmh: 12,
    workS: 60,
    recoveryS: 60,
    repeats: 6,
  });
});

it('labels Beep Rhythm GENERAL for a GENERAL profile on an EXACT protocol', () => {
  expect(prefillWorkout('gb-british-army-parachute', 'beepRhythm').exactness).toBe('GENERAL');
});

it.each(['steady', 'intervals', 'beepRhythm'])('prefills a valid %s for every profile', (mode) => {
  const invalidProfiles = PROFILES.filter(
    ({ id }) => !practiceWorkoutSchema.safeParse(prefillWorkout(id, mode)).success,
  );

  expect(invalidProfiles).toEqual([]);
});
