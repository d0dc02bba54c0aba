import { sortBySpeed } from '../cadence';
import { CALIBRATION_POINT_RANGE, type CalibrationPoint } from '../calibration';
import { LEAD_IN_MS, STAGE_DURATION_MS } from './stage';

/** One speed to run. `cadenceSpm` is null until the user confirms a count. */
interface CalibrationStage {
  speedKmh: number;
  cadenceSpm: number | null;
}

/** A reading of both clocks. They diverge when the device sleeps. */
export interface ClockReading {
  monotonicMs: number;
  wallMs: number;
}

interface RunningPhase {
  type: 'leadIn' | 'counting';
  start: ClockReading;
  elapsedMs: number;
}

type CalibrationPhase =
  | { type: 'ready'; wasInterrupted: boolean }
  | RunningPhase
  | { type: 'reading' }
  | { type: 'review'; sensorCadenceSpm: number | null }
  | { type: 'result' };

export interface CalibrationFlow {
  /** In ascending order of speed. */
  stages: CalibrationStage[];
  stageIndex: number;
  phase: CalibrationPhase;
}

export type CalibrationEvent =
  | { type: 'start' | 'tick'; time: ClockReading }
  | { type: 'sensorRead'; cadenceSpm: number | null }
  | { type: 'confirm'; cadenceSpm: number }
  | { type: 'redo'; stageIndex: number }
  | { type: 'finish' };

/** The sounds of a stage: ticks before the count, its start and its end. */
export type CalibrationCue = 'countdown' | 'work' | 'end';

const COUNTDOWN_TICK_COUNT = 3;
/** A start or end sound later than this would change the user's count by more than a step. */
const MAX_CUE_DELAY_MS = 400;

const READY_PHASE: CalibrationPhase = { type: 'ready', wasInterrupted: false };

export function createCalibrationFlow(speedsKmh: readonly number[]): CalibrationFlow {
  const stages = sortBySpeed(speedsKmh.map((speedKmh) => ({ speedKmh, cadenceSpm: null })));
  return { stages, stageIndex: 0, phase: READY_PHASE };
}

export function getCurrentStage({ stages, stageIndex }: CalibrationFlow): CalibrationStage {
  const stage = stages[stageIndex];
  if (!stage) throw new RangeError(`stageIndex ${stageIndex} is outside ${stages.length} stages`);
  return stage;
}

export function getMeasuredPoints({ stages }: CalibrationFlow): CalibrationPoint[] {
  return stages.flatMap(({ speedKmh, cadenceSpm }) =>
    cadenceSpm === null ? [] : [{ speedKmh, cadenceSpm }],
  );
}

/** Returns whether enough stages are measured to skip the others. */
export function canFinish(flow: CalibrationFlow): boolean {
  return getMeasuredPoints(flow).length >= CALIBRATION_POINT_RANGE.min;
}

/** Returns whether leaving would lose a count, finished or not. */
export function hasProgress(flow: CalibrationFlow): boolean {
  return flow.phase.type !== 'ready' || getMeasuredPoints(flow).length > 0;
}

export function isRunningPhase(phase: CalibrationPhase): phase is RunningPhase {
  return phase.type === 'leadIn' || phase.type === 'counting';
}

/** Returns the time until the next sound: the start of the count, or its end. */
export function getRemainingMs(phase: RunningPhase): number {
  return (phase.type === 'leadIn' ? LEAD_IN_MS : STAGE_DURATION_MS) - phase.elapsedMs;
}

/** Returns the whole seconds that the live screen shows. */
export function getRemainingS(phase: RunningPhase): number {
  return Math.ceil(getRemainingMs(phase) / 1000);
}

/** Returns the sound that marks the change from `previous` to `next`, if there is one. */
export function getCue(previous: CalibrationPhase, next: CalibrationPhase): CalibrationCue | null {
  if (previous.type === 'leadIn' && next.type === 'counting') return 'work';
  if (previous.type === 'counting' && next.type === 'reading') return 'end';
  if (previous.type !== 'leadIn' || next.type !== 'leadIn') return null;
  const remainingS = getRemainingS(next);
  const isTick = remainingS <= COUNTDOWN_TICK_COUNT && remainingS < getRemainingS(previous);
  return isTick ? 'countdown' : null;
}

function advancePhase(phase: RunningPhase, time: ClockReading): CalibrationPhase {
  const advanced = { ...phase, elapsedMs: time.monotonicMs - phase.start.monotonicMs };
  const remainingMs = getRemainingMs(advanced);
  const clockDivergenceMs = Math.abs(time.wallMs - phase.start.wallMs - advanced.elapsedMs);
  if (-remainingMs > MAX_CUE_DELAY_MS || clockDivergenceMs > MAX_CUE_DELAY_MS) {
    return { type: 'ready', wasInterrupted: true };
  }
  if (remainingMs > 0) return advanced;
  return phase.type === 'leadIn' ? { ...advanced, type: 'counting' } : { type: 'reading' };
}

function confirmStage(flow: CalibrationFlow, cadenceSpm: number): CalibrationFlow {
  const stages = flow.stages.map((stage, index) =>
    index === flow.stageIndex ? { ...stage, cadenceSpm } : stage,
  );
  const nextIndex = stages.findIndex((stage) => stage.cadenceSpm === null);
  return nextIndex === -1
    ? { ...flow, stages, phase: { type: 'result' } }
    : { stages, stageIndex: nextIndex, phase: READY_PHASE };
}

/** Returns the flow after `event`. An event that does not apply to the phase changes nothing. */
export function reduceCalibrationFlow(
  flow: CalibrationFlow,
  event: CalibrationEvent,
): CalibrationFlow {
  const { phase } = flow;
  switch (event.type) {
    case 'start':
      if (phase.type !== 'ready') return flow;
      return { ...flow, phase: { type: 'leadIn', start: event.time, elapsedMs: 0 } };
    case 'tick':
      return isRunningPhase(phase) ? { ...flow, phase: advancePhase(phase, event.time) } : flow;
    case 'sensorRead':
      if (phase.type !== 'reading') return flow;
      return { ...flow, phase: { type: 'review', sensorCadenceSpm: event.cadenceSpm } };
    case 'confirm':
      return phase.type === 'review' ? confirmStage(flow, event.cadenceSpm) : flow;
    case 'redo':
      // The stage keeps its cadence until a new one is confirmed.
      return { ...flow, stageIndex: event.stageIndex, phase: READY_PHASE };
    case 'finish':
      if (phase.type !== 'ready' || !canFinish(flow)) return flow;
      return { stages: getMeasuredPoints(flow), stageIndex: 0, phase: { type: 'result' } };
  }
}
