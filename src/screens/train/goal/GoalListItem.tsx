import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Row';
import { SourceBadges } from '../../../components/SourceBadges';
import { getTargetMeaning, type Goal } from '../../../domain/goal';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { joinFacts } from '../../../i18n/joinFacts';
import type { RootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { useRequirementHeading } from './useRequirementHeading';

export function GoalListItem({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const { runWrite, confirmAndDelete } = useWriteAction();
  const saveGoal = useAppStore('userData', (state) => state.saveGoal);
  const deleteGoal = useAppStore('userData', (state) => state.deleteGoal);
  const heading = useRequirementHeading(goal);
  const { profileId } = goal;

  const deleteQuestion = {
    title: t('goals.list.deleteTitle'),
    message: t('goals.list.deleteMessage'),
  };

  const mainAction = goal.active
    ? {
        label: t('goals.list.edit'),
        onPress: () => navigation.navigate('GoalEditor', { goalId: goal.id }),
      }
    : {
        label: t('goals.list.activate'),
        onPress: () => runWrite(() => saveGoal({ ...goal, active: true })),
      };

  return (
    <Card style={styles.card}>
      <ListRow {...heading} value={formatter.formatTarget(goal).text} />
      <Row isSpread style={styles.facts}>
        <SourceBadges source={goal.source} exactness={goal.exactness} />
        <AppText variant="badge" color="textSecondary">
          {joinFacts([
            t(`common.targetMeaning.${getTargetMeaning(goal)}`),
            goal.dueDate && formatter.formatDate(goal.dueDate),
          ])}
        </AppText>
      </Row>
      <Divider />
      <View style={styles.actions}>
        <Row style={styles.links}>
          <Button {...mainAction} variant="plain" size="compact" />
          {profileId !== null && (
            <Button
              label={t('goals.list.requirement')}
              variant="plain"
              size="compact"
              onPress={() => navigation.navigate('ProfileDetail', { profileId })}
            />
          )}
        </Row>
        <IconButton
          label={t('goals.list.delete', { title: heading.title })}
          icon="trash-outline"
          onPress={() => confirmAndDelete(deleteQuestion, () => deleteGoal(goal.id))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, gap: 0 },
  facts: { paddingBottom: spacing.md },
  actions: { flexDirection: 'row', paddingTop: spacing.xs, marginRight: -spacing.sm },
  links: { flex: 1, columnGap: spacing.xl, rowGap: 0 },
});
