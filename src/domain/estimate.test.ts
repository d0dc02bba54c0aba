import * as fc from 'fast-check';

import { buildGoal } from '../../dev/sample/records';
import { getProtocol, PROTOCOLS } from '../library/library';
import { calculateReadinessSpeedKmh } from './benchmark';
import { DAY_MS } from './calendar';
import {
  calculateEstimate,
  findLevelForSpeed,
  resolveEstimate,
  selectEstimateBasis,
  type EligibleRun,
} from './estimate';

const NOW_MS = 100 * DAY_MS;
const protocol = getProtocol('msft-20m-8-0');

function createRun(ageMs: number, bestSustainedSpeedKmh = 12): EligibleRun {
  return { id: `run-${ageMs}`, startedAt: NOW_MS - ageMs, bestSustainedSpeedKmh };
}

function createBasis(...speedsKmh: number[]) {
  const runs = speedsKmh.map((speedKmh, index) => createRun(index * DAY_MS, speedKmh));
  return selectEstimateBasis(runs, NOW_MS);
}

describe('findLevelForSpeed', () => {
  it.each([
    [7.99, null],
    [8, 1],
    [8.99, 1],
    [9, 2],
    [11.99, 7],
    [12, 8],
    [25, 21],
  ])('maps %p km/h to level %p', (speedKmh, expectedLevel) => {
    expect(findLevelForSpeed(protocol, speedKmh)).toBe(expectedLevel);
  });

  it('uses the speeds of the given protocol', () => {
    expect(findLevelForSpeed(getProtocol('uk-police-15m'), 9.94)).toBe(5);
  });
});

describe('selectEstimateBasis', () => {
  it('returns null without a run', () => {
    expect(selectEstimateBasis([], NOW_MS)).toBeNull();
  });

  it('includes a run that is exactly 28 days old', () => {
    const runs = [createRun(0), createRun(28 * DAY_MS)];

    expect(selectEstimateBasis(runs, NOW_MS).runs).toEqual(runs);
  });

  it('excludes a run that is 1 ms older than 28 days', () => {
    const runs = [createRun(0), createRun(28 * DAY_MS + 1)];

    expect(selectEstimateBasis(runs, NOW_MS).runs).toEqual([runs[0]]);
  });

  it('takes the fastest run of the window as the best run', () => {
    expect(createBasis(10, 13, 11).bestRun.bestSustainedSpeedKmh).toBe(13);
  });

  it('falls back to the latest run, not the fastest, when the window is empty', () => {
    const latestRun = createRun(30 * DAY_MS, 10);

    const basis = selectEstimateBasis([latestRun, createRun(31 * DAY_MS, 14)], NOW_MS);

    expect(basis).toEqual({ runs: [latestRun], bestRun: latestRun, isOutdated: true });
  });

  it('keeps a run that started after nowMs, as when the clock was set back', () => {
    expect(selectEstimateBasis([createRun(-DAY_MS)], NOW_MS).isOutdated).toBe(false);
  });
});

describe('calculateEstimate', () => {
  it('gives level 12 at 14 km/h, and level 8 after allowing for turns', () => {
    expect(calculateEstimate(protocol, createBasis(14))).toMatchObject({
      estimatedLevel: 12,
      lowerLevel: 8,
    });
  });

  it('makes no allowance for turns at a slow speed', () => {
    expect(calculateEstimate(protocol, createBasis(9.2))).toMatchObject({
      estimatedLevel: 2,
      lowerLevel: 2,
    });
  });

  it.each([
    [1, 'low'],
    [2, 'low'],
    [3, 'medium'],
    [20, 'medium'],
  ])('rates %p runs as %s confidence', (runCount, expectedConfidence) => {
    const basis = createBasis(...Array(runCount).fill(12));

    expect(calculateEstimate(protocol, basis).confidence).toBe(expectedConfidence);
  });

  it.each(PROTOCOLS)(
    'gives each level of $id as the lower level at its readiness pace',
    (table) => {
      const levels = table.stages.map((stage) => stage.level);

      const lowerLevels = levels.map((level) => {
        const basis = createBasis(calculateReadinessSpeedKmh(table, level));
        return calculateEstimate(table, basis).lowerLevel;
      });

      expect(lowerLevels).toEqual(levels);
    },
  );

  it('never gives a lower level above the estimated level', () => {
    const speedKmhArbitrary = fc.double({ min: 8.5, max: 25, noNaN: true });
    fc.assert(
      fc.property(fc.constantFrom(...PROTOCOLS), speedKmhArbitrary, (table, speedKmh) => {
        const { lowerLevel, estimatedLevel } = calculateEstimate(table, createBasis(speedKmh));
        expect(lowerLevel).toBeLessThanOrEqual(estimatedLevel);
      }),
      { seed: 1 },
    );
  });
});

describe('resolveEstimate', () => {
  it.each([
    ['noGoal', null, createBasis(12)],
    ['noProtocol', buildGoal('es-mossos-46-26-minimum-male'), createBasis(12)],
    ['noEligibleRun', buildGoal(), null],
    ['belowFirstLevel', buildGoal(), createBasis(7.9)],
    ['estimated', buildGoal(), createBasis(8)],
  ])('returns the status %s', (expectedStatus, goal, basis) => {
    expect(resolveEstimate(goal, basis, getProtocol).status).toBe(expectedStatus);
  });
});
