import { buildGoal, buildTest } from '../../dev/sample/records';
import { getProtocol } from '../library/library';
import { DAY_MS } from './calendar';
import type { Goal } from './goal';
import { createLevelTrend, getScorePosition, type TrendRecords } from './levelTrend';

function createTrend(records: Partial<TrendRecords>, goal: Goal | null = buildGoal()) {
  const allRecords = { tests: [], runs: [], precedingRuns: [], ...records };
  return createLevelTrend(allRecords, goal, getProtocol);
}

function createRun(day: number, bestSustainedSpeedKmh: number) {
  return { id: `run-${day}`, startedAt: day * DAY_MS, bestSustainedSpeedKmh };
}

describe('getScorePosition', () => {
  it('places 7.1, 7.9 and 7.10 in that order inside level 7', () => {
    const protocol = getProtocol('msft-20m-8-0');

    const positions = [1, 9, 10].map((shuttle) =>
      getScorePosition(protocol, { level: 7, shuttle }),
    );

    expect(positions).toEqual([7, 7.8, 7.9]);
  });
});

describe('test series', () => {
  it('lists tests oldest first', () => {
    const tests = [buildTest({ startedAt: 2 }), buildTest({ startedAt: 1 })];

    expect(createTrend({ tests }).tests.completed.map((point) => point.startedAt)).toEqual([1, 2]);
  });

  it('gives each other protocol its own series', () => {
    const protocolIds = ['pacer-20m', 'msft-20m-8-0', 'uk-police-15m', 'pacer-20m'];
    const tests = protocolIds.map((protocolId) => buildTest({ protocolId }));

    const { otherTests } = createTrend({ tests });

    expect(otherTests.map(({ protocol, completed }) => [protocol.id, completed.length])).toEqual([
      ['pacer-20m', 2],
      ['uk-police-15m', 1],
    ]);
  });

  it('keeps an interrupted test out of the line', () => {
    const { tests } = createTrend({ tests: [buildTest({ interrupted: true })] });

    expect([tests.completed.length, tests.interrupted.length]).toEqual([0, 1]);
  });

  it('takes the scale from the latest test when there is no goal', () => {
    const tests = [buildTest({ protocolId: 'pacer-20m', notation: 'laps' }), buildTest()];

    expect(createTrend({ tests }, null).scale).toEqual({
      protocol: getProtocol('pacer-20m'),
      notation: 'laps',
    });
  });
});

describe('goal position', () => {
  it('lies at the target shuttle', () => {
    expect(createTrend({}).goalPosition).toBeCloseTo(8 + 7 / 11);
  });

  it('is null for a goal without a protocol', () => {
    const goal = buildGoal('es-mossos-46-26-minimum-male');

    expect(createTrend({ tests: [buildTest()] }, goal).goalPosition).toBeNull();
  });
});

describe('estimate series', () => {
  function getLevels(records: Partial<TrendRecords>, goal?: Goal): number[] {
    return createTrend(records, goal).estimates.map((point) => point.position);
  }

  it('plots the lower level', () => {
    expect(getLevels({ runs: [createRun(1, 14)] })).toEqual([8]);
  });

  it('does not raise a point with a later run', () => {
    expect(getLevels({ runs: [createRun(2, 14), createRun(1, 9)] })).toEqual([2, 8]);
  });

  it('does not drop after an easy run within 28 days of a faster one', () => {
    expect(getLevels({ runs: [createRun(29, 9), createRun(1, 14)] })).toEqual([8, 8]);
  });

  it('drops once the faster run is over 28 days old', () => {
    expect(getLevels({ runs: [createRun(30, 9), createRun(1, 14)] })).toEqual([8, 2]);
  });

  it('counts a preceding run without plotting it', () => {
    expect(getLevels({ runs: [createRun(2, 9)], precedingRuns: [createRun(1, 14)] })).toEqual([8]);
  });

  it('has no point for a run below level 1', () => {
    expect(getLevels({ runs: [createRun(1, 7)] })).toEqual([]);
  });

  it('is empty for a goal without a protocol', () => {
    const goal = buildGoal('es-mossos-46-26-minimum-male');

    expect(getLevels({ runs: [createRun(1, 14)] }, goal)).toEqual([]);
  });
});
