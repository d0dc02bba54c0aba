import type { TFunction } from 'i18next';

import type { UnitSystem } from '../domain/units';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createQuantityFormatter, type QuantityFormatter } from './quantityFormatter';
import { createScoreFormatter, type ScoreFormatter } from './scoreFormatter';

export interface Formatter extends QuantityFormatter, DateFormatter, ScoreFormatter {
  localeTag: string;
  units: UnitSystem;
}

export function createFormatter(t: TFunction, localeTag: string, units: UnitSystem): Formatter {
  const quantityFormatter = createQuantityFormatter(t, localeTag, units);
  return {
    localeTag,
    units,
    ...quantityFormatter,
    ...createDateFormatter(t, localeTag),
    ...createScoreFormatter(t, quantityFormatter),
  };
}
