import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { Series, type SeriesKind } from './Series';

const SWATCH_SIZE = 14;
const SWATCH_POINTS = [{ x: SWATCH_SIZE / 2, y: SWATCH_SIZE / 2 }];

export interface LegendEntry {
  kind: SeriesKind;
  label: string;
}

export function Legend({ entries }: { entries: readonly LegendEntry[] }): ReactElement {
  return (
    <Row aria-hidden style={styles.legend}>
      {entries.map(({ kind, label }) => (
        <View key={kind} style={styles.entry}>
          <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
            <Series kind={kind} points={SWATCH_POINTS} />
          </Svg>
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
});
