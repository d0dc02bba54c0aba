import { buildGoal, getProfile } from '../../dev/sample/records';
import { getProtocol } from '../library/library';
import {
  createPersonalRequirement,
  getRunningRef,
  getSessionExactness,
  getTargetMeaning,
  hasProfileChanged,
} from './goal';

const MOSSOS_ID = 'es-mossos-46-26-minimum-male';
const standard = getProtocol('msft-20m-8-0');

describe('a target that the user changed', () => {
  it('does not keep the meaning of a pass mark', () => {
    expect(getTargetMeaning(buildGoal('gb-scottish-fire', { targetLevel: 7 }))).toBe('personal');
  });

  it('does not keep the running reference', () => {
    expect(getRunningRef(buildGoal(MOSSOS_ID, { targetLevel: 9 }))).toBeNull();
  });

  it('is not mistaken for a library update', () => {
    const goal = buildGoal('gb-scottish-fire', { targetLevel: 9 });

    expect(hasProfileChanged(goal, getProfile('gb-scottish-fire'))).toBe(false);
  });
});

it('keeps the meaning of an unchanged target', () => {
  expect(getTargetMeaning(buildGoal(MOSSOS_ID))).toBe('componentMinimum');
});

it('detects a library update that changes the target', () => {
  const updatedProfile = { ...getProfile('gb-scottish-fire'), targetShuttle: 9 };

  expect(hasProfileChanged(buildGoal('gb-scottish-fire'), updatedProfile)).toBe(true);
});

describe('getSessionExactness', () => {
  it('is GENERAL for a GENERAL goal on an EXACT protocol', () => {
    expect(getSessionExactness(buildGoal('gb-british-army-parachute'), standard)).toBe('GENERAL');
  });

  it('is GENERAL for an EXACT goal on a GENERAL protocol', () => {
    expect(getSessionExactness(buildGoal(), getProtocol('pacer-15m'))).toBe('GENERAL');
  });

  it('follows the protocol when there is no goal', () => {
    expect(getSessionExactness(null, standard)).toBe('EXACT');
  });
});

it('replaces a personal target that the protocol does not have', () => {
  const requirement = createPersonalRequirement(getProtocol('uk-police-15m'), {
    level: 20,
    shuttle: 1,
  });

  expect(requirement).toMatchObject({ targetLevel: 6, targetShuttle: 1 });
});
