import * as fc from 'fast-check';

import { getProtocol, PROTOCOLS } from '../library/library';
import {
  compareScores,
  countShuttles,
  countStages,
  findScoreForShuttleCount,
  findScoreForStageCount,
  getTopScore,
  isScoreInProtocol,
} from './score';

const standard = getProtocol('msft-20m-8-0');
const leger = getProtocol('leger-20m-minute');

const shuttleCountArbitrary = fc.constantFrom(...PROTOCOLS).chain((protocol) =>
  fc.record({
    protocol: fc.constant(protocol),
    shuttleCount: fc.integer({ min: 1, max: countShuttles(protocol, getTopScore(protocol)) }),
  }),
);

describe('level and shuttle', () => {
  it('sorts 7.10 after 7.9', () => {
    const scores = [10, 1, 9].map((shuttle) => ({ level: 7, shuttle }));

    expect(scores.sort(compareScores).map(({ shuttle }) => shuttle)).toEqual([1, 9, 10]);
  });

  it.each([
    [7, 11],
    [7, 0],
    [7, 1.5],
    [22, 1],
  ])('has no level %d shuttle %d in the standard test', (level, shuttle) => {
    expect(isScoreInProtocol(standard, { level, shuttle })).toBe(false);
  });
});

describe('laps', () => {
  it('counts 7.3 as six levels and three shuttles', () => {
    expect(countShuttles(standard, { level: 7, shuttle: 3 })).toBe(54);
  });

  it('converts every lap count to a score and back', () => {
    fc.assert(
      fc.property(shuttleCountArbitrary, ({ protocol, shuttleCount }) => {
        const score = findScoreForShuttleCount(protocol, shuttleCount);
        expect(countShuttles(protocol, score)).toBe(shuttleCount);
      }),
      { seed: 1 },
    );
  });

  it.each([0, 2.5, 248])('has no score for %d laps', (shuttleCount) => {
    expect(findScoreForShuttleCount(standard, shuttleCount)).toBeNull();
  });
});

describe('stages', () => {
  it.each([
    [4, 6],
    [5, 6.5],
    [8, 6.5],
    [9, 7],
  ])('counts shuttle %d of the nine in level 7 as %d stages', (shuttle, stageCount) => {
    expect(countStages(leger, { level: 7, shuttle })).toBe(stageCount);
  });

  it('never credits a stage count before its lowest score', () => {
    fc.assert(
      fc.property(shuttleCountArbitrary, ({ protocol, shuttleCount }) => {
        const score = findScoreForShuttleCount(protocol, shuttleCount);
        const stageCount = countStages(protocol, score);
        fc.pre(stageCount > 0);
        const lowestScore = findScoreForStageCount(protocol, stageCount);
        expect(compareScores(lowestScore, score)).toBeLessThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });

  it.each([0, 6.3, 21.5])('has no score for %d stages', (stageCount) => {
    expect(findScoreForStageCount(leger, stageCount)).toBeNull();
  });
});
