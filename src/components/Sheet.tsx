import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_GUTTER, radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View style={[styles.overlay, { backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.scrim} />
        <View style={[styles.sheet, { backgroundColor: colors.background }]}>
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton label={t('common.close')} icon="close" onPress={onClose} />
          </View>
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  scrim: { flexGrow: 1, minHeight: '12%' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.featured,
    borderTopRightRadius: radius.featured,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_GUTTER,
    paddingRight: spacing.sm,
    paddingTop: spacing.md,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: PAGE_GUTTER, paddingTop: spacing.sm },
});
