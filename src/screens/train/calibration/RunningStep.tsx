import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { formatDuration } from '../../../domain/duration';
import {
  getCurrentStage,
  getRemainingS,
  isRunningPhase,
  type CalibrationFlow,
} from '../../../domain/guide/calibrationFlow';
import { LEAD_IN_MS, STAGE_DURATION_MS } from '../../../domain/guide/stage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectStepCounter } from '../../../stores/calibrationStore';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { StagePaceCard } from './StagePaceCard';
import { StageHeader } from './StageHeader';
import { StageFigure, StagePanel } from './StagePanel';

/** The lead-in, the count and the wait for the sensor. */
export function RunningStep({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.live' });
  const stepCounter = useAppStore('calibration', selectStepCounter);
  const redoStage = useAppStore('calibration', (state) => state.redoStage);
  const runningPhase = isRunningPhase(flow.phase) ? flow.phase : null;
  const phaseType = runningPhase?.type ?? 'reading';
  const elapsedMs = runningPhase?.elapsedMs ?? STAGE_DURATION_MS;
  const isCounting = phaseType === 'counting';
  const label = t(isCounting && stepCounter !== 'sensor' ? 'countingManually' : phaseType);
  useAnnouncement(label);

  return (
    <Screen
      footer={
        <Button
          label={t(runningPhase ? 'stop' : 'wait')}
          icon="stop"
          size="live"
          variant="secondary"
          // A tap meant for the end of the run must not discard a finished count.
          isBusy={!runningPhase}
          onPress={() => redoStage(flow.stageIndex)}
        />
      }
    >
      <StageHeader flow={flow} />
      <StagePanel isHighlighted={isCounting}>
        <StageFigure
          label={label}
          value={formatDuration(runningPhase ? getRemainingS(runningPhase) : 0)}
          caption={t(`${phaseType}Hint`)}
        />
        <View style={styles.progress}>
          <ProgressSegment startMs={0} endMs={LEAD_IN_MS} elapsedMs={elapsedMs} height={6} />
          <ProgressSegment
            startMs={LEAD_IN_MS}
            endMs={STAGE_DURATION_MS}
            elapsedMs={elapsedMs}
            height={14}
          />
        </View>
      </StagePanel>
      <StagePaceCard targetSpeedKmh={getCurrentStage(flow).speedKmh} />
    </Screen>
  );
}

interface ProgressSegmentProps {
  startMs: number;
  endMs: number;
  elapsedMs: number;
  height: number;
}

function ProgressSegment({
  startMs,
  endMs,
  elapsedMs,
  height,
}: ProgressSegmentProps): ReactElement {
  const colors = useColors();
  const durationMs = endMs - startMs;
  const ratio = Math.min(Math.max((elapsedMs - startMs) / durationMs, 0), 1);
  return (
    <View style={[styles.segment, { flex: durationMs, backgroundColor: colors.background }]}>
      <View style={{ width: `${ratio * 100}%`, height, backgroundColor: colors.rhythm }} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segment: { borderRadius: radius.pill, overflow: 'hidden' },
});
