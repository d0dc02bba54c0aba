import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card, RowCard } from '../../../components/Card';
import { EVIDENCE_STYLES } from '../../../components/evidence';
import { SectionHeading } from '../../../components/Heading';
import { Icon, IconTile } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import type { Practice } from '../../../domain/practice';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStartWorkout } from '../../../hooks/useStartWorkout';
import { joinFacts } from '../../../i18n/joinFacts';
import { describeWorkout } from '../../../i18n/workoutText';
import type { RootNavigation } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';

const MODE_STYLES = {
  steady: EVIDENCE_STYLES.run,
  intervals: { ...EVIDENCE_STYLES.run, icon: 'repeat' },
  beepRhythm: EVIDENCE_STYLES.beepRhythm,
} as const;

export function PracticeList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const practices = useAppStore('userData', (state) => state.practices);
  const openBuilder = (): void => navigation.navigate('PracticeBuilder');
  return (
    <>
      <SectionHeading
        title={t('train.practices.title')}
        action={
          <Button
            label={t('train.practices.new')}
            icon="add"
            variant="plain"
            size="compact"
            onPress={openBuilder}
          />
        }
      />
      {practices.length === 0 && (
        <RowCard>
          <ListRow
            icon="construct"
            title={t('train.practices.emptyTitle')}
            subtitle={t('train.practices.emptyMessage')}
            onPress={openBuilder}
          />
        </RowCard>
      )}
      {practices.map((practice) => (
        <PracticeRow key={practice.id} practice={practice} />
      ))}
    </>
  );
}

function PracticeRow({ practice }: { practice: Practice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const startWorkout = useStartWorkout();
  const { id: practiceId, name, workout, haptic } = practice;
  const { icon, tone } = MODE_STYLES[workout.mode];
  const description = joinFacts([
    describeWorkout(workout, t, useFormatter()),
    workout.mode === 'beepRhythm' && t(`common.exactness.${workout.exactness}`),
  ]);
  return (
    <Card style={styles.card}>
      <Touchable
        label={joinFacts([t('train.practices.edit', { name }), description])}
        onPress={() => navigation.navigate('PracticeBuilder', { practiceId })}
        style={styles.details}
      >
        <IconTile name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="headline">{name}</AppText>
          <AppText color="textSecondary">{description}</AppText>
        </View>
      </Touchable>
      <Touchable
        label={t('train.practices.start', { name })}
        onPress={() => startWorkout({ workout, haptic, practiceId })}
        style={styles.start}
      >
        <Icon name="play-circle" size={40} color="primary" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  start: { alignItems: 'center', justifyContent: 'center' },
});
