import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, RowCard } from '../../components/Card';
import { GroupLabel } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Footnote, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { spacing } from '../../theme/tokens';

/** On the standard 20 m test. estimate.test.ts checks these levels. */
const EXAMPLE = { speedKmh: 14, level: 12, lowerLevel: 8 };

const STEPS = [
  { key: 'runs', icon: 'walk', tone: 'run' },
  { key: 'level', icon: 'analytics', tone: 'estimate' },
  { key: 'turns', icon: 'swap-horizontal', tone: 'estimate' },
  { key: 'confidence', icon: 'layers', tone: 'estimate' },
] as const;

const LIMITS = ['effort', 'turning', 'gps', 'separate'] as const;

export function EstimateMethodScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  useScreenTitle(t('analysis.method.title'));
  const example = { ...EXAMPLE, pace: formatter.formatPace(EXAMPLE.speedKmh).text };
  return (
    <Screen>
      <Notice
        kind="warning"
        title={t('analysis.method.notice.title')}
        message={t('analysis.method.notice.message')}
      />
      <GroupLabel title={t('analysis.method.stepsTitle')} />
      {STEPS.map(({ key, icon, tone }) => (
        <Card key={key}>
          <View style={styles.stepHeading}>
            <IconTile name={icon} tone={tone} />
            <AppText variant="headline" role="heading" style={styles.stepTitle}>
              {t(`analysis.method.steps.${key}.title`)}
            </AppText>
          </View>
          <AppText color="textSecondary">{t(`analysis.method.steps.${key}.text`, example)}</AppText>
        </Card>
      ))}
      <GroupLabel title={t('analysis.method.limitsTitle')} />
      <RowCard>
        {LIMITS.map((key) => (
          <ListRow
            key={key}
            title={t(`analysis.method.limits.${key}.title`)}
            subtitle={t(`analysis.method.limits.${key}.text`)}
          />
        ))}
      </RowCard>
      <Footnote text={t('analysis.method.source')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepHeading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stepTitle: { flex: 1 },
});
