import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import {
  canFinish,
  getCurrentStage,
  getMeasuredPoints,
  hasProgress,
  type CalibrationFlow,
} from '../../../domain/guide/calibrationFlow';
import { COUNT_DURATION_MS, LEAD_IN_MS } from '../../../domain/guide/stage';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { selectStepCounter } from '../../../stores/calibrationStore';
import { StageHeader } from './StageHeader';
import { StageFigure, StagePanel } from './StagePanel';

interface StartStepProps {
  flow: CalibrationFlow;
  wasInterrupted: boolean;
}

/** Says what the next stage asks for, and waits while the user rests. */
export function StartStep({ flow, wasInterrupted }: StartStepProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.stage' });
  const { formatPace, formatSpeed } = useFormatter();
  const stepCounter = useAppStore('calibration', selectStepCounter);
  const startStage = useAppStore('calibration', (state) => state.startStage);
  const finishEarly = useAppStore('calibration', (state) => state.finishEarly);
  const closeCalibration = useAppStore('calibration', (state) => state.closeCalibration);
  const { speedKmh } = getCurrentStage(flow);
  const speed = formatSpeed(speedKmh);

  return (
    <Screen footer={<Button label={t('start')} icon="play" size="live" onPress={startStage} />}>
      <StageHeader flow={flow} />
      {wasInterrupted && (
        <Notice kind="error" title={t('interruptedTitle')} message={t('interruptedMessage')} />
      )}
      <StagePanel>
        <StageFigure
          label={t('runAt')}
          value={speed.value}
          caption={joinFacts([speed.label, formatPace(speedKmh).text])}
        />
      </StagePanel>
      <RowCard>
        <ListRow
          icon="footsteps"
          tone={stepCounter === 'sensor' ? 'rhythm' : 'estimate'}
          title={t(`counter.${stepCounter}.title`)}
          subtitle={t(`counter.${stepCounter}.message`)}
        />
        <ListRow
          icon="trending-up"
          title={t('leadInTitle', { seconds: LEAD_IN_MS / 1000 })}
          subtitle={t('leadInMessage')}
        />
        <ListRow
          icon="timer-outline"
          title={t('countTitle', { seconds: COUNT_DURATION_MS / 1000 })}
          subtitle={t('countMessage')}
        />
      </RowCard>
      {!hasProgress(flow) && (
        <Button label={t('changeSpeeds')} variant="plain" onPress={closeCalibration} />
      )}
      {canFinish(flow) && (
        <Button
          label={t('finish', { total: getMeasuredPoints(flow).length })}
          variant="plain"
          onPress={finishEarly}
        />
      )}
    </Screen>
  );
}
