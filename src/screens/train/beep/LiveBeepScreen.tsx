import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HapticGuideCard } from '../../../components/guide/HapticGuideCard';
import { LiveScreen } from '../../../components/LiveScreen';
import { Notice } from '../../../components/Notice';
import { getStage } from '../../../domain/protocol';
import { useAppStore } from '../../../hooks/useAppStore';
import { BeepDial } from './BeepDial';
import { LaneCard } from './LaneCard';
import { LiveBeepControls } from './LiveBeepControls';
import { LiveBeepHeader } from './LiveBeepHeader';
import { RepeatProgress, RisingProgress } from './LiveBeepProgress';
import { LiveMetrics } from './LiveMetrics';
import { useBeepProgress } from './useBeepProgress';
import { useLiveBeep } from './useLiveBeep';

// Short phones give the height of the secondary figures to the ring. Practice needs more height,
// because it also has the haptic guide.
const MIN_HEIGHT_FOR_METRICS = { formalTest: 640, beepRhythm: 780 };
const MIN_HEIGHT_FOR_BARS = { formalTest: 780, beepRhythm: 900 };

export function LiveBeepScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const { kind, workout } = useLiveBeep((live) => live.setup);
  const isInterrupted = useLiveBeep(({ state }) => state.status === 'interrupted');
  const progress = useBeepProgress();
  return (
    <LiveScreen footer={<LiveBeepControls />}>
      <LiveBeepHeader />
      <BeepDial progress={progress} />
      {isInterrupted ? <InterruptionNotice /> : <LaneCard progress={progress} />}
      {height >= MIN_HEIGHT_FOR_METRICS[kind] && <LiveMetrics />}
      {workout.mode === 'rising' ? (
        <RisingProgress hasBars={height >= MIN_HEIGHT_FOR_BARS[kind]} />
      ) : (
        <RepeatProgress />
      )}
      {kind === 'beepRhythm' && <StepGuide />}
    </LiveScreen>
  );
}

function InterruptionNotice(): ReactElement {
  const { t } = useTranslation();
  const kind = useLiveBeep((live) => live.setup.kind);
  const hasShuttles = useLiveBeep(({ display }) => display.completedShuttleCount > 0);
  // A test with a completed shuttle is on its way to the recovery prompt, which explains it.
  const hasMessage = kind === 'beepRhythm' || !hasShuttles;
  return (
    <Notice
      kind="error"
      icon="volume-mute"
      title={t('beep.live.interruptedTitle')}
      message={hasMessage ? t(`beep.live.interruptedMessage.${kind}`) : undefined}
    />
  );
}

function StepGuide(): ReactElement {
  const initialGuide = useLiveBeep((live) => live.setup.haptic);
  const isLive = useAppStore('recording', ({ phase }) => phase.status === 'live');
  const speedKmh = useLiveBeep(({ protocol, display, state }) =>
    state.status === 'playing' && display.phase === 'work'
      ? getStage(protocol, display.current.level).speedKmh
      : null,
  );
  return <HapticGuideCard initialGuide={initialGuide} targetSpeedKmh={isLive ? speedKmh : null} />;
}
