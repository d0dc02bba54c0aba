import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EVIDENCE_STYLES } from '../../components/evidence';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { getSessionExactness, type Goal } from '../../domain/goal';
import { getRhythmProtocol } from '../../library/requirements';
import type { RootNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ActionTile } from './ActionTile';
import { PracticeList } from './practice/PracticeList';

/** The four ways to train, and the saved practices. */
export function TrainActions({ goal }: { goal: Goal | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const protocol = getRhythmProtocol(goal);
  const canTakeTest = getSessionExactness(goal, protocol) === 'EXACT';
  return (
    <>
      <Row style={styles.tiles}>
        <ActionTile
          {...EVIDENCE_STYLES.run}
          title={t('common.activity.run')}
          subtitle={t('train.actions.run')}
          onPress={() => navigation.navigate('RunSetup')}
        />
        <ActionTile
          {...EVIDENCE_STYLES.beepRhythm}
          title={t('common.activity.beepRhythm')}
          subtitle={t('train.actions.beepRhythm')}
          onPress={() => navigation.navigate('RhythmSetup')}
        />
        <ActionTile
          {...EVIDENCE_STYLES.formalTest}
          title={t('common.activity.formalTest')}
          subtitle={
            canTakeTest
              ? t('train.actions.formalTest', { shuttleM: protocol.shuttleM })
              : t('train.actions.formalTestUnavailable')
          }
          isDisabled={!canTakeTest}
          onPress={() => navigation.navigate('TestSetup')}
        />
        <ActionTile
          icon="footsteps"
          tone="neutral"
          title={t('train.actions.calibrate')}
          subtitle={t('train.actions.calibrateHint')}
          onPress={() => navigation.navigate('Calibration')}
        />
      </Row>
      {!canTakeTest && (
        <Notice
          kind="info"
          title={t('train.formalTestReason.title')}
          message={t('train.formalTestReason.message')}
          action={{
            label: t('train.formalTestReason.action'),
            onPress: () => navigation.navigate('GoalEditor'),
          }}
        />
      )}
      <PracticeList />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch', gap: spacing.md } });
