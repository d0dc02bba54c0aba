import { buildGoal, buildTest } from '../../../dev/sample/records';
import { getProtocol } from '../../library/library';
import { compareTest, findTestGoal, lowerTestResult } from './testResult';

const protocol = getProtocol('msft-20m-8-0');

function buildTestAt(startedAt: number, reachedShuttle: number, interrupted = false) {
  return buildTest({ startedAt, reachedLevel: 7, reachedShuttle, interrupted });
}

describe('lowerTestResult', () => {
  test('changes the score and its duration', () => {
    expect(lowerTestResult(buildTest(), protocol, { level: 7, shuttle: 1 })).toMatchObject({
      reachedLevel: 7,
      reachedShuttle: 1,
      durationS: 386,
    });
  });

  test.each([3, 10])('rejects level 7 shuttle %d for a result of 7.3', (shuttle) => {
    expect(() => lowerTestResult(buildTest(), protocol, { level: 7, shuttle })).toThrow(
      'is not below the result',
    );
  });
});

describe('compareTest', () => {
  test('an only test is not a best and has no change', () => {
    const only = buildTestAt(1, 3);

    expect(compareTest(only, protocol, [only])).toEqual({ isBest: false, shuttleChange: null });
  });

  test('7.10 is one shuttle better than 7.9', () => {
    expect(compareTest(buildTestAt(2, 10), protocol, [buildTestAt(1, 9)])).toEqual({
      isBest: true,
      shuttleChange: 1,
    });
  });

  test('a test that was later equalled is no longer the best', () => {
    const tests = [buildTestAt(1, 1), buildTestAt(3, 5)];

    expect(compareTest(buildTestAt(2, 5), protocol, tests).isBest).toBe(false);
  });

  test('an interrupted test is not the one to compare with', () => {
    const tests = [buildTestAt(1, 6), buildTestAt(2, 1, true)];

    expect(compareTest(buildTestAt(3, 4), protocol, tests).shuttleChange).toBe(-2);
  });

  test('an interrupted test shows no change', () => {
    const { shuttleChange } = compareTest(buildTestAt(2, 1, true), protocol, [buildTestAt(1, 6)]);

    expect(shuttleChange).toBeNull();
  });
});

describe('findTestGoal', () => {
  test('prefers the goal that the test was taken under', () => {
    const earlierGoal = buildGoal('ie-garda-trainee', { active: false });
    const goals = [buildGoal(), earlierGoal];

    expect(findTestGoal(buildTest({ goalId: earlierGoal.id }), goals)).toBe(earlierGoal);
  });

  test('uses the active goal for a test without one', () => {
    const goal = buildGoal();

    expect(findTestGoal(buildTest(), [goal])).toBe(goal);
  });

  test('ignores a goal on another protocol', () => {
    expect(findTestGoal(buildTest(), [buildGoal('gb-police-officer')])).toBeNull();
  });

  test('ignores a GENERAL goal', () => {
    expect(findTestGoal(buildTest(), [{ ...buildGoal(), exactness: 'GENERAL' }])).toBeNull();
  });
});
