import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { GroupLabel } from '../../components/Heading';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { getCalendarDate } from '../../domain/calendar';
import { getSyncStatus, hasWatchApp, type SyncStatus } from '../../domain/syncStatus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { joinFacts } from '../../i18n/joinFacts';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/tokens';

const STATUS_APPEARANCES: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  unsupported: { icon: 'watch-outline', tone: 'neutral' },
  notPaired: { icon: 'watch-outline', tone: 'neutral' },
  notInstalled: { icon: 'download-outline', tone: 'neutral' },
  waiting: { icon: 'time-outline', tone: 'estimate' },
  synced: { icon: 'watch', tone: 'run' },
  failed: { icon: 'alert-circle', tone: 'primary' },
};

export function WatchSyncCard(): ReactElement {
  const { t } = useTranslation();
  const status = useAppStore('sync', getSyncStatus);
  const canSync = useAppStore('sync', ({ connection }) => hasWatchApp(connection));
  const detail = useStatusDetail(status);
  return (
    <>
      <GroupLabel title={t('sync.title')} />
      <RowCard>
        <ListRow
          title={t(`sync.status.${status}`)}
          subtitle={detail}
          {...STATUS_APPEARANCES[status]}
        />
        {(canSync || status === 'failed') && <SyncNowControl status={status} />}
      </RowCard>
      <RejectedRecordNotices />
    </>
  );
}

function useStatusDetail(status: SyncStatus): string | undefined {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const today = useToday();
  const lastSyncedAt = useAppStore('sync', (state) => state.lastSyncedAt);
  const pendingChangeCount = useAppStore('sync', (state) => state.pendingChangeCount);
  if (status === 'waiting' && pendingChangeCount > 0) {
    return t('sync.pendingChanges', { count: pendingChangeCount });
  }
  if (status !== 'synced') return t(`sync.detail.${status}`);
  if (lastSyncedAt === null) return undefined;
  return joinFacts([formatDay(getCalendarDate(lastSyncedAt), today), formatTime(lastSyncedAt)]);
}

/** The phone cannot wake the watch, so a sync often changes nothing. The result line says why. */
function SyncNowControl({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const syncNow = useAppStore('sync', (state) => state.syncNow);
  const isReachable = useAppStore('sync', ({ connection }) => connection === 'reachable');
  const hasRejectedRecords = useAppStore(
    'sync',
    (state) => state.newerRecordCount + state.invalidRecordCount > 0,
  );
  const [phase, setPhase] = useState<'idle' | 'syncing' | 'finished'>('idle');
  // The tab stays mounted, and a later change of status must not be announced on another screen.
  useFocusEffect(useCallback(() => () => setPhase('idle'), []));

  function getResultText(): string | null {
    if (phase !== 'finished') return null;
    if (status === 'failed') return t('sync.failedAgain');
    if (hasRejectedRecords) return t('sync.partlySynced');
    return t(isReachable ? 'sync.upToDate' : 'sync.unreachable');
  }
  const resultText = getResultText();
  useAnnouncement(resultText);

  async function runSync(): Promise<void> {
    setPhase('syncing');
    await syncNow();
    setPhase('finished');
  }

  return (
    <View style={styles.control}>
      <Button
        label={t('sync.syncNow')}
        icon="sync"
        variant="plain"
        size="compact"
        isBusy={phase === 'syncing'}
        onPress={() => void runSync()}
      />
      {resultText !== null && (
        <AppText color="textSecondary" align="center" style={styles.result}>
          {resultText}
        </AppText>
      )}
    </View>
  );
}

function RejectedRecordNotices(): ReactElement {
  const { t } = useTranslation();
  const newerRecordCount = useAppStore('sync', (state) => state.newerRecordCount);
  const invalidRecordCount = useAppStore('sync', (state) => state.invalidRecordCount);
  return (
    <>
      {newerRecordCount > 0 && (
        <Notice
          kind="warning"
          title={t('sync.newerRecords', { count: newerRecordCount })}
          message={t('sync.newerRecordsDetail')}
        />
      )}
      {invalidRecordCount > 0 && (
        <Notice
          kind="warning"
          title={t('sync.invalidRecords', { count: invalidRecordCount })}
          message={t('sync.invalidRecordsDetail')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { paddingTop: spacing.xs },
  result: { paddingBottom: spacing.md },
});
