import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorRole } from '../theme/colors';
import { LIVE_CONTROL_HEIGHT, radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', content: 'textInverse' },
  secondary: { fill: 'inset', content: 'text' },
  plain: { fill: null, content: 'primary' },
} satisfies Record<string, { fill: ColorRole | null; content: ColorRole }>;
const DISABLED_VARIANT = { fill: 'inset', content: 'textSecondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `live` is the 76-point control of live screens; `compact` fits beside a heading. */
  size?: 'regular' | 'live' | 'compact';
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, content } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText
        variant={size === 'live' ? 'title' : 'headline'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorRole;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'textSecondary',
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.card,
  },
  regular: { minHeight: 54, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  live: {
    minHeight: LIVE_CONTROL_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radius.featured,
  },
  compact: { gap: spacing.xs },
  label: { flexShrink: 1 },
});
