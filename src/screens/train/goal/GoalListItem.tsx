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
import { getTarget } from '../../../domain/profile';
import { useAppStore } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { joinFacts } from '../../../i18n/joinFacts';
import { getProtocol } from '../../../library/library';
import type { RootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { useRequirementHeading } from './useRequirementHeading';

export function GoalListItem({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const { runWrite } = useWriteAction();
  const saveGoal = useAppStore('userData', (state) => state.saveGoal);
  const deleteGoal = useAppStore('userData', (state) => state.deleteGoal);
  const heading = useRequirementHeading(goal);
  const protocol = getProtocol(goal.rhythmProtocolId);
  const { profileId } = goal;

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('goals.list.deleteTitle'),
      message: t('goals.list.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) await deleteGoal(goal.id);
  }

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
      <ListRow
        {...heading}
        value={formatter.formatScore(protocol, getTarget(goal), goal.notation).text}
      />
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
          onPress={() => runWrite(confirmAndDelete)}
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
