import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { EVIDENCE_STYLES } from '../../components/evidence';
import { PageHeading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { QueryFallback } from '../../components/QueryFallback';
import { pageStyles, Screen } from '../../components/Screen';
import { groupSessionsByWeek, HISTORY_FILTERS } from '../../domain/history';
import { useSessionPages } from '../../hooks/useSessionPages';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { SessionRow } from './list/SessionRow';
import { WeekHeading } from './list/WeekHeading';
import { NoSessions } from './NoSessions';

export function AnalysisScreen({ navigation }: TabScreenProps<'AnalysisHome'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { filter, query, selectFilter, loadNextPage } = useSessionPages();
  const pages = query.status === 'ready' ? query.data : null;
  const sections = useMemo(
    () =>
      groupSessionsByWeek(pages?.sessions ?? []).map(({ weekStart, sessions }) => ({
        key: weekStart,
        data: sessions,
      })),
    [pages],
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const startTraining = (): void => navigation.navigate('TrainTab', { screen: 'TrainHome' });
  const heading = <PageHeading title={t('common.tabs.analysis')} />;
  const emptyFilter = pages?.sessions.length === 0 ? pages.filter : null;

  if (!pages || emptyFilter === 'all') {
    return (
      <Screen>
        {heading}
        {pages ? <NoSessions onStartTraining={startTraining} /> : <QueryFallback query={query} />}
      </Screen>
    );
  }

  return (
    <Screen isScrollable={false}>
      <SectionList
        ref={listRef}
        sections={sections}
        contentContainerStyle={pageStyles.content}
        stickySectionHeadersEnabled={false}
        onEndReached={loadNextPage}
        renderSectionHeader={({ section }) => <WeekHeading weekStart={section.key} today={today} />}
        renderItem={({ item }) => <SessionRow session={item} filter={pages.filter} today={today} />}
        ListHeaderComponent={
          <View style={styles.header}>
            {heading}
            <ChipScroller>
              {HISTORY_FILTERS.map((option) => (
                <Chip
                  key={option}
                  label={t(`analysis.filter.${option}`)}
                  isSelected={option === filter}
                  onPress={() => selectFilter(option)}
                />
              ))}
            </ChipScroller>
            {emptyFilter && emptyFilter !== 'estimate' && (
              <EmptyState
                illustration={
                  <IconTile
                    name={EVIDENCE_STYLES[emptyFilter].icon}
                    tone={EVIDENCE_STYLES[emptyFilter].tone}
                  />
                }
                title={t(`analysis.empty.${emptyFilter}.title`)}
                message={t(`analysis.empty.${emptyFilter}.message`)}
                action={{ label: t('analysis.startTraining'), onPress: startTraining }}
              />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
