import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Protocol, Stage } from '../domain/protocol';
import type { Score } from '../domain/score';
import { useColors } from '../theme/useColors';

const MIN_BAR_COUNT = 10;
const FLAG_SIZE = 14;
const FIRST_BAR_RATIO = 0.22;

interface LevelProgressBarsProps {
  protocol: Protocol;
  /** Bars are filled up to this score. */
  score: Score | null;
  /** The level that carries the flag. */
  goalLevel: number | null;
  height?: number;
  fillColor?: string;
  trackColor?: string;
}

function getFilledRatio({ level, shuttles }: Stage, score: Score | null): number {
  if (!score || level > score.level) return 0;
  return level < score.level ? 1 : score.shuttle / shuttles;
}

/** One rising bar per level. Decorative: the text beside it states the score and the goal. */
export const LevelProgressBars = memo(function LevelProgressBars({
  protocol,
  score,
  goalLevel,
  height = 72,
  fillColor,
  trackColor,
}: LevelProgressBarsProps): ReactElement {
  const colors = useColors();
  const fill = fillColor ?? colors.primary;
  const barCount = Math.max(MIN_BAR_COUNT, (goalLevel ?? 0) + 2, (score?.level ?? 0) + 1);
  const stages = protocol.stages.slice(0, barCount);
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {stages.map((stage, index) => {
        const heightRatio = FIRST_BAR_RATIO + ((1 - FIRST_BAR_RATIO) * index) / (stages.length - 1);
        const barHeight = (height - FLAG_SIZE) * heightRatio;
        return (
          <View key={stage.level} style={styles.column}>
            {stage.level === goalLevel && <Ionicons name="flag" size={FLAG_SIZE} color={fill} />}
            <View
              style={[
                styles.bar,
                { height: barHeight, backgroundColor: trackColor ?? colors.inset },
              ]}
            >
              <View
                style={{ height: barHeight * getFilledRatio(stage, score), backgroundColor: fill }}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { alignSelf: 'stretch', justifyContent: 'flex-end', borderRadius: 5, overflow: 'hidden' },
});
