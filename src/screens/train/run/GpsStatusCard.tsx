import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { GpsStatus } from '../../../stores/run/gpsMonitor';
import { TONES } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/tokens';
import { useColors } from '../../../theme/useColors';
import { GPS_STYLES } from './gpsStyles';
import { useGpsAction } from './useGpsAction';

/** The GPS status before a run. Before the first permission prompt, it explains the request. */
export function GpsStatusCard({ status }: { status: GpsStatus }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const action = useGpsAction(status);
  const isRequest = status === 'undetermined';
  const { tone, icon } = GPS_STYLES[isRequest ? 'good' : status];
  const { foreground, tint } = TONES[tone];
  const title = t(`run.gps.${status}.title`);
  useAnnouncement(status === 'checking' ? null : title);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[styles.halo, { backgroundColor: colors[tint] }]}>
          <View style={[styles.disc, { backgroundColor: colors[foreground] }]}>
            {status === 'checking' || status === 'searching' ? (
              <ActivityIndicator color={colors.textInverse} aria-hidden />
            ) : (
              <Icon name={icon} color="textInverse" />
            )}
          </View>
        </View>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{t(`run.gps.${status}.message`)}</AppText>
      {action && !isRequest && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.featured, padding: spacing.xl },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  halo: { padding: spacing.sm, borderRadius: radius.pill },
  disc: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
});
