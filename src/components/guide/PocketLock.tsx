import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIVE_CONTROL_HEIGHT, PAGE_GUTTER, radius, spacing } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const UNLOCK_HOLD_MS = 1500;

interface PocketLockProps {
  statusText: string;
  description: string;
  onUnlock: () => void;
}

/** Covers the screen and ignores taps and the back button, so that the display can stay on. */
export function PocketLock({ statusText, description, onUnlock }: PocketLockProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [holdProgress] = useState(() => new Animated.Value(0));

  function animateHold(toValue: number, duration: number): void {
    const config = { toValue, duration, easing: Easing.linear, useNativeDriver: true };
    Animated.timing(holdProgress, config).start();
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.xl },
        ]}
      >
        <Icon name="lock-closed" size={44} color="rhythm" />
        <AppText variant="heading" role="heading" align="center">
          {t('guide.lock.title')}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {t('guide.lock.message')}
        </AppText>
        <View accessible style={styles.status}>
          <AppText variant="metric" color="rhythm" align="center">
            {statusText}
          </AppText>
          <AppText color="textSecondary" align="center">
            {description}
          </AppText>
        </View>
        <Touchable
          label={t('guide.lock.unlock')}
          delayLongPress={UNLOCK_HOLD_MS}
          onLongPress={onUnlock}
          onPressIn={() => animateHold(1, UNLOCK_HOLD_MS)}
          onPressOut={() => animateHold(0, 150)}
          // A screen reader's double tap is deliberate, so it needs no hold.
          accessibilityActions={[{ name: 'activate', label: t('guide.lock.unlock') }]}
          onAccessibilityTap={onUnlock}
          onAccessibilityAction={onUnlock}
          style={[styles.button, { backgroundColor: colors.inset }]}
        >
          <Animated.View
            style={[
              styles.progress,
              { backgroundColor: colors.rhythm, transform: [{ scaleX: holdProgress }] },
            ]}
          />
          <AppText variant="title" align="center">
            {t('guide.lock.unlock')}
          </AppText>
        </Touchable>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: PAGE_GUTTER,
  },
  status: { marginVertical: spacing.xl },
  button: {
    justifyContent: 'center',
    minHeight: LIVE_CONTROL_HEIGHT,
    paddingHorizontal: spacing.xxxl,
    borderRadius: radius.featured,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: spacing.sm },
});
