import { getProtocol } from '../../library/library';
import { createBeepState, reduceBeepState, type BeepState } from './beepMachine';
import { createRisingSchedule } from './schedule';

const schedule = createRisingSchedule(getProtocol('msft-20m-8-0'));

/** Reports that the player is at `positionS` when the clock expects `expectedS`. */
function reportPosition(
  state: BeepState,
  expectedS: number,
  positionS = expectedS,
  isPlaying = true,
) {
  const timeMs = (expectedS + 5) * 1000;
  return reduceBeepState(state, { type: 'playerStatus', timeMs, positionS, isPlaying });
}

function requestPlay(isTest: boolean): BeepState {
  return reduceBeepState(createBeepState(schedule, isTest), { type: 'play', timeMs: 0 });
}

function playUntil(positionS: number, isTest = true): BeepState {
  return reportPosition(reportPosition(requestPlay(isTest), -4.9), positionS);
}

describe('starting', () => {
  test('begins with the countdown', () => {
    expect(requestPlay(true)).toMatchObject({ status: 'starting', positionS: -5, startS: 0 });
  });

  test('start latency does not count as drift', () => {
    const started = reportPosition(requestPlay(true), -3, -4.9);

    expect(reportPosition(started, 101.9, 100)).toMatchObject({ status: 'playing', playedS: 100 });
  });

  test('a player that has not started after 3 s interrupts the session', () => {
    expect(reportPosition(requestPlay(true), -1.9, -5, false).status).toBe('interrupted');
  });
});

describe('a test', () => {
  test('goes on after JavaScript was suspended while the audio played', () => {
    expect(reportPosition(playUntil(100), 160)).toMatchObject({ status: 'playing', playedS: 160 });
  });

  test('is interrupted where the audio stopped', () => {
    const state = reportPosition(playUntil(100), 160, 120, false);

    expect(state).toMatchObject({ status: 'interrupted', playedS: 120 });
  });

  test('is interrupted as soon as the player reports a pause', () => {
    expect(reportPosition(playUntil(100), 100.1, 100.1, false).status).toBe('interrupted');
  });

  test('is interrupted at the last confirmed position when the audio had a gap', () => {
    expect(reportPosition(playUntil(100), 160, 140)).toMatchObject({
      status: 'interrupted',
      playedS: 100,
    });
  });

  test('gains nothing from a player that skipped ahead', () => {
    expect(reportPosition(playUntil(100), 101, 400)).toMatchObject({
      status: 'interrupted',
      playedS: 100,
    });
  });

  test('tolerates a difference of less than 1 s', () => {
    expect(reportPosition(playUntil(100), 110, 109.1).status).toBe('playing');
  });

  test('is interrupted when small gaps add up to more than 1 s', () => {
    expect(reportPosition(reportPosition(playUntil(100), 110, 109.4), 120, 118.8).status).toBe(
      'interrupted',
    );
  });

  test('cannot be paused', () => {
    expect(reduceBeepState(playUntil(100), { type: 'pause' }).status).toBe('playing');
  });

  test('cannot be played again after an interruption', () => {
    const interrupted = reduceBeepState(playUntil(100), { type: 'playerError' });

    expect(reduceBeepState(interrupted, { type: 'play', timeMs: 0 })).toBe(interrupted);
  });

  test('starts again from the countdown when it was interrupted in its first shuttle', () => {
    const interrupted = reduceBeepState(playUntil(6), { type: 'playerError' });

    expect(reduceBeepState(interrupted, { type: 'play', timeMs: 0 }).positionS).toBe(-5);
  });

  test('ignores a player that resumes by itself after an interruption', () => {
    const interrupted = reportPosition(playUntil(100), 100, 100, false);

    expect(reportPosition(interrupted, 100.5)).toBe(interrupted);
  });

  test('lets its last beep sound before it finishes', () => {
    expect(reportPosition(playUntil(1321), 1321.5).status).toBe('playing');
  });

  test('finishes when the track ended while JavaScript was suspended', () => {
    const state = reportPosition(playUntil(1300), 1400, 1322.65, false);

    expect(state).toMatchObject({ status: 'finished', playedS: schedule.durationS });
  });
});

describe('practice', () => {
  function resumeAt(positionS: number): BeepState {
    const paused = reduceBeepState(playUntil(positionS, false), { type: 'pause' });
    return reduceBeepState(paused, { type: 'play', timeMs: 0 });
  }

  test('tolerates small gaps that add up', () => {
    expect(
      reportPosition(reportPosition(playUntil(100, false), 110, 109.4), 120, 118.8).status,
    ).toBe('playing');
  });

  test('is interrupted when the player stands still for more than 1 s', () => {
    expect(reportPosition(playUntil(100, false), 101.1, 100).status).toBe('interrupted');
  });

  test('resumes 3 s before the beep that began the unfinished shuttle', () => {
    expect(resumeAt(22)).toMatchObject({ startS: 18, positionS: 15 });
  });

  test('resumes the first shuttle with the full countdown', () => {
    expect(resumeAt(4)).toMatchObject({ startS: 0, positionS: -5 });
  });

  test('keeps what was played when it resumes', () => {
    expect(resumeAt(22).playedS).toBe(22);
  });
});
