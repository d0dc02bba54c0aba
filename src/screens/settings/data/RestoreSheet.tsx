import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { Footnote, Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { getCalendarDate } from '../../../domain/calendar';
import { countRecords, sumCounts, type RecordKind } from '../../../domain/userRecords';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import type { RestorePreview } from '../../../stores/backupStore';
import { spacing } from '../../../theme/tokens';
import { BackupOutcomeNotice } from './BackupOutcomeNotice';

const RECORD_KINDS: RecordKind[] = [
  'formalTest',
  'run',
  'beepRhythm',
  'goal',
  'practice',
  'calibration',
];

function CountRow(props: { kind: RecordKind; count: number; newCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasNew = props.newCount > 0;
  const badgeLabel = hasNew
    ? t('settings.data.restore.newCount', { value: formatNumber(props.newCount) })
    : t('settings.data.restore.noneNew');
  return (
    <Row accessible style={styles.row}>
      <AppText variant="metricSmall" style={styles.count}>
        {formatNumber(props.count)}
      </AppText>
      <AppText variant="label" style={styles.kind}>
        {t(`settings.data.restore.kinds.${props.kind}`, { count: props.count })}
      </AppText>
      <Badge label={badgeLabel} tone={hasNew ? 'run' : 'neutral'} />
    </Row>
  );
}

/** Shows what a backup holds and what restoring it changes, and asks whether to go on. */
export function RestoreSheet({ preview }: { preview: RestorePreview }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const isRestoring = useAppStore('backup', (state) => state.activeTask === 'restore');
  const restoreBackup = useAppStore('backup', (state) => state.restoreBackup);
  const dismissResult = useAppStore('backup', (state) => state.dismissResult);
  const { fileName, backup, newCounts, deletedSessionCount } = preview;
  const counts = countRecords(backup.records);
  const presentKinds = RECORD_KINDS.filter((kind) => counts[kind] > 0);
  const hasChanges = sumCounts(newCounts) + deletedSessionCount > 0;

  return (
    <Sheet
      title={t(hasChanges ? 'settings.data.restore.title' : 'settings.data.restore.upToDateTitle')}
      onClose={dismissResult}
    >
      <View>
        <AppText variant="label" numberOfLines={2}>
          {fileName}
        </AppText>
        <AppText color="textSecondary">
          {t('settings.data.restore.exported', {
            date: formatDate(getCalendarDate(backup.exportedAt)),
            time: formatTime(backup.exportedAt),
          })}
        </AppText>
      </View>
      {presentKinds.length > 0 && (
        <RowCard>
          {presentKinds.map((kind) => (
            <CountRow key={kind} kind={kind} count={counts[kind]} newCount={newCounts[kind]} />
          ))}
        </RowCard>
      )}
      {deletedSessionCount > 0 && (
        <Notice
          kind="warning"
          title={t('settings.data.restore.deletions', { count: deletedSessionCount })}
          message={t('settings.data.restore.deletionsMessage')}
        />
      )}
      <Footnote
        text={t(
          hasChanges ? 'settings.data.restore.rules' : 'settings.data.restore.upToDateMessage',
        )}
      />
      <BackupOutcomeNotice task="restore" />
      {hasChanges ? (
        <Button
          label={t('settings.data.restore.action')}
          isBusy={isRestoring}
          onPress={() => void restoreBackup()}
        />
      ) : (
        <Button label={t('common.done')} onPress={dismissResult} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  count: { minWidth: spacing.xxxl },
  kind: { flexGrow: 1 },
});
