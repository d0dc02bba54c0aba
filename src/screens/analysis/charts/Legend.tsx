import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { DottedLine } from '../../../components/chart/ReferenceLine';
import { Row } from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { Series, type SeriesKind } from './Series';

const SWATCH_SIZE = 14;
const SWATCH_CENTER = SWATCH_SIZE / 2;

interface LegendProps {
  entries: readonly { kind: SeriesKind; label: string }[];
  /** What the chart's reference line means. */
  referenceLabel?: string;
}

export function Legend({ entries, referenceLabel }: LegendProps): ReactElement {
  return (
    <Row aria-hidden style={styles.legend}>
      {entries.map(({ kind, label }) => (
        <LegendEntry key={kind} label={label}>
          <Series kind={kind} points={[{ x: SWATCH_CENTER, y: SWATCH_CENTER }]} />
        </LegendEntry>
      ))}
      {referenceLabel !== undefined && (
        <LegendEntry label={referenceLabel}>
          <DottedLine y={SWATCH_CENTER} xRange={[0, SWATCH_SIZE]} />
        </LegendEntry>
      )}
    </Row>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.entry}>
      <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
        {children}
      </Svg>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, rowGap: spacing.xs },
  entry: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
});
