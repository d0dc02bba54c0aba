import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../components/Card';
import { HapticCheck } from '../../components/guide/HapticCheck';
import { GroupLabel, PageHeading } from '../../components/Heading';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LANGUAGES, type Language } from '../../domain/settings';
import { unitSystemSchema } from '../../domain/units';
import { useFormatter } from '../../hooks/useFormatter';
import { useSettings } from '../../hooks/useSettings';
import type { TabScreenProps } from '../../navigation/routes';
import { ChoiceRow } from './ChoiceRow';
import { SoundCard } from './SoundCard';
import { WatchSyncCard } from './WatchSyncCard';

/** Each language has its own name, so that its speakers find it in any other. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };
const HAPTIC_STRENGTHS = ['light', 'medium', 'strong'] as const;
const EXAMPLE_RUN = { distanceM: 5000, speedKmh: 10 };

export function SettingsScreen({ navigation }: TabScreenProps<'SettingsHome'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPace } = useFormatter();
  const { settings, changeSettings } = useSettings();
  return (
    <Screen>
      <PageHeading title={t('common.tabs.settings')} />

      <GroupLabel title={t('settings.groups.general')} />
      <RowCard>
        <ChoiceRow
          label={t('settings.units.title')}
          hint={t('settings.units.hint', {
            distance: formatDistance(EXAMPLE_RUN.distanceM).text,
            pace: formatPace(EXAMPLE_RUN.speedKmh).text,
          })}
          options={unitSystemSchema.options.map((value) => ({
            value,
            label: t(`settings.units.${value}`),
          }))}
          value={settings.units}
          onChange={(units) => changeSettings({ units })}
        />
        <ChoiceRow
          label={t('settings.language.title')}
          options={[
            { value: 'system' as const, label: t('settings.language.system') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings.language}
          onChange={(language) => changeSettings({ language })}
        />
      </RowCard>

      <GroupLabel title={t('settings.groups.sound')} />
      <SoundCard />

      <GroupLabel title={t('settings.groups.haptics')} />
      <RowCard>
        <ChoiceRow
          label={t('settings.haptics.title')}
          options={HAPTIC_STRENGTHS.map((value) => ({
            value,
            label: t(`settings.haptics.${value}`),
          }))}
          value={settings.hapticStrength}
          onChange={(hapticStrength) => changeSettings({ hapticStrength })}
        />
      </RowCard>
      <HapticCheck />

      <WatchSyncCard />

      <GroupLabel title={t('settings.groups.more')} />
      <RowCard>
        <ListRow
          icon="archive"
          title={t('settings.data.title')}
          subtitle={t('settings.links.data')}
          onPress={() => navigation.navigate('Data')}
        />
        <ListRow
          icon="mail"
          title={t('settings.support.title')}
          subtitle={t('settings.links.support')}
          onPress={() => navigation.navigate('Support')}
        />
        <ListRow
          icon="shield-checkmark"
          title={t('settings.about.title')}
          subtitle={t('settings.links.about')}
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
    </Screen>
  );
}
