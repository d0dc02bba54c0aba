import { cadenceQuick, interpolateCadence } from '../cadence';
import type { CalibrationPoint } from '../calibration';
import type { Settings } from '../settings';
import type { HapticGuide } from '../workout';

export type GuideStatus =
  | { type: 'pulsing'; cadenceSpm: number }
  | { type: 'unsupported' | 'off' | 'uncalibrated' | 'noTarget' | 'outsideCalibration' };

interface GuideInput {
  guide: HapticGuide;
  /** Null in a countdown, a recovery or a pause. */
  targetSpeedKmh: number | null;
  /** The points of the newest calibration, or an empty array. */
  points: readonly CalibrationPoint[];
  hapticSupport: Settings['hapticSupport'];
}

interface SpeedRange {
  minKmh: number;
  maxKmh: number;
}

/** Returns the cadence to pulse at, or the reason for silence. Personal never extrapolates. */
export function getGuideStatus(input: GuideInput): GuideStatus {
  const { guide, targetSpeedKmh, points, hapticSupport } = input;
  if (hapticSupport === 'unsupported') return { type: 'unsupported' };
  if (guide === 'off') return { type: 'off' };
  if (guide === 'personal' && points.length === 0) return { type: 'uncalibrated' };
  if (targetSpeedKmh === null) return { type: 'noTarget' };
  const cadenceSpm =
    guide === 'quick' ? cadenceQuick(targetSpeedKmh) : interpolateCadence(points, targetSpeedKmh);
  return cadenceSpm === null ? { type: 'outsideCalibration' } : { type: 'pulsing', cadenceSpm };
}

/** Returns the speeds that `points`, which must not be empty, cover. */
export function getCalibratedRange(points: readonly CalibrationPoint[]): SpeedRange {
  const speedsKmh = points.map((point) => point.speedKmh);
  return { minKmh: Math.min(...speedsKmh), maxKmh: Math.max(...speedsKmh) };
}
