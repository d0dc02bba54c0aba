import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { HapticGuideCard } from '../../../components/guide/HapticGuideCard';
import { LiveScreen } from '../../../components/LiveScreen';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { formatDuration } from '../../../domain/duration';
import { findPhase } from '../../../domain/run/phases';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import type { Quantity } from '../../../i18n/quantityFormatter';
import { FigureCard } from './FigureCard';
import { GPS_STYLES } from './gpsStyles';
import { PaceCard } from './PaceCard';
import { PhaseCard } from './PhaseCard';
import { RunControls } from './RunControls';
import { useGpsAction } from './useGpsAction';

export function LiveRunScreen(): ReactElement {
  const { t } = useTranslation();
  const isOpen = useAppStore('run', (state) => state.workout.mode === 'open');
  const hasSoundError = useAppStore('run', (state) => state.hasSoundError);
  return (
    <LiveScreen footer={<RunControls />}>
      <StatusBadges />
      <PhaseCard />
      {isOpen && <DistanceCard />}
      <PaceCard />
      {!isOpen && <TotalsCard />}
      <GpsNotice />
      {hasSoundError && !isOpen && (
        <Notice
          kind="error"
          title={t('run.live.soundFailedTitle')}
          message={t('run.live.soundFailedMessage')}
        />
      )}
      <Guide />
    </LiveScreen>
  );
}

function StatusBadges(): ReactElement {
  const { t } = useTranslation();
  const mode = useAppStore('run', (state) => state.workout.mode);
  const status = useAppStore('run', (state) => state.gpsStatus);
  const { tone, icon } = GPS_STYLES[status];
  const label = joinFacts([t('common.evidence.run'), t(`common.mode.${mode}`)]);
  return (
    <Row isSpread>
      <Badge label={label} {...EVIDENCE_STYLES.run} />
      <Badge label={t(`run.gps.${status}.badge`)} tone={tone} icon={icon} />
    </Row>
  );
}

/** Null for a time-only run. */
function useDistance(): Quantity | null {
  const formatter = useFormatter();
  const distanceM = useAppStore('run', (state) => state.distanceM);
  const isTimeOnly = useAppStore('run', (state) => GPS_STYLES[state.gpsStatus].isTimeOnly);
  return isTimeOnly && distanceM === null ? null : formatter.formatDistance(distanceM ?? 0);
}

function DistanceCard(): ReactElement | null {
  const { t } = useTranslation();
  const distance = useDistance();
  if (!distance) return null;
  const title = joinFacts([t('run.live.distance'), distance.label]);
  return <FigureCard tone="neutral" title={title} figure={distance.value} />;
}

function TotalsCard(): ReactElement {
  const { t } = useTranslation();
  const distance = useDistance();
  const activeS = useAppStore('run', (state) => state.activeS);
  const time = { value: formatDuration(activeS), label: t('common.units.time') };
  return (
    <Card>
      <MetricRow metrics={distance ? [time, distance] : [time]} />
    </Card>
  );
}

function GpsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const status = useAppStore('run', (state) => state.gpsStatus);
  const action = useGpsAction(status);
  const { tone, icon } = GPS_STYLES[status];
  const title = t(`run.gps.${status}.title`);
  const hasProblem = tone === 'estimate';
  useAnnouncement(hasProblem ? title : null);
  if (!hasProblem) return null;
  const message = t(`run.gps.${status}.message`);
  return <Notice kind="warning" icon={icon} title={title} message={message} action={action} />;
}

function Guide(): ReactElement | null {
  const workout = useAppStore('run', (state) => state.workout);
  const haptic = useAppStore('run', (state) => state.haptic);
  const isWorking = useAppStore(
    'run',
    ({ countdownS, isPaused, activeS }) =>
      countdownS === 0 && !isPaused && findPhase(workout, activeS).type === 'work',
  );
  const isLive = useAppStore('recording', (state) => state.phase.status === 'live');
  if (workout.mode === 'open') return null;
  const targetSpeedKmh = isLive && isWorking ? workout.targetSpeedKmh : null;
  return <HapticGuideCard initialGuide={haptic} targetSpeedKmh={targetSpeedKmh} />;
}
