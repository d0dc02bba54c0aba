import { useTranslation } from 'react-i18next';

import type { CalibrationPoint } from '../domain/calibration';
import { getCalibratedRange } from '../domain/guide/guideStatus';
import { useFormatter } from './useFormatter';

interface GuideText {
  /** "172 steps/min" */
  formatCadence(cadenceSpm: number): string;
  /** "9.0–12.0 km/h" */
  formatSpeedRange(points: readonly CalibrationPoint[]): string;
  /** "6:40–5:00 min/km" */
  formatPaceRange(points: readonly CalibrationPoint[]): string;
}

export function useGuideText(): GuideText {
  const { t } = useTranslation();
  const { formatNumber, formatPace, formatSpeed } = useFormatter();

  function formatRange(points: readonly CalibrationPoint[], format: typeof formatSpeed): string {
    const { minKmh, maxKmh } = getCalibratedRange(points);
    return `${format(minKmh).value}–${format(maxKmh).text}`;
  }

  return {
    formatCadence: (cadenceSpm) => `${formatNumber(cadenceSpm)} ${t('guide.cadenceUnit')}`,
    formatSpeedRange: (points) => formatRange(points, formatSpeed),
    formatPaceRange: (points) => formatRange(points, formatPace),
  };
}
