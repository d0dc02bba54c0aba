import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { Row } from '../../../components/Row';
import type { EstimateResult } from '../../../domain/estimate';
import { getStage } from '../../../domain/protocol';
import { useFormatter } from '../../../hooks/useFormatter';
import type { AnalysisNavigation } from '../analysisNavigation';
import { describeBasis } from './estimateText';
import { PaceComparison } from './PaceComparison';

interface NoEstimateProps {
  result: Exclude<EstimateResult, { status: 'estimated' }>;
}

/** Why there is no estimate, and what to do next. */
export function NoEstimate({ result }: NoEstimateProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation<AnalysisNavigation>();

  function getMessage(): string {
    switch (result.status) {
      case 'noGoal':
      case 'noEligibleRun':
        return t(`analysis.estimate.${result.status}.message`);
      case 'noProtocol': {
        const reason = t('analysis.estimate.noProtocol.message');
        return result.basis ? reason : `${reason} ${t('analysis.estimate.noEligibleRun.message')}`;
      }
      case 'belowFirstLevel':
        return t('analysis.estimate.belowFirstLevel.message', {
          basis: describeBasis(result.basis, t, formatter),
          pace: formatter.formatPace(getStage(result.protocol, 1).speedKmh).text,
        });
    }
  }

  return (
    <>
      <Row>
        <Badge label={t('common.evidence.estimate')} {...EVIDENCE_STYLES.estimate} />
      </Row>
      <AppText variant="title" role="heading">
        {t(`analysis.estimate.${result.status}.title`)}
      </AppText>
      <AppText color="textSecondary">{getMessage()}</AppText>
      {result.status === 'noProtocol' && <PaceComparison goal={result.goal} basis={result.basis} />}
      {result.status === 'noGoal' ? (
        <Button
          label={t('common.chooseTarget')}
          variant="secondary"
          onPress={() => navigation.navigate('TargetsTab', { screen: 'TargetLibrary' })}
        />
      ) : (
        <Button
          label={t('analysis.estimate.recordRun')}
          variant="secondary"
          onPress={() => navigation.navigate('RunSetup')}
        />
      )}
    </>
  );
}
