import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider } from '../../../components/Card';
import { QueryFallback } from '../../../components/QueryFallback';
import { useAppStore } from '../../../hooks/useAppStore';
import { useColors } from '../../../theme/useColors';
import type { AnalysisNavigation } from '../analysisNavigation';
import { CardLink } from '../CardLink';
import { BasisRuns } from './BasisRuns';
import { EstimatedLevel } from './EstimatedLevel';
import { NoEstimate } from './NoEstimate';

export function EstimateCard(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation<AnalysisNavigation>();
  const { result, hasError, recomputeEstimates } = useAppStore('estimate', (state) => state);
  if (!result) {
    const retryEstimate = (): void => void recomputeEstimates();
    return (
      <QueryFallback
        query={hasError ? { status: 'error', retry: retryEstimate } : { status: 'loading' }}
      />
    );
  }
  return (
    <Card style={[styles.card, { borderColor: colors.estimate }]}>
      {result.status === 'estimated' ? (
        <EstimatedLevel estimate={result} />
      ) : (
        <NoEstimate result={result} />
      )}
      <Divider />
      {result.goal && result.basis && (
        <>
          <BasisRuns basis={result.basis} />
          <Divider />
        </>
      )}
      <CardLink
        label={t('analysis.method.title')}
        icon="chevron-forward"
        onPress={() => navigation.navigate('EstimateMethod')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderWidth: 1, borderStyle: 'dashed' } });
