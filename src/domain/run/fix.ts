const EARTH_RADIUS_M = 6371008.8;
export const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** One GPS measurement. `accuracyM` and `speedMps` are null when the device reports none. */
export interface Fix extends Coordinates {
  /** Milliseconds since the Unix epoch, at the time of the measurement. */
  timestampMs: number;
  accuracyM: number | null;
  speedMps: number | null;
  mocked?: boolean;
}

/** Returns the great-circle distance (haversine formula). */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const radiansPerDegree = Math.PI / 180;
  const haversine =
    Math.sin(((to.latitude - from.latitude) * radiansPerDegree) / 2) ** 2 +
    Math.cos(from.latitude * radiansPerDegree) *
      Math.cos(to.latitude * radiansPerDegree) *
      Math.sin(((to.longitude - from.longitude) * radiansPerDegree) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the position at `ratio` (0 to 1) of the way between two nearby positions. */
export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  ratio: number,
): Coordinates {
  // The modulo takes the short way across the antimeridian.
  const longitudeChange = ((to.longitude - from.longitude + 540) % 360) - 180;
  return {
    latitude: from.latitude + ratio * (to.latitude - from.latitude),
    longitude: from.longitude + ratio * longitudeChange,
  };
}
