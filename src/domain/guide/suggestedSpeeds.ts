import { calculateReadinessSpeedKmh } from '../benchmark';
import { CALIBRATION_POINT_RANGE } from '../calibration';
import { getStage, type Protocol } from '../protocol';
import { convertSpeedFromKmh, convertSpeedToKmh, type UnitSystem } from '../units';
import { SPEED_RANGE_KMH } from '../workout';

const MIN_SPAN_KMH = 4;
const MAX_GAP_KMH = 4;
const MIN_SUGGESTED_COUNT = 3;
/** Suggestions are multiples of this, in the user's unit. */
export const SPEED_INCREMENT = 0.5;

/**
 * Returns three to five ascending speeds, in km/h or mph, from level 1 of `protocol` to the
 * readiness pace of `targetLevel`. They cover the rising rhythm and the practices of that goal.
 */
export function suggestSpeeds(
  protocol: Protocol,
  targetLevel: number | null,
  units: UnitSystem,
): number[] {
  const lowKmh = getStage(protocol, 1).speedKmh;
  const readinessKmh = calculateReadinessSpeedKmh(protocol, targetLevel ?? 1);
  const highKmh = Math.max(readinessKmh, lowKmh + MIN_SPAN_KMH);

  const countIncrements = (speedKmh: number): number =>
    convertSpeedFromKmh(speedKmh, units) / SPEED_INCREMENT;
  const low = Math.floor(countIncrements(lowKmh));
  const high = Math.min(
    Math.ceil(countIncrements(highKmh)),
    Math.floor(countIncrements(SPEED_RANGE_KMH.max)),
  );
  const spanKmh = convertSpeedToKmh((high - low) * SPEED_INCREMENT, units);
  const speedCount = Math.min(
    Math.max(Math.ceil(spanKmh / MAX_GAP_KMH) + 1, MIN_SUGGESTED_COUNT),
    CALIBRATION_POINT_RANGE.max,
  );
  return Array.from(
    { length: speedCount },
    (_, index) => Math.round(low + ((high - low) * index) / (speedCount - 1)) * SPEED_INCREMENT,
  );
}
