import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { PageHeading } from '../../components/Heading';
import { LevelProgressBars } from '../../components/LevelProgressBars';
import { QueryFallback } from '../../components/QueryFallback';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import type { Goal } from '../../domain/goal';
import { useAppStore } from '../../hooks/useAppStore';
import { usePlan } from '../../hooks/usePlan';
import { getRhythmProtocol } from '../../library/requirements';
import type { TabScreenProps } from '../../navigation/routes';
import { GoalCard } from './goal/GoalCard';
import { GoalSourceNotice } from './goal/GoalSourceNotice';
import { NextWorkoutCard } from './plan/NextWorkoutCard';
import { TrainActions } from './TrainActions';

export function TrainScreen({ navigation }: TabScreenProps<'TrainHome'>): ReactElement {
  const { t } = useTranslation();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const openGoals = (): void => navigation.navigate('GoalList');
  return (
    <Screen>
      <Row isSpread>
        <PageHeading title={t('common.tabs.train')} />
        <Button label={t('goals.list.title')} variant="plain" size="compact" onPress={openGoals} />
      </Row>
      {goal ? (
        <GoalContent key={goal.id} goal={goal} onOpenGoals={openGoals} />
      ) : (
        <NoGoalContent onChooseTarget={() => navigation.navigate('TargetsTab')} />
      )}
    </Screen>
  );
}

function GoalContent({ goal, onOpenGoals }: { goal: Goal; onOpenGoals: () => void }): ReactElement {
  const query = usePlan(goal);
  return (
    <>
      <GoalCard goal={goal} onPress={onOpenGoals} />
      <GoalSourceNotice goal={goal} />
      {query.status === 'ready' ? (
        <NextWorkoutCard plan={query.data} />
      ) : (
        <QueryFallback query={query} />
      )}
      {/* The actions wait for the plan card, which would otherwise move them during a tap. */}
      {query.status !== 'loading' && <TrainActions goal={goal} />}
    </>
  );
}

function NoGoalContent({ onChooseTarget }: { onChooseTarget: () => void }): ReactElement {
  const { t } = useTranslation();
  const protocol = getRhythmProtocol(null);
  return (
    <>
      <EmptyState
        illustration={
          <View style={styles.illustration}>
            <LevelProgressBars protocol={protocol} score={null} goalLevel={8} height={56} />
          </View>
        }
        title={t('train.noGoal.title')}
        message={t('train.noGoal.message')}
        action={{ label: t('common.chooseTarget'), onPress: onChooseTarget }}
      />
      <TrainActions goal={null} />
    </>
  );
}

const styles = StyleSheet.create({ illustration: { width: 180 } });
