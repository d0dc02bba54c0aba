import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupLabel, PageHeading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { pageStyles, Screen } from '../../components/Screen';
import { EMPTY_FILTER } from '../../domain/profileSearch';
import { getCountryName } from '../../i18n/profileText';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { FilterChips } from './FilterChips';
import { ProfileRow } from './ProfileRow';
import { SearchField } from './SearchField';
import { UNSPLIT_SEX_CATEGORIES, useProfileSearch } from './useProfileSearch';

export function TargetLibraryScreen({ navigation }: TabScreenProps<'TargetLibrary'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const { countries, sections, resultCount, hiddenCount } = useProfileSearch(filter);
  const isFiltered = Object.values(filter).some(Boolean);

  const openProfile = useCallback(
    (profileId: string) => navigation.navigate('ProfileDetail', { profileId }),
    [navigation],
  );

  function openRequest(): void {
    navigation.navigate('RequestProfile', { query: filter.query, country: filter.country });
  }

  function showHiddenProfiles(): void {
    const sexCategories = [...(filter.sexCategories ?? []), ...UNSPLIT_SEX_CATEGORIES];
    setFilter({ ...filter, sexCategories });
  }

  const header = (
    <View style={styles.stack}>
      <PageHeading title={t('common.tabs.targets')} subtitle={t('targets.subtitle')} />
      <SearchField query={filter.query} onChange={(query) => setFilter({ ...filter, query })} />
      <FilterChips countries={countries} filter={filter} onChange={setFilter} />
      {isFiltered && (
        <Row isSpread style={styles.resultLine}>
          <AppText variant="label" color="textSecondary" aria-live="polite">
            {t('targets.resultCount', { count: resultCount })}
          </AppText>
          <Button
            label={t('targets.clear')}
            variant="plain"
            size="compact"
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        </Row>
      )}
      {hiddenCount > 0 && (
        <Notice
          kind="info"
          title={t('targets.hiddenForEveryone', { count: hiddenCount })}
          action={{ label: t('targets.showHidden'), onPress: showHiddenProfiles }}
        />
      )}
    </View>
  );

  const footer = (
    <View style={[styles.stack, styles.footer]}>
      {resultCount === 0 ? (
        <EmptyState
          illustration={<IconTile name="search" tone="neutral" />}
          title={t('targets.empty.title')}
          message={t('targets.empty.message')}
          action={{ label: t('targets.request'), onPress: openRequest }}
        />
      ) : (
        <>
          <AppText color="textSecondary" align="center">
            {t('targets.notListed')}
          </AppText>
          <Button label={t('targets.requestAnother')} variant="secondary" onPress={openRequest} />
        </>
      )}
      <Button
        label={t('targets.personalGoal')}
        variant="plain"
        onPress={() => navigation.navigate('GoalEditor')}
      />
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <SectionList
        sections={sections}
        renderItem={({ item }) => <ProfileRow profile={item} onPress={openProfile} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <GroupLabel title={getCountryName(section.country, t)} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        stickySectionHeadersEnabled={false}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  resultLine: { marginVertical: -spacing.sm },
  sectionHeader: { paddingVertical: spacing.sm },
  footer: { marginTop: spacing.md },
});
