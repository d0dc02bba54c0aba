import { COUNTDOWN_S } from '../audio/cueTrack';
import { getBeepPosition, type BeepSchedule } from './schedule';

/** The player may differ from the monotonic clock by this much. */
const MAX_DRIFT_S = 1;
/** The player may take this long to start. The delay shifts every beep equally. */
const MAX_START_LATENCY_S = 3;
/** The session ends this long after its last beep, so that the beep sounds in full. */
const FINISH_DELAY_S = 1.3;
/** Time to get ready before the beep that restarts a shuttle. */
const RESUME_LEAD_S = 3;
/** Resuming skips this much after the previous beep, so that the runner does not start on it. */
const PREVIOUS_BEEP_S = 1;

export interface BeepState {
  schedule: BeepSchedule;
  /** A test cannot pause, and its audio must agree with the clock from start to end. */
  isTest: boolean;
  /** `starting` lasts from a request to play until the player's position advances. */
  status: 'starting' | 'playing' | 'paused' | 'interrupted' | 'finished';
  /** The last position of the player that the clock confirmed. */
  positionS: number;
  /** Position of the start signal. Before it, the session is counting down. */
  startS: number;
  /** The furthest position played, from 0 to the schedule's duration. Results derive from it. */
  playedS: number;
  /** A position and the monotonic time at which the player was there. */
  anchor: { positionS: number; timeMs: number };
}

/** `timeMs` is monotonic time. */
export type BeepEvent =
  | { type: 'play'; timeMs: number }
  | { type: 'playerStatus'; timeMs: number; positionS: number; isPlaying: boolean }
  | { type: 'pause' }
  | { type: 'playerError' };

type PlayerStatusEvent = Extract<BeepEvent, { type: 'playerStatus' }>;

/** Returns a paused session. `playedS` is above 0 when it continues an earlier one. */
export function createBeepState(schedule: BeepSchedule, isTest: boolean, playedS = 0): BeepState {
  return {
    schedule,
    isTest,
    status: 'paused',
    positionS: playedS,
    startS: 0,
    playedS,
    anchor: { positionS: playedS, timeMs: 0 },
  };
}

export function isRunning({ status }: BeepState): boolean {
  return status === 'starting' || status === 'playing';
}

export function countCompletedShuttles({ schedule, playedS }: BeepState): number {
  return getBeepPosition(schedule, playedS).completedShuttleCount;
}

/** A test with no completed shuttle starts again from its countdown. Any other test is over. */
export function canPlay(state: BeepState): boolean {
  const isStopped = state.status === 'paused' || state.status === 'interrupted';
  return isStopped && (!state.isTest || countCompletedShuttles(state) === 0);
}

/** A runner who stopped is at a line, so an unfinished shuttle is played again from its beep. */
function startPlaying(state: BeepState, timeMs: number): BeepState {
  const { phase, current, previousBeepS } = getBeepPosition(state.schedule, state.playedS);
  const startS = phase === 'work' ? previousBeepS : state.playedS;
  const shuttleLeadS = Math.min(RESUME_LEAD_S, current.endS - current.startS - PREVIOUS_BEEP_S);
  const workLeadS = current.startS === 0 ? COUNTDOWN_S : shuttleLeadS;
  const positionS = startS - (phase === 'work' ? workLeadS : 0);
  return { ...state, status: 'starting', startS, positionS, anchor: { positionS, timeMs } };
}

function advanceTo(state: BeepState, playerPositionS: number): BeepState {
  const positionS = Math.max(state.positionS, playerPositionS);
  const playedS = Math.min(Math.max(state.playedS, positionS), state.schedule.durationS);
  return { ...state, positionS, playedS };
}

function applyPlayerStatus(state: BeepState, event: PlayerStatusEvent): BeepState {
  const { timeMs, positionS, isPlaying } = event;
  const expectedS = state.anchor.positionS + (timeMs - state.anchor.timeMs) / 1000;
  const lagS = expectedS - positionS;
  const isStarting = state.status === 'starting';
  const hasAdvanced = isPlaying && positionS > state.positionS;
  const isOver = positionS >= state.schedule.durationS + FINISH_DELAY_S;

  // A player that skipped ahead, or that plays on after a gap, does not tell where the fault was.
  if (lagS < -MAX_DRIFT_S) return { ...state, status: 'interrupted' };
  const isLate = lagS > (isStarting ? MAX_START_LATENCY_S : MAX_DRIFT_S);
  if (isLate && isPlaying) return { ...state, status: 'interrupted' };

  const advanced = advanceTo(state, positionS);
  if (isOver) return { ...advanced, status: 'finished' };
  // A looped player can report a stop at its loop point, so practice waits for the drift limit.
  const hasTestStopped = state.isTest && !isStarting && !isPlaying;
  if (isLate || hasTestStopped) return { ...advanced, status: 'interrupted' };
  // A test keeps its first anchor, so that small gaps add up. Practice can last 50 hours, in which
  // loop points and the tolerance of the audio clock add up to more than the limit.
  const shouldAnchor = hasAdvanced && (isStarting || !state.isTest);
  return shouldAnchor
    ? { ...advanced, status: 'playing', anchor: { positionS, timeMs } }
    : advanced;
}

export function reduceBeepState(state: BeepState, event: BeepEvent): BeepState {
  switch (event.type) {
    case 'play':
      return canPlay(state) ? startPlaying(state, event.timeMs) : state;
    case 'playerStatus':
      return isRunning(state) ? applyPlayerStatus(state, event) : state;
    case 'pause':
      return isRunning(state) && !state.isTest ? { ...state, status: 'paused' } : state;
    case 'playerError':
      return isRunning(state) ? { ...state, status: 'interrupted' } : state;
  }
}
