import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { MetricRow } from '../../components/MetricRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { sumCounts } from '../../domain/userRecords';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { useStoredCounts } from '../../hooks/useStoredCounts';
import { BackupOutcomeNotice } from './data/BackupOutcomeNotice';
import { RestoreSheet } from './data/RestoreSheet';
import { TaskCard } from './data/TaskCard';

const COUNTED_RECORDS = ['sessions', 'goals', 'practices'] as const;

export function DataScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const askConfirmation = useConfirm();
  const counts = useStoredCounts();
  const { preview, exportBackup, pickBackup, deleteAllData, dismissResult } = useAppStore(
    'backup',
    (state) => state,
  );
  useScreenTitle(t('settings.data.title'));
  // Leaving the screen clears its messages, and releases a previewed backup from memory.
  useEffect(() => dismissResult, [dismissResult]);
  const isEmpty = counts.status === 'ready' && sumCounts(counts.data) === 0;

  async function confirmAndDeleteAll(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('settings.data.deleteAll.confirmTitle'),
      message: t('settings.data.deleteAll.confirmMessage'),
      confirmLabel: t('settings.data.deleteAll.confirm'),
    });
    if (isConfirmed) await deleteAllData();
  }

  return (
    <Screen>
      <Card title={t('settings.data.stored')}>
        {counts.status === 'ready' ? (
          <MetricRow
            color="primary"
            metrics={COUNTED_RECORDS.map((name) => ({
              value: formatNumber(counts.data[name]),
              label: t(`settings.data.counts.${name}`, { count: counts.data[name] }),
            }))}
          />
        ) : (
          <QueryFallback query={counts} />
        )}
      </Card>
      <TaskCard
        task="export"
        disabledReason={isEmpty ? t('settings.data.export.empty') : undefined}
        onStart={exportBackup}
      />
      <TaskCard task="pick" onStart={pickBackup}>
        {!preview && <BackupOutcomeNotice task="restore" />}
      </TaskCard>
      <TaskCard task="deleteAll" onStart={confirmAndDeleteAll} />
      {preview && <RestoreSheet preview={preview} />}
    </Screen>
  );
}
