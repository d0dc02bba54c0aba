import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { joinFacts } from '../i18n/joinFacts';
import { TONES } from '../theme/colors';
import { radius, spacing } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KINDS = {
  info: { tone: 'neutral', icon: 'information-circle' },
  warning: { tone: 'estimate', icon: 'alert-circle' },
  error: { tone: 'primary', icon: 'alert-circle' },
  success: { tone: 'run', icon: 'checkmark-circle' },
} as const;

interface NoticeProps {
  kind: keyof typeof KINDS;
  title: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted message. Errors and successes are announced to screen readers when they appear. */
export function Notice({ kind, title, message, icon, action }: NoticeProps): ReactElement {
  const { foreground, tint } = TONES[KINDS[kind].tone];
  useAnnouncement(kind === 'error' || kind === 'success' ? joinFacts([title, message]) : null);
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[tint] }]}>
      <Icon name={icon ?? KINDS[kind].icon} size={22} color={foreground} />
      <View style={styles.text}>
        <AppText variant="headline" color={kind === 'info' ? 'text' : foreground}>
          {title}
        </AppText>
        {message !== undefined && <AppText color={foreground}>{message}</AppText>}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="label" color={foreground} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** A quiet explanation below a card. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  text: { flex: 1 },
  action: { justifyContent: 'center', paddingVertical: spacing.sm, marginBottom: -spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
  footnote: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
