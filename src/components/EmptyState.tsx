import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

interface EmptyStateProps {
  /** An `IconTile` or a drawing. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xxl, gap: spacing.sm, borderRadius: radius.featured },
  illustration: { alignItems: 'center', marginVertical: spacing.sm },
  action: { marginTop: spacing.sm },
});
