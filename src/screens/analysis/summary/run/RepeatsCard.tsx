import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../../components/AppText';
import { formatDuration } from '../../../../domain/duration';
import { comparePace } from '../../../../domain/run/pace';
import { calculatePhaseSpeedKmh, listRepeats } from '../../../../domain/run/repeats';
import type { PhaseResult } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { joinFacts } from '../../../../i18n/joinFacts';
import { PaceRow } from './PaceRow';
import { SummaryCard } from './SummaryCard';

interface RepeatsCardProps {
  phases: PhaseResult[];
  targetSpeedKmh: number;
}

/** A row per repeat against the target. A time-only run lists their durations. */
export function RepeatsCard({ phases, targetSpeedKmh }: RepeatsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const repeats = listRepeats(phases).map(({ work, recovery }) => {
    const speedKmh = calculatePhaseSpeedKmh(work);
    const verdict = work.distanceM === null ? null : comparePace(speedKmh, targetSpeedKmh);
    return { work, recovery, speedKmh, verdict };
  });
  if (repeats.length === 0) return null;
  const maxSpeedKmh = Math.max(targetSpeedKmh, ...repeats.map((repeat) => repeat.speedKmh));
  const onPaceCount = repeats.filter((repeat) => repeat.verdict === 'onPace').length;
  const caption = repeats.some((repeat) => repeat.verdict !== null)
    ? t('run.summary.onPaceCount', { onPaceCount, repeatCount: repeats.length })
    : t('common.units.time');
  const freePhase = phases.find((phase) => phase.type === 'free');

  // Hundredths of a kilometre cannot tell one repeat from another.
  function describeDistance(distanceM: number): string {
    if (formatter.units === 'imperial') return formatter.formatDistance(distanceM).text;
    return t('run.summary.metres', { value: formatter.formatNumber(distanceM) });
  }

  function describePhase({ durationS, distanceM }: PhaseResult): string {
    const duration = formatDuration(durationS);
    if (distanceM === null) return duration;
    return t('run.summary.phase', { distance: describeDistance(distanceM), duration });
  }

  return (
    <SummaryCard title={t('run.summary.intervals')} caption={caption}>
      {repeats.map(({ work, recovery, speedKmh, verdict }, index) => {
        const name = t('run.summary.repeat', { repeat: index + 1 });
        const marker = formatter.formatNumber(index + 1);
        if (verdict === null) {
          const value = describePhase(work);
          const label = joinFacts([name, value]);
          return (
            <PaceRow key={index} label={label} marker={marker} speedRatio={null} value={value} />
          );
        }
        const pace = formatter.formatPace(speedKmh);
        const verdictText = t(`run.verdict.${verdict}`);
        const detail = joinFacts([
          describePhase(work),
          recovery &&
            t('run.summary.recovery', {
              detail: describeDistance(recovery.distanceM ?? 0),
            }),
        ]);
        return (
          <PaceRow
            key={index}
            label={joinFacts([name, pace.text, verdictText, detail])}
            marker={marker}
            speedRatio={speedKmh / maxSpeedKmh}
            value={pace.value}
            color={verdict === 'onPace' ? 'run' : 'estimate'}
            detail={detail}
            verdict={verdictText}
          />
        );
      })}
      {freePhase && (
        <AppText color="textSecondary">
          {t('run.summary.afterWorkout', { detail: describePhase(freePhase) })}
        </AppText>
      )}
    </SummaryCard>
  );
}
