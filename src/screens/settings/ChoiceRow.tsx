import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SegmentedControl } from '../../components/SegmentedControl';
import { spacing } from '../../theme/tokens';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  hint?: string;
  children?: ReactNode;
}

/** A row of a `RowCard`: a titled segmented control, with a hint and `children` below it. */
export function ChoiceRow<Value>({
  hint,
  children,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="headline">{controlProps.label}</AppText>
      <SegmentedControl {...controlProps} />
      {hint !== undefined && <AppText color="textSecondary">{hint}</AppText>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingVertical: spacing.md } });
