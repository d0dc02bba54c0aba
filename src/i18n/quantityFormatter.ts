import type { TFunction } from 'i18next';

import { formatDuration } from '../domain/duration';
import {
  calculatePaceS,
  convertSpeedFromKmh,
  UNIT_LENGTH_M,
  type UnitSystem,
} from '../domain/units';

/** A figure with its unit, apart and as one `text`. */
export interface Quantity {
  value: string;
  label: string;
  text: string;
}

export interface QuantityFormatter {
  formatNumber(value: number, fractionDigitCount?: 0 | 1 | 2): string;
  /** Text for a numeric field: at most two decimals and no grouping, so that it parses back. */
  formatInput(value: number): string;
  /** A route distance, in kilometres or miles. */
  formatDistance(distanceM: number): Quantity;
  /** A distance on a lane, in metres in either unit system. */
  formatLaneDistance(distanceM: number): Quantity;
  formatPace(speedKmh: number): Quantity;
  formatSpeed(speedKmh: number): Quantity;
}

export function createQuantityFormatter(
  t: TFunction,
  localeTag: string,
  units: UnitSystem,
): QuantityFormatter {
  const createFormat = (digitCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat(localeTag, {
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const formats = [createFormat(0), createFormat(1), createFormat(2)] as const;
  const inputFormat = new Intl.NumberFormat(localeTag, {
    maximumFractionDigits: 2,
    useGrouping: false,
  });

  function createQuantity(value: string, label: string): Quantity {
    return { value, label, text: `${value} ${label}` };
  }

  return {
    formatNumber: (value, fractionDigitCount = 0) => formats[fractionDigitCount].format(value),
    formatInput: (value) => inputFormat.format(value),
    formatDistance: (distanceM) =>
      createQuantity(
        formats[2].format(distanceM / UNIT_LENGTH_M[units]),
        t(`common.units.${units}.distance`),
      ),
    formatLaneDistance: (distanceM) =>
      createQuantity(formats[0].format(distanceM), t('common.units.metres')),
    formatPace: (speedKmh) =>
      createQuantity(
        speedKmh > 0 ? formatDuration(calculatePaceS(speedKmh, units)) : '–:––',
        t(`common.units.${units}.pace`),
      ),
    formatSpeed: (speedKmh) =>
      createQuantity(
        formats[1].format(convertSpeedFromKmh(speedKmh, units)),
        t(`common.units.${units}.speed`),
      ),
  };
}
