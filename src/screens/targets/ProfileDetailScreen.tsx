import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { PageHeading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SourceBadges } from '../../components/SourceBadges';
import { TargetFigure } from '../../components/TargetFigure';
import { getProfileText, getTarget, type Profile } from '../../domain/profile';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { joinFacts } from '../../i18n/joinFacts';
import { describeProfile } from '../../i18n/profileText';
import { findProfile } from '../../library/library';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { BenchmarkCard } from './BenchmarkCard';
import { GroupSwitcher } from './GroupSwitcher';
import { SourcesCard } from './SourcesCard';

export function ProfileDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ProfileDetail'>): ReactElement {
  const { t, i18n } = useTranslation();
  const { profileId } = route.params;
  const profile = findProfile(profileId);
  const activeGoal = useAppStore('userData', (state) => state.activeGoal);
  const goalId = activeGoal?.profileId === profileId ? activeGoal.id : undefined;
  useScreenTitle(t('targets.detail.title'));

  if (!profile) {
    return (
      <Screen>
        <EmptyState
          illustration={<IconTile name="library-outline" tone="neutral" />}
          title={t('targets.detail.missingTitle')}
          message={t('targets.detail.missingMessage')}
        />
      </Screen>
    );
  }

  const footer = (
    <Row style={styles.actions}>
      <Button
        label={t('targets.detail.buildPractice')}
        variant="secondary"
        onPress={() => navigation.navigate('PracticeBuilder', { profileId })}
        style={styles.secondaryAction}
      />
      <Button
        label={t(goalId ? 'targets.detail.editGoal' : 'targets.detail.setGoal')}
        onPress={() => navigation.navigate('GoalEditor', goalId ? { goalId } : { profileId })}
        style={styles.primaryAction}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <PageHeading
        variant="heading"
        title={profile.organization}
        subtitle={joinFacts([
          describeProfile(profile, t, i18n.language),
          profile.sexCategory === 'unspecified' && t('targets.sex.unspecified'),
        ])}
      />
      <TargetCard profile={profile} />
      <GroupSwitcher profile={profile} onSelect={(id) => navigation.setParams({ profileId: id })} />
      <BenchmarkCard profile={profile} />
      <Notice
        kind="warning"
        title={t('targets.detail.confirm')}
        message={
          profile.sourceDate
            ? t('targets.detail.confirmDated', { year: profile.sourceDate.slice(0, 4) })
            : t('targets.detail.confirmUndated')
        }
      />
      <Card title={t('targets.detail.applicability')}>
        <AppText color="textSecondary">
          {getProfileText(profile, i18n.language).applicability}
        </AppText>
      </Card>
      <SourcesCard profile={profile} />
    </Screen>
  );
}

function TargetCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const target = getTarget(profile);
  const levelShuttle = useFormatter().formatLevelShuttle(target);
  return (
    <Card style={styles.targetCard}>
      <Row isSpread>
        <AppText variant="overline" color="textSecondary">
          {t(`common.targetMeaning.${profile.targetMeaning}`)}
        </AppText>
        <SourceBadges source={profile} exactness={profile.exactness} />
      </Row>
      <TargetFigure requirement={profile} filledScore={target} />
      <AppText color="textSecondary">
        {profile.notation === 'stages'
          ? t('targets.detail.converted', { levelShuttle })
          : levelShuttle}
      </AppText>
      {profile.targetMeaning !== 'minimumPass' && (
        <>
          <Divider />
          <AppText variant="label">
            {t(`targets.detail.meaningHint.${profile.targetMeaning}`)}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  targetCard: { gap: spacing.sm },
  actions: { alignItems: 'stretch' },
  secondaryAction: { flex: 4, paddingHorizontal: spacing.sm },
  primaryAction: { flex: 3, paddingHorizontal: spacing.sm },
});
