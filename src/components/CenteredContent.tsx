import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';

/** Centres its children vertically in the free space of a `Screen`. */
export function CenteredContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
