import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculatePhaseSpeedKmh } from '../../../../domain/run/repeats';
import { calculateSplits, type TrackSample } from '../../../../domain/run/track';
import { UNIT_LENGTH_M } from '../../../../domain/units';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinFacts } from '../../../../i18n/joinFacts';
import { PaceRow } from './PaceRow';
import { SummaryCard } from './SummaryCard';

/** The pace of each kilometre or mile. A shorter last split is marked with its distance. */
export function SplitsCard({ samples }: { samples: TrackSample[] }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const splitM = UNIT_LENGTH_M[formatter.units];
  const splits = calculateSplits(samples, splitM);
  if (splits.length === 0) return null;
  const maxSpeedKmh = Math.max(...splits.map((split) => calculatePhaseSpeedKmh(split)));

  return (
    <SummaryCard title={t('run.summary.splits')} caption={formatter.formatPace(0).label}>
      {splits.map((split, index) => {
        const speedKmh = calculatePhaseSpeedKmh(split);
        const pace = formatter.formatPace(speedKmh);
        const distance = formatter.formatDistance(split.distanceM);
        const isPartial = split.distanceM < splitM - 1;
        return (
          <PaceRow
            key={index}
            label={joinFacts([
              t('run.summary.split', { split: index + 1 }),
              distance.text,
              pace.text,
            ])}
            marker={isPartial ? distance.value : formatter.formatNumber(index + 1)}
            speedRatio={maxSpeedKmh > 0 ? speedKmh / maxSpeedKmh : null}
            value={pace.value}
          />
        );
      })}
    </SummaryCard>
  );
}
