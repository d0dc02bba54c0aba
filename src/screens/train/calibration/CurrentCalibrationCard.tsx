import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { getCalendarDate } from '../../../domain/calendar';
import type { Calibration } from '../../../domain/calibration';
import { useFormatter } from '../../../hooks/useFormatter';
import { useGuideText } from '../../../hooks/useGuideText';
import { useToday } from '../../../hooks/useToday';
import { joinFacts } from '../../../i18n/joinFacts';
import { CadenceChart } from './CadenceChart';

export function CurrentCalibrationCard(props: { calibration: Calibration }): ReactElement {
  const { points, createdAt, device } = props.calibration;
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { formatSpeedRange } = useGuideText();
  const today = useToday();
  return (
    <Card title={t('guide.calibration.speeds.current')}>
      <CadenceChart points={points} height={104} />
      <AppText color="textSecondary">
        {joinFacts([
          t('guide.calibration.result.range', { range: formatSpeedRange(points) }),
          formatDay(getCalendarDate(createdAt), today),
          t(`common.device.${device}`),
        ])}
      </AppText>
    </Card>
  );
}
