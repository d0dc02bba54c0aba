import * as fc from 'fast-check';

import { getScorePosition } from '../../../domain/levelTrend';
import { findScoreForShuttleCount, getTopScore, notationSchema } from '../../../domain/score';
import { getProtocol, PROTOCOLS } from '../../../library/library';
import { createLevelAxis } from './levelAxis';

const protocol = getProtocol('msft-20m-8-0');

describe('createLevelAxis', () => {
  it('spans three levels around a single point', () => {
    expect(createLevelAxis([7.2], protocol, 'levelShuttle').domain).toEqual([5, 8]);
  });

  it('puts the tick of a lap count where a test with that count lies', () => {
    const { ticks } = createLevelAxis([5, 8.5], protocol, 'laps');

    expect(ticks).toContainEqual({
      label: '60',
      value: getScorePosition(protocol, { level: 7, shuttle: 9 }),
    });
  });

  it('puts the tick of 6 stages at the last shuttle of level 6', () => {
    const { ticks } = createLevelAxis([5, 7.5], protocol, 'stages');

    expect(ticks).toContainEqual({ label: '6', value: 6.9 });
  });

  const axisArbitrary = fc
    .record({
      table: fc.constantFrom(...PROTOCOLS),
      notation: fc.constantFrom(...notationSchema.options),
      shuttleCounts: fc.array(fc.integer({ min: 1, max: 330 }), { maxLength: 3 }),
    })
    .map(({ table, notation, shuttleCounts }) => {
      const positions = shuttleCounts.map((count) =>
        getScorePosition(table, findScoreForShuttleCount(table, count) ?? getTopScore(table)),
      );
      return { positions, ...createLevelAxis(positions, table, notation) };
    });

  it('contains every position', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ positions, domain: [lowest, highest] }) => {
        expect(positions.filter((position) => position < lowest || position > highest)).toEqual([]);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('has at least two ticks', () => {
    fc.assert(
      fc.property(axisArbitrary, ({ ticks }) => {
        expect(ticks.length).toBeGreaterThanOrEqual(2);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
