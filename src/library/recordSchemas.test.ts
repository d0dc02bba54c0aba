import {
  buildCalibration,
  buildGoal,
  buildPractice,
  buildRhythm,
  buildRun,
  buildTest,
} from '../../dev/sample/records';
import { buildUserRecords } from '../../dev/sample/userRecords';
import type { Session } from '../domain/session';
import type { UserRecords } from '../domain/userRecords';
import { PROFILES } from './library';
import { checkedSessionRecordSchema, checkedUserRecordsSchema } from './recordSchemas';

const EXACT_FIELDS = { protocolId: 'msft-20m-8-0', exactness: 'EXACT', notation: 'laps' } as const;
const RISING_WORKOUT = { ...EXACT_FIELDS, mode: 'rising', startLevel: 1 } as const;
const SLOW_WORKOUT = {
  ...EXACT_FIELDS,
  mode: 'beepRhythm',
  targetSpeedKmh: 7.9,
  workS: 60,
  recoveryS: 60,
  repeats: 6,
} as const;

function listSessionFaults(session: Session): string[] {
  const { error } = checkedSessionRecordSchema.safeParse({ session, track: [] });
  return error?.issues.map((issue) => issue.message) ?? [];
}

function listFaults(records: Partial<UserRecords>): string[] {
  const { error } = checkedUserRecordsSchema.safeParse(buildUserRecords(records));
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe('a session', () => {
  it.each([buildRun(), buildRhythm(), buildTest()])('of kind $kind is accepted', (session) => {
    expect(listSessionFaults(session)).toEqual([]);
  });

  it.each([
    ['a test on an unknown protocol', buildTest({ protocolId: 'yo-yo' }), 'unknownProtocol'],
    ['a test on a GENERAL protocol', buildTest({ protocolId: 'pacer-15m' }), 'notExactProtocol'],
    ['a shuttle that its level lacks', buildTest({ reachedShuttle: 11 }), 'scoreNotInProtocol'],
    ['a rhythm below level 1', buildRhythm({ workout: SLOW_WORKOUT }), 'speedBelowFirstLevel'],
    [
      'a rhythm on an unknown protocol',
      buildRhythm({ workout: { ...RISING_WORKOUT, protocolId: 'yo-yo' } }),
      'unknownProtocol',
    ],
    [
      'an EXACT rhythm on a GENERAL protocol',
      buildRhythm({ workout: { ...RISING_WORKOUT, protocolId: 'pacer-15m' } }),
      'notExactProtocol',
    ],
    [
      'a start level that the protocol lacks',
      buildRhythm({ workout: { ...RISING_WORKOUT, protocolId: 'uk-police-15m', startLevel: 21 } }),
      'scoreNotInProtocol',
    ],
    ['an eligible run with poor GPS', buildRun({ gpsQuality: 'poor' }), 'contradictoryEligibility'],
    ['an eligible run of 359 s', buildRun({ durationS: 359 }), 'contradictoryEligibility'],
    ['an eligible run with no distance', buildRun({ distanceM: null }), 'contradictoryEligibility'],
    ['a good run marked ineligible', buildRun({ eligible: false }), 'contradictoryEligibility'],
    ['a run longer than the equator', buildRun({ distanceM: 1e12 }), 'impossibleDistance'],
  ])('is refused for %s', (_description, session, expectedFault) => {
    expect(listSessionFaults(session)).toEqual([expectedFault]);
  });
});

describe('a set of records', () => {
  it('may hold a goal for every profile in the library', () => {
    const goals = PROFILES.map((profile) => buildGoal(profile.id, { active: false }));
    expect(listFaults({ goals })).toEqual([]);
  });

  it('may hold a goal whose profile has left the library', () => {
    expect(listFaults({ goals: [{ ...buildGoal(), profileId: 'withdrawn' }] })).toEqual([]);
  });

  it.each([
    [{ protocolId: 'yo-yo' }, 'unknownProtocol'],
    [{ rhythmProtocolId: 'yo-yo' }, 'unknownProtocol'],
    [{ targetShuttle: 12 }, 'scoreNotInProtocol'],
  ])('is refused for a goal with %j', (changes, expectedFault) => {
    expect(listFaults({ goals: [{ ...buildGoal(), ...changes }] })).toEqual([expectedFault]);
  });

  it('is refused for a practice below level 1', () => {
    const practices = [buildPractice({ workout: SLOW_WORKOUT })];
    expect(listFaults({ practices })).toEqual(['speedBelowFirstLevel']);
  });

  it('is refused for two active goals', () => {
    expect(listFaults({ goals: [buildGoal(), buildGoal()] })).toEqual(['severalActiveGoals']);
  });

  it('is refused for a repeated id', () => {
    const calibration = buildCalibration();
    expect(listFaults({ calibrations: [calibration, calibration] })).toEqual(['duplicateId']);
  });

  it('is refused for a session that is also deleted', () => {
    const session = buildRun();
    const tombstone = { id: session.id, device: session.device, deletedAt: session.updatedAt };
    const records = { sessions: [{ session, track: [] }], tombstones: [tombstone] };
    expect(listFaults(records)).toEqual(['duplicateId']);
  });
});
