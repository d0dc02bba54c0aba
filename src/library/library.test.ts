import { createHash } from 'node:crypto';

import { getTarget } from '../domain/profile';
import { countStages, isScoreInProtocol } from '../domain/score';
import { en } from '../i18n/en';
import { getProtocol, PROFILES, PROTOCOLS } from './library';
import { profileSchema, protocolSchema } from './schemas';

function findViolations(isValid) {
  return PROFILES.filter((profile) => !isValid(profile)).map(({ id }) => id);
}

describe.each(PROTOCOLS)('protocol $id', (protocol) => {
  it('matches the schema', () => {
    expect(protocolSchema.parse(protocol)).toEqual(protocol);
  });

  it('numbers its levels from 1', () => {
    expect(protocol.stages.map(({ level }) => level)).toEqual(
      protocol.stages.map((_, index) => index + 1),
    );
  });

  it('gets faster with every level', () => {
    const speedsKmh = protocol.stages.map(({ speedKmh }) => speedKmh);

    expect(speedsKmh).toEqual([...new Set(speedsKmh)].sort((first, second) => first - second));
  });

  it('has a name in the catalogues', () => {
    expect(en.common.protocols[protocol.id]).toBe(protocol.name);
  });
});

// Stored results are read against these tables. A corrected table needs a new id.
it.each([
  ['msft-20m-8-5', 'ef7a501ab6d3'],
  ['msft-20m-8-0', 'fb4cdcb7ee5e'],
  ['pacer-20m', 'fb4cdcb7ee5e'],
  ['pacer-15m', 'a1f1934e2861'],
  ['uk-police-15m', '1e69070b1988'],
  ['leger-20m-minute', '0211af974180'],
])('keeps the released table of %s', (protocolId, expectedHash) => {
  const { shuttleM, stages } = getProtocol(protocolId);

  const hash = createHash('sha256').update(JSON.stringify({ shuttleM, stages })).digest('hex');

  expect(hash.slice(0, 12)).toBe(expectedHash);
});

describe('profiles', () => {
  it('match the schema', () => {
    expect(profileSchema.array().parse(PROFILES)).toEqual(PROFILES);
  });

  it('have distinct ids', () => {
    expect(new Set(PROFILES.map(({ id }) => id)).size).toBe(PROFILES.length);
  });

  it('have a target that exists in their rhythm protocol', () => {
    expect(
      findViolations((profile) =>
        isScoreInProtocol(getProtocol(profile.rhythmProtocolId), getTarget(profile)),
      ),
    ).toEqual([]);
  });

  it('use one table for the benchmark and the beeps', () => {
    expect(
      findViolations(({ protocolId, rhythmProtocolId }) =>
        [null, rhythmProtocolId].includes(protocolId),
      ),
    ).toEqual([]);
  });

  it('are EXACT only on an EXACT protocol', () => {
    expect(
      findViolations(
        ({ exactness, protocolId }) =>
          exactness === 'GENERAL' || getProtocol(protocolId).exactness === 'EXACT',
      ),
    ).toEqual([]);
  });

  it('show the stage count that their source gives', () => {
    expect(
      findViolations(
        (profile) =>
          profile.notation !== 'stages' ||
          countStages(getProtocol(profile.rhythmProtocolId), getTarget(profile)) ===
            profile.targetStages,
      ),
    ).toEqual([]);
  });

  it('have a running reference only without a protocol', () => {
    expect(findViolations(({ runningRef, protocolId }) => !runningRef || !protocolId)).toEqual([]);
  });

  it('are in a country that the catalogues name', () => {
    expect(findViolations(({ country }) => country in en.targets.countries)).toEqual([]);
  });
});
