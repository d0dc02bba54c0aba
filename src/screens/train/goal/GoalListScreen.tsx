import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GroupLabel } from '../../../components/Heading';
import { IconTile } from '../../../components/Icon';
import { Screen } from '../../../components/Screen';
import { useAppStore } from '../../../hooks/useAppStore';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import type { TabScreenProps } from '../../../navigation/routes';
import { GoalListItem } from './GoalListItem';

export function GoalListScreen({ navigation }: TabScreenProps<'GoalList'>): ReactElement {
  const { t } = useTranslation();
  const goals = useAppStore('userData', (state) => state.goals);
  const activeGoal = useAppStore('userData', (state) => state.activeGoal);
  const earlierGoals = goals.filter((goal) => !goal.active);
  useScreenTitle(t('goals.list.title'));
  return (
    <Screen>
      {goals.length === 0 && (
        <EmptyState
          illustration={<IconTile name="flag" tone="primary" />}
          title={t('goals.list.emptyTitle')}
          message={t('goals.list.emptyMessage')}
        />
      )}
      {activeGoal && <GroupLabel title={t('goals.list.active')} />}
      {activeGoal && <GoalListItem goal={activeGoal} />}
      {earlierGoals.length > 0 && <GroupLabel title={t('goals.list.earlier')} />}
      {earlierGoals.map((goal) => (
        <GoalListItem key={goal.id} goal={goal} />
      ))}
      <Button
        label={t('common.chooseTarget')}
        variant="secondary"
        onPress={() => navigation.navigate('TargetsTab')}
      />
      <Button
        label={t('targets.personalGoal')}
        variant="plain"
        onPress={() => navigation.navigate('GoalEditor')}
      />
    </Screen>
  );
}
