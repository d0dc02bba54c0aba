import { z } from 'zod';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

/** Length of the unit that distance, pace and speed are shown in: a kilometre or a mile. */
export const UNIT_LENGTH_M: Record<UnitSystem, number> = { metric: 1000, imperial: 1609.344 };

/** Absorbs the floating-point error of unit conversions when speeds are compared. */
export const SPEED_TOLERANCE_KMH = 1e-9;

/** Converts km/h to km/h or mph. */
export function convertSpeedFromKmh(speedKmh: number, units: UnitSystem): number {
  return speedKmh / (UNIT_LENGTH_M[units] / 1000);
}

/** Converts km/h or mph to km/h. */
export function convertSpeedToKmh(speed: number, units: UnitSystem): number {
  return speed * (UNIT_LENGTH_M[units] / 1000);
}

/** Returns seconds per kilometre or per mile. */
export function calculatePaceS(speedKmh: number, units: UnitSystem): number {
  return 3600 / convertSpeedFromKmh(speedKmh, units);
}

export function calculateSpeedKmh(distanceM: number, durationS: number): number {
  return (distanceM * 3.6) / durationS;
}
