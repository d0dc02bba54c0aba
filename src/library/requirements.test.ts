import { buildGoal } from '../../dev/sample/records';
import { createStandardRequirement } from './requirements';

it.each([
  ['7 stages', 'ca-toronto-police', { notation: 'stages', targetLevel: 7, targetShuttle: 10 }],
  [
    '42 laps',
    'us-air-force-hamr-male-under-25',
    { notation: 'laps', targetLevel: 6, targetShuttle: 1 },
  ],
])('keeps a goal of %s on the standard test', (_target, profileId, expected) => {
  expect(createStandardRequirement(buildGoal(profileId))).toMatchObject(expected);
});
