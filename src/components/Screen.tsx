import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_GUTTER, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { ScreenFooter } from './ScreenFooter';

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list; give that list `pageStyles.content`. */
  isScrollable?: boolean;
}

/** A page that keeps clear of the status bar, header, tab bar, home indicator and keyboard. */
export function Screen({ children, footer, isScrollable = true }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const headerHeight = use(HeaderHeightContext) ?? 0;
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    backgroundColor: useColors().background,
  };
  return (
    <View style={[styles.fill, safeAreaStyle]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={headerHeight}
        style={styles.fill}
      >
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[pageStyles.content, styles.scrollContent]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

export const pageStyles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.md, paddingBottom: spacing.xl },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md },
});
