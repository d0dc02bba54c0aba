import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EVIDENCE_STYLES } from '../../components/evidence';
import { PageHeading } from '../../components/Heading';
import { LevelProgressBars } from '../../components/LevelProgressBars';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { getSessionExactness } from '../../domain/goal';
import { useAppStore } from '../../hooks/useAppStore';
import { getRhythmProtocol } from '../../library/requirements';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { ActionTile } from './ActionTile';
import { GoalCard } from './goal/GoalCard';
import { GoalSourceNotice } from './goal/GoalSourceNotice';
import { NextWorkoutCard } from './plan/NextWorkoutCard';
import { PracticeList } from './practice/PracticeList';

export function TrainScreen({ navigation }: TabScreenProps<'TrainHome'>): ReactElement {
  const { t } = useTranslation();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const protocol = getRhythmProtocol(goal);
  const canTakeTest = getSessionExactness(goal, protocol) === 'EXACT';
  const openGoals = (): void => navigation.navigate('GoalList');

  return (
    <Screen>
      <Row isSpread>
        <PageHeading title={t('common.tabs.train')} />
        <Button label={t('goals.list.title')} variant="plain" size="compact" onPress={openGoals} />
      </Row>
      {goal ? (
        <>
          <GoalCard goal={goal} onPress={openGoals} />
          <GoalSourceNotice goal={goal} />
        </>
      ) : (
        <EmptyState
          illustration={
            <View style={styles.illustration}>
              <LevelProgressBars protocol={protocol} score={null} goalLevel={8} height={56} />
            </View>
          }
          title={t('train.noGoal.title')}
          message={t('train.noGoal.message')}
          action={{
            label: t('common.chooseTarget'),
            onPress: () => navigation.navigate('TargetsTab'),
          }}
        />
      )}
      <NextWorkoutCard />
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 180 },
  tiles: { alignItems: 'stretch', gap: spacing.md },
});
