import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/tokens';

interface CardLinkProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Set on a link that shows or hides content. */
  isExpanded?: boolean;
}

/** A quiet action below a divider in a `Card`. Its touch target takes up the card's gaps. */
export function CardLink({ label, icon, onPress, isExpanded }: CardLinkProps): ReactElement {
  return (
    <Touchable label={label} aria-expanded={isExpanded} onPress={onPress} style={styles.link}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      <Icon name={icon} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
