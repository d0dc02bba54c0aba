import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_GUTTER, spacing } from '../theme/tokens';

/**
 * Consecutive screens have their main action in the same position. A new footer ignores touches
 * for this long, so that a double tap on Start does not also press Cancel.
 */
export const FOOTER_TOUCH_DELAY_MS = 700;

export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timerId = setTimeout(() => setAcceptsTouches(true), FOOTER_TOUCH_DELAY_MS);
    return () => clearTimeout(timerId);
  }, []);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, !acceptsTouches && styles.untouchable]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A footer with a notice can outgrow a small screen at a large text size.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '60%' },
  content: { gap: spacing.sm, paddingHorizontal: PAGE_GUTTER, paddingVertical: spacing.md },
  untouchable: { pointerEvents: 'none' },
});
