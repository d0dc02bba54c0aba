import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { PageHeading } from '../../../components/Heading';
import { ListRow } from '../../../components/ListRow';
import { Footnote, Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { getMeasuredPoints, type CalibrationFlow } from '../../../domain/guide/calibrationFlow';
import { hasCadenceDrop } from '../../../domain/guide/plausibility';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGuideText } from '../../../hooks/useGuideText';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { joinFacts } from '../../../i18n/joinFacts';
import { CadenceChart } from './CadenceChart';

interface ResultStepProps {
  flow: CalibrationFlow;
  onSaved: () => void;
}

export function ResultStep({ flow, onSaved }: ResultStepProps): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.result' });
  const { formatPace, formatSpeed } = useFormatter();
  const { formatCadence, formatPaceRange, formatSpeedRange } = useGuideText();
  const { runWrite, isWriting } = useWriteAction();
  const redoStage = useAppStore('calibration', (state) => state.redoStage);
  const saveCalibration = useAppStore('calibration', (state) => state.saveCalibration);
  const points = getMeasuredPoints(flow);

  return (
    <Screen
      footer={
        <Button
          label={t('save')}
          isBusy={isWriting}
          onPress={() => runWrite(() => saveCalibration().then(onSaved))}
        />
      }
    >
      <PageHeading
        variant="heading"
        title={t('heading')}
        subtitle={joinFacts([
          t('range', { range: formatSpeedRange(points) }),
          formatPaceRange(points),
        ])}
      />
      <Card>
        <CadenceChart points={points} height={160} />
      </Card>
      {hasCadenceDrop(points) && (
        <Notice kind="warning" title={t('dropTitle')} message={t('dropMessage')} />
      )}
      <RowCard>
        {points.map(({ speedKmh, cadenceSpm }, stageIndex) => (
          <ListRow
            key={speedKmh}
            title={formatCadence(cadenceSpm)}
            subtitle={joinFacts([formatSpeed(speedKmh).text, formatPace(speedKmh).text])}
            accessory={
              <IconButton
                label={t('redo', { speed: formatSpeed(speedKmh).text })}
                icon="refresh"
                color="primary"
                onPress={() => redoStage(stageIndex)}
              />
            }
          />
        ))}
      </RowCard>
      <Footnote text={t('note')} />
    </Screen>
  );
}
