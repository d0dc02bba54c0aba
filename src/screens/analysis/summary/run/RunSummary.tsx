import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Footnote } from '../../../../components/Notice';
import { completeTrack } from '../../../../domain/run/track';
import type { RunSession, TrackPoint } from '../../../../domain/session';
import { useFormatter } from '../../../../hooks/useFormatter';
import { describeWorkout } from '../../../../i18n/workoutText';
import { SummaryHeading } from '../SummaryHeading';
import { EligibilityCard } from './EligibilityCard';
import { PaceChart } from './PaceChart';
import { RepeatsCard } from './RepeatsCard';
import { RunTotalsCard } from './RunTotalsCard';
import { SplitsCard } from './SplitsCard';

export function RunSummary({ run, track }: { run: RunSession; track: TrackPoint[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workout, durationS, distanceM } = run;
  const samples =
    distanceM !== null && track.length > 0 ? completeTrack(track, durationS, distanceM) : [];
  return (
    <>
      <SummaryHeading
        session={run}
        title={t(`run.title.${workout.mode}`)}
        detail={describeWorkout(workout, t, formatter)}
      />
      <RunTotalsCard run={run} />
      <EligibilityCard run={run} />
      <PaceChart run={run} samples={samples} />
      {workout.mode === 'intervals' ? (
        <RepeatsCard phases={run.phases} targetSpeedKmh={workout.targetSpeedKmh} />
      ) : (
        <SplitsCard samples={samples} />
      )}
      <Footnote text={t('run.summary.footnote')} />
    </>
  );
}
