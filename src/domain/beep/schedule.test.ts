import { getProtocol, PROTOCOLS } from '../../library/library';
import { calculateBenchmark } from '../benchmark';
import {
  createRhythmSchedule,
  createRisingSchedule,
  findLastCompleted,
  getBeepPosition,
  type BeepSchedule,
} from './schedule';

const protocol = getProtocol('msft-20m-8-0');
const fullTest = createRisingSchedule(protocol);

function createPractice(overrides = {}): BeepSchedule {
  return createRhythmSchedule(protocol, {
    mode: 'beepRhythm',
    targetSpeedKmh: 12,
    workS: 60,
    recoveryS: 30,
    repeats: 3,
    protocolId: protocol.id,
    exactness: 'EXACT',
    notation: 'levelShuttle',
    ...overrides,
  });
}

describe('a rising schedule', () => {
  test('ends with beep 247 at 1321.150 s', () => {
    expect(fullTest.shuttles[246].endS).toBeCloseTo(1321.15, 3);
  });

  test.each(PROTOCOLS)('agrees with the benchmark at every shuttle of $id', (anyProtocol) => {
    for (const shuttle of createRisingSchedule(anyProtocol).shuttles) {
      expect(shuttle.endS).toBeCloseTo(calculateBenchmark(anyProtocol, shuttle).durationS, 9);
    }
  });

  test('starts at the first shuttle of the chosen level', () => {
    const [first] = createRisingSchedule(protocol, 8).shuttles;

    expect(first).toMatchObject({ level: 8, shuttle: 1, startS: 0, endS: 6 });
  });

  test('rejects a start level that the protocol lacks', () => {
    expect(() => createRisingSchedule(protocol, 22)).toThrow(RangeError);
  });

  test.each([
    [8.999, null],
    [9, { level: 1, shuttle: 1 }],
    [62.999, { level: 1, shuttle: 6 }],
    [63.5, { level: 1, shuttle: 7 }],
    [442.21, { level: 7, shuttle: 10 }],
    [5000, { level: 21, shuttle: 16 }],
  ])('at %d s, the last completed shuttle is %j', (positionS, expectedScore) => {
    const { completedShuttleCount } = getBeepPosition(fullTest, positionS);

    expect(findLastCompleted(fullTest, completedShuttleCount)).toEqual(expectedScore);
  });

  test('at 160 s, level 3 shuttle 5 is under way and ends at 164.895 s', () => {
    expect(getBeepPosition(fullTest, 160)).toMatchObject({
      current: { level: 3, shuttle: 5 },
      nextBeepS: expect.closeTo(164.895, 3),
    });
  });
});

describe('a saved practice', () => {
  test('holds the level at or below its speed', () => {
    const levels = createPractice({ targetSpeedKmh: 12.4 }).shuttles.map(({ level }) => level);

    expect(new Set(levels)).toEqual(new Set([8]));
  });

  test.each([
    [60, 60],
    [61, 66],
  ])('rounds %d s of work up to %d s of whole shuttles', (workS, expectedS) => {
    expect(createPractice({ workS }).workS).toBeCloseTo(expectedS, 9);
  });

  test('has no recovery after the last repeat', () => {
    expect(createPractice().durationS).toBeCloseTo(240, 9);
  });

  test('rejects a speed below level 1', () => {
    expect(() => createPractice({ targetSpeedKmh: 7.9 })).toThrow('below level 1');
  });

  test.each([
    [59, { phase: 'work', repeatIndex: 0, completedShuttleCount: 9, nextBeepS: 60 }],
    [60, { phase: 'recovery', repeatIndex: 0, completedShuttleCount: 10, nextBeepS: 90 }],
    [90, { phase: 'work', repeatIndex: 1, completedShuttleCount: 10, nextBeepS: 96 }],
    [240, { phase: 'complete', repeatIndex: 2, completedShuttleCount: 30 }],
  ])('at %d s is at %j', (positionS, expectedPosition) => {
    expect(getBeepPosition(createPractice(), positionS)).toMatchObject(expectedPosition);
  });
});
