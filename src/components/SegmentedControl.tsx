import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; isDisabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: colors.primary },
              option.isDisabled && styles.disabled,
            ]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'textInverse' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radius.card },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
  },
  disabled: { opacity: 0.5 },
});
