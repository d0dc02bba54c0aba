import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { SegmentedProgressBar } from '../../../components/SegmentedProgressBar';
import { formatDuration } from '../../../domain/duration';
import {
  getCurrentStage,
  getRemainingS,
  isRunningPhase,
  type CalibrationFlow,
} from '../../../domain/guide/calibrationFlow';
import { COUNT_DURATION_MS, LEAD_IN_MS, STAGE_DURATION_MS } from '../../../domain/guide/stage';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectStepCounter } from '../../../stores/calibrationStore';
import { useColors } from '../../../theme/useColors';
import { StagePaceCard } from './StagePaceCard';
import { StageHeader } from './StageHeader';
import { StageFigure, StagePanel } from './StagePanel';

/** The lead-in, the count and the wait for the sensor. */
export function RunningStep({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.live' });
  const colors = useColors();
  const stepCounter = useAppStore('calibration', selectStepCounter);
  const redoStage = useAppStore('calibration', (state) => state.redoStage);
  const runningPhase = isRunningPhase(flow.phase) ? flow.phase : null;
  const phaseType = runningPhase?.type ?? 'reading';
  const elapsedMs = runningPhase?.elapsedMs ?? STAGE_DURATION_MS;
  const isCounting = phaseType === 'counting';
  const label = t(isCounting && stepCounter !== 'sensor' ? 'countingManually' : phaseType);
  useAnnouncement(label);
  const segments = [
    { flex: LEAD_IN_MS, height: 6, filledRatio: elapsedMs / LEAD_IN_MS },
    {
      flex: COUNT_DURATION_MS,
      height: 14,
      filledRatio: (elapsedMs - LEAD_IN_MS) / COUNT_DURATION_MS,
    },
  ];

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
        <SegmentedProgressBar
          segments={segments}
          fillColor={colors.rhythm}
          trackColor={colors.background}
        />
      </StagePanel>
      <StagePaceCard targetSpeedKmh={getCurrentStage(flow).speedKmh} />
    </Screen>
  );
}
