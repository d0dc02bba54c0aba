import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="primary" />
      <AppText variant="label" color="primary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.xs },
  message: { flex: 1 },
});
