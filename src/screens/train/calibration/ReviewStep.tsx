import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { MetricRow } from '../../../components/MetricRow';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { getCurrentStage, type CalibrationFlow } from '../../../domain/guide/calibrationFlow';
import { parseStepCount } from '../../../domain/guide/calibrationForms';
import { isCadenceLow, isOffTargetSpeed } from '../../../domain/guide/plausibility';
import { STEP_COUNT_RANGE } from '../../../domain/guide/stage';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectStepCounter } from '../../../stores/calibrationStore';
import { StageHeader } from './StageHeader';
import { StageFigure, StagePanel } from './StagePanel';

interface ReviewStepProps {
  flow: CalibrationFlow;
  sensorCadenceSpm: number | null;
}

/** Shows the sensor's count for the user to accept, or takes the user's own. */
export function ReviewStep({ flow, sensorCadenceSpm }: ReviewStepProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.review' });
  const { formatNumber, formatPace, formatSpeed } = useFormatter();
  const stepCounter = useAppStore('calibration', selectStepCounter);
  const averageSpeedKmh = useAppStore('calibration', (state) => state.averageSpeedKmh);
  const confirmCadence = useAppStore('calibration', (state) => state.confirmCadence);
  const redoStage = useAppStore('calibration', (state) => state.redoStage);
  const [isManual, setIsManual] = useState(sensorCadenceSpm === null);
  const [stepCountText, setStepCountText] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const { speedKmh } = getCurrentStage(flow);
  const cadenceSpm = isManual ? parseStepCount(stepCountText) : sensorCadenceSpm;
  const formatCount = (spm: number | null): string => (spm === null ? '–' : formatNumber(spm));
  const stageMetrics = flow.stages.map((stage, index) => ({
    value: formatCount(index === flow.stageIndex ? cadenceSpm : stage.cadenceSpm),
    label: formatSpeed(stage.speedKmh).text,
  }));

  function submitCadence(): void {
    setWasSubmitted(true);
    if (cadenceSpm !== null) confirmCadence(cadenceSpm);
  }

  return (
    <Screen
      footer={
        <Row>
          <Button
            label={t('redo')}
            variant="secondary"
            style={styles.action}
            onPress={() => redoStage(flow.stageIndex)}
          />
          <Button label={t('confirm')} style={styles.action} onPress={submitCadence} />
        </Row>
      }
    >
      <StageHeader flow={flow} />
      {sensorCadenceSpm === null && stepCounter === 'unreliable' && (
        <Notice kind="warning" title={t('sensorFailedTitle')} message={t('sensorFailedMessage')} />
      )}
      {isManual && (
        <Card>
          <TextField
            label={t('stepCount')}
            hint={t('stepCountHint')}
            value={stepCountText}
            onChangeText={setStepCountText}
            onSubmitEditing={submitCadence}
            inputMode="numeric"
            error={
              wasSubmitted && cadenceSpm === null
                ? t('invalidStepCount', STEP_COUNT_RANGE)
                : undefined
            }
          />
        </Card>
      )}
      <StagePanel isHighlighted={cadenceSpm !== null}>
        <StageFigure
          label={t('title')}
          value={formatCount(cadenceSpm)}
          caption={t(isManual ? 'manualSource' : 'sensorSource')}
        />
      </StagePanel>
      {cadenceSpm !== null && isCadenceLow({ speedKmh, cadenceSpm }) && (
        <Notice kind="warning" title={t('lowTitle')} message={t('lowMessage')} />
      )}
      {averageSpeedKmh !== null && isOffTargetSpeed(averageSpeedKmh, speedKmh) && (
        <Notice
          kind="warning"
          title={t('offTargetTitle', { pace: formatPace(averageSpeedKmh).text })}
          message={t('offTargetMessage', { target: formatPace(speedKmh).text })}
        />
      )}
      <Card>
        <MetricRow metrics={stageMetrics} />
      </Card>
      {sensorCadenceSpm !== null && (
        <Button
          label={t(isManual ? 'useSensor' : 'enterOwn')}
          variant="plain"
          onPress={() => setIsManual(!isManual)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
