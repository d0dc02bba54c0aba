import { getProtocol } from '../../library/library';
import { createBeepTrack, findDueCue } from './beepTrack';
import { createRhythmSchedule, createRisingSchedule } from './schedule';

const protocol = getProtocol('msft-20m-8-0');
const fullTest = createRisingSchedule(protocol);
const testTrack = createBeepTrack(fullTest);

function createPracticeTrack(repeats: number) {
  return createBeepTrack(
    createRhythmSchedule(protocol, {
      mode: 'beepRhythm',
      targetSpeedKmh: 12,
      workS: 12,
      recoveryS: 10,
      repeats,
      protocolId: protocol.id,
      exactness: 'EXACT',
      notation: 'levelShuttle',
    }),
  );
}

test('the beep that ends a level differs from the one before it', () => {
  expect(testTrack.cues.filter(({ timeS }) => timeS > 50 && timeS < 65)).toEqual([
    { sound: 'shuttle', timeS: 54 },
    { sound: 'level', timeS: 63 },
  ]);
});

test('eight beeps lie in the track between 100 s and 160 s', () => {
  expect(testTrack.cues.filter(({ timeS }) => timeS > 100 && timeS < 160)).toHaveLength(8);
});

test('the goal sound follows the beep that completes the goal', () => {
  const { cues } = createBeepTrack(fullTest, { level: 1, shuttle: 2 });

  expect(cues.filter(({ sound }) => sound === 'goal')).toEqual([{ sound: 'goal', timeS: 18.75 }]);
});

test('a goal changes no beep', () => {
  const { cues } = createBeepTrack(fullTest, { level: 8, shuttle: 8 });

  expect(cues.filter(({ sound }) => sound !== 'goal')).toEqual(testTrack.cues);
});

test('a practice of 50 repeats renders one looped repeat', () => {
  expect(createPracticeTrack(50)).toMatchObject({ durationS: 22, isLooped: true });
});

test('a practice of one repeat ends with the end sound and no recovery', () => {
  expect(createPracticeTrack(1).cues.at(-1)).toEqual({ sound: 'end', timeS: 12 });
});

describe('findDueCue', () => {
  test('returns a cue that was just passed', () => {
    expect(findDueCue(testTrack, 8.9, 9.05, 0.3)).toEqual({ sound: 'shuttle', timeS: 9 });
  });

  test('does not return a cue twice', () => {
    expect(findDueCue(testTrack, 9, 9.1, 0.3)).toBeNull();
  });

  test('skips cues that are too late', () => {
    expect(findDueCue(testTrack, 100, 160, 0.3)).toBeNull();
  });

  test('gives the cue of a later repeat in session time', () => {
    expect(findDueCue(createPracticeTrack(3), 43.9, 44, 0.3)).toEqual({ sound: 'work', timeS: 44 });
  });
});
