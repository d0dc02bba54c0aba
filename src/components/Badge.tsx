import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
