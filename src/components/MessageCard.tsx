import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile, type IconName } from './Icon';

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleVariant?: 'headline' | 'title';
  message: string;
  children?: ReactNode;
}

/** A card with an icon beside its title, then a message, then `children`. */
export function MessageCard({
  icon,
  tone = 'neutral',
  title,
  titleVariant = 'headline',
  message,
  children,
}: MessageCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <IconTile name={icon} tone={tone} />
        <AppText variant={titleVariant} role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
