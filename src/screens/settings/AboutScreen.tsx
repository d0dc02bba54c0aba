import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider, RowCard } from '../../components/Card';
import { GroupLabel, PageHeading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { LevelProgressBars } from '../../components/LevelProgressBars';
import { ListRow } from '../../components/ListRow';
import { MetricRow } from '../../components/MetricRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { DEFAULT_PROTOCOL_ID, getProtocol, LIBRARY_VERSION, PROFILES } from '../../library/library';
import type { TabScreenProps } from '../../navigation/routes';
import { radius, spacing } from '../../theme/tokens';
import { APP_VERSION } from './appVersion';

const PRIVACY_STATEMENTS = [
  { name: 'collection', icon: 'eye-off' },
  { name: 'storage', icon: 'phone-portrait' },
  { name: 'sensors', icon: 'location' },
  { name: 'health', icon: 'heart' },
  { name: 'backups', icon: 'cloud' },
] as const;

/** The bars are the app's emblem here, and show no result. */
const EMBLEM = { score: { level: 7, shuttle: 5 }, goalLevel: 8 };

export function AboutScreen({ navigation }: TabScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  useScreenTitle(t('settings.about.title'));
  return (
    <Screen>
      <Card style={styles.identity}>
        <LevelProgressBars protocol={getProtocol(DEFAULT_PROTOCOL_ID)} {...EMBLEM} />
        <PageHeading variant="heading" title="Turnline" subtitle={t('settings.about.tagline')} />
        <Divider />
        <MetricRow
          metrics={[
            { value: APP_VERSION, label: t('settings.about.appVersion') },
            { value: formatNumber(LIBRARY_VERSION), label: t('settings.about.libraryVersion') },
            { value: formatNumber(PROFILES.length), label: t('settings.about.profileCount') },
          ]}
        />
      </Card>
      <Notice
        kind="warning"
        title={t('settings.about.noGuarantee.title')}
        message={t('settings.about.noGuarantee.message')}
      />

      <GroupLabel title={t('settings.about.privacy')} />
      <RowCard>
        {PRIVACY_STATEMENTS.map(({ name, icon }) => (
          <View key={name} style={styles.statement}>
            <Icon name={icon} size={22} color="run" />
            <View style={styles.statementText}>
              <AppText variant="headline">{t(`settings.about.statements.${name}.title`)}</AppText>
              <AppText color="textSecondary">
                {t(`settings.about.statements.${name}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </RowCard>

      <RowCard>
        <ListRow
          icon="document-text"
          title={t('settings.licences.title')}
          subtitle={t('settings.licences.link')}
          onPress={() => navigation.navigate('Licences')}
        />
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { padding: spacing.xl, borderRadius: radius.featured },
  statement: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  statementText: { flex: 1 },
});
