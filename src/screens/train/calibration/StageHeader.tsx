import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { getCurrentStage, type CalibrationFlow } from '../../../domain/guide/calibrationFlow';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';

/** The position and speed of the current stage, and a warning when its sounds failed. */
export function StageHeader({ flow }: { flow: CalibrationFlow }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'guide.calibration.stage' });
  const { formatSpeed } = useFormatter();
  const hasSoundFailed = useAppStore('calibration', (state) => state.hasSoundFailed);
  const position = { number: flow.stageIndex + 1, total: flow.stages.length };
  return (
    <>
      <Row isSpread>
        <Badge tone="rhythm" icon="footsteps" label={t('position', position)} />
        <Badge label={formatSpeed(getCurrentStage(flow).speedKmh).text} />
      </Row>
      {hasSoundFailed && (
        <Notice kind="warning" title={t('soundFailedTitle')} message={t('soundFailedMessage')} />
      )}
    </>
  );
}
