import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_GUTTER, radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A chip that opens a list of options is a button; any other chip is one choice of a group. */
  opensOptions?: boolean;
}

export function Chip({ label, isSelected, onPress, opensOptions }: ChipProps): ReactElement {
  const colors = useColors();
  const contentColor = isSelected ? 'textInverse' : 'text';
  const fillStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.card, borderColor: colors.border };
  return (
    <Touchable
      label={label}
      role={opensOptions ? 'button' : 'radio'}
      aria-checked={opensOptions ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, fillStyle]}
    >
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {opensOptions && <Icon name="chevron-down" size={14} color={contentColor} />}
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the page. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -PAGE_GUTTER },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: PAGE_GUTTER },
});
