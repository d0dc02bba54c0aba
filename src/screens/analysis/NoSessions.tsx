import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { EVIDENCE_STYLES } from '../../components/evidence';
import { LevelProgressBars } from '../../components/LevelProgressBars';
import { ListRow } from '../../components/ListRow';
import { HISTORY_FILTERS } from '../../domain/history';
import { useAppStore } from '../../hooks/useAppStore';
import { getRhythmProtocol } from '../../library/requirements';

const EVIDENCE_KINDS = HISTORY_FILTERS.filter((filter) => filter !== 'all');

/** The empty history, with what each kind of evidence will demonstrate. */
export function NoSessions({ onStartTraining }: { onStartTraining: () => void }): ReactElement {
  const { t } = useTranslation();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  return (
    <>
      <EmptyState
        illustration={
          <View style={styles.bars}>
            <LevelProgressBars
              protocol={getRhythmProtocol(goal)}
              score={null}
              goalLevel={goal?.targetLevel ?? 8}
              height={88}
            />
          </View>
        }
        title={t('analysis.empty.all.title')}
        message={t('analysis.empty.all.message')}
        action={{ label: t('analysis.startTraining'), onPress: onStartTraining }}
      />
      <RowCard>
        {EVIDENCE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`analysis.kinds.${kind}.title`)}
            subtitle={t(`analysis.kinds.${kind}.meaning`)}
            {...EVIDENCE_STYLES[kind]}
          />
        ))}
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({ bars: { width: '80%' } });
