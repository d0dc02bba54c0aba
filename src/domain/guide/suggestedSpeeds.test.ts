import { DEFAULT_PROTOCOL_ID, getProtocol, PROTOCOLS } from '../../library/library';
import { calibrationSchema } from '../calibration';
import { convertSpeedToKmh } from '../units';
import { suggestNextSpeed, suggestSpeeds } from './suggestedSpeeds';

const PROTOCOL = getProtocol(DEFAULT_PROTOCOL_ID);

describe('suggestSpeeds', () => {
  it('spans level 1 to the readiness pace of the goal', () => {
    expect(suggestSpeeds(PROTOCOL, 8, 'metric')).toEqual([8, 11, 14]);
  });

  it('suggests easy speeds without a goal', () => {
    expect(suggestSpeeds(PROTOCOL, null, 'metric')).toEqual([8, 10, 12]);
  });

  it('rounds outwards to half a mile per hour', () => {
    expect(suggestSpeeds(PROTOCOL, 8, 'imperial')).toEqual([4.5, 7, 9]);
  });

  it('adds speeds for a wide range', () => {
    expect(suggestSpeeds(PROTOCOL, 13, 'metric')).toEqual([8, 11.5, 15, 18.5]);
  });

  it.each(['metric', 'imperial'] as const)('is a valid calibration for every %s goal', (units) => {
    const invalidSuggestions = PROTOCOLS.flatMap((protocol) =>
      protocol.stages.map(({ level }) => suggestSpeeds(protocol, level, units)),
    ).filter((speeds) => {
      const points = speeds.map((speed) => ({
        speedKmh: convertSpeedToKmh(speed, units),
        cadenceSpm: 170,
      }));
      return !calibrationSchema.shape.points.safeParse(points).success;
    });
    expect(invalidSuggestions).toEqual([]);
  });
});

describe('suggestNextSpeed', () => {
  it('is one unit above the fastest speed', () => {
    expect(suggestNextSpeed([12, 9], 'metric')).toBe(13);
  });

  it('stays within the valid speeds', () => {
    expect(suggestNextSpeed([9, 15], 'imperial')).toBe(15.5);
  });
});
