import { calculateBenchmark } from './benchmark';
import { SUSTAINED_WINDOW_S } from './eligibility';
import { getRunningRef, getSessionExactness, type Requirement } from './goal';
import { getTarget } from './profile';
import { getStage, type Protocol } from './protocol';
import { calculateSpeedKmh } from './units';
import { PHASE_RANGE_S, type PracticeWorkout } from './workout';

export const REPEAT_DEFAULTS = { workS: 60, recoveryS: 60, repeats: 6 };

/** Returns the suggested workout in `mode` for `requirement`, whose rhythm protocol is `protocol`. */
export function createPrefilledWorkout(
  requirement: Requirement,
  protocol: Protocol,
  mode: PracticeWorkout['mode'],
): PracticeWorkout {
  if (mode === 'steady') {
    const { distanceM, durationS } =
      getRunningRef(requirement) ?? calculateBenchmark(protocol, getTarget(requirement));
    return {
      mode,
      targetSpeedKmh: Math.round(calculateSpeedKmh(distanceM, durationS) * 100) / 100,
      workS: Math.min(PHASE_RANGE_S.max, Math.max(SUSTAINED_WINDOW_S, Math.round(durationS))),
    };
  }
  const targetSpeedKmh = getStage(protocol, requirement.targetLevel).speedKmh;
  if (mode === 'intervals') return { mode, targetSpeedKmh, ...REPEAT_DEFAULTS };
  return {
    mode,
    targetSpeedKmh,
    ...REPEAT_DEFAULTS,
    protocolId: protocol.id,
    exactness: getSessionExactness(requirement, protocol),
    notation: requirement.notation,
  };
}
