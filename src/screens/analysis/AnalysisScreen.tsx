import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { Chip, ChipScroller } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { EVIDENCE_STYLES } from '../../components/evidence';
import { PageHeading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Footnote } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { pageStyles, Screen } from '../../components/Screen';
import { groupSessionsByWeek, HISTORY_FILTERS, type HistoryFilter } from '../../domain/history';
import { useSessionPages } from '../../hooks/useSessionPages';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { SessionRow } from './list/SessionRow';
import { WeekHeading } from './list/WeekHeading';
import { NoSessions } from './NoSessions';
import { Overview } from './Overview';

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

  if (!pages || (pages.filter === 'all' && pages.sessions.length === 0)) {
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
            <FilterHeader
              filter={pages.filter}
              isEmpty={pages.sessions.length === 0}
              onStartTraining={startTraining}
            />
          </View>
        }
      />
    </Screen>
  );
}

interface FilterHeaderProps {
  filter: HistoryFilter;
  isEmpty: boolean;
  onStartTraining: () => void;
}

function FilterHeader({ filter, isEmpty, onStartTraining }: FilterHeaderProps): ReactElement {
  const { t } = useTranslation();
  // The estimate card explains its own empty state.
  if (isEmpty && filter !== 'all' && filter !== 'estimate') {
    const { icon, tone } = EVIDENCE_STYLES[filter];
    return (
      <EmptyState
        illustration={<IconTile name={icon} tone={tone} />}
        title={t(`analysis.empty.${filter}.title`)}
        message={t(`analysis.empty.${filter}.message`)}
        action={{ label: t('analysis.startTraining'), onPress: onStartTraining }}
      />
    );
  }
  if (filter === 'beepRhythm') return <Footnote text={t('analysis.rhythmNote')} />;
  return <Overview filter={filter} />;
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
