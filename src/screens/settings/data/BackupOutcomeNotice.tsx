import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { MAX_BACKUP_MB, type BackupRefusal } from '../../../domain/backup';
import { useAppStore } from '../../../hooks/useAppStore';
import type { BackupOutcome, BackupTask } from '../../../stores/backupStore';

function describeRefusal(t: TFunction, refusal: BackupRefusal): string {
  const location = 'record' in refusal ? refusal.record : null;
  const record = location
    ? t(`settings.data.refusal.records.${location.list}`, { position: location.index + 1 })
    : '';
  const cause = t(`settings.data.refusal.causes.${refusal.cause}`, {
    record,
    maxSizeMb: MAX_BACKUP_MB,
  });
  return `${cause} ${t('settings.data.refusal.unchanged')}`;
}

function describeOutcome(t: TFunction, outcome: BackupOutcome): { title: string; message: string } {
  if (outcome.status === 'refused') {
    const message = describeRefusal(t, outcome.refusal);
    return { title: t('settings.data.refusal.title'), message };
  }
  if (outcome.status === 'tooLargeToRestore') {
    return {
      title: t('settings.data.export.tooLargeToRestore.title'),
      message: t('settings.data.export.tooLargeToRestore.message', { maxSizeMb: MAX_BACKUP_MB }),
    };
  }
  const key =
    outcome.status === 'done'
      ? (`settings.data.${outcome.task}.done` as const)
      : (`settings.data.${outcome.task}.failed` as const);
  return { title: t(`${key}.title`), message: t(`${key}.message`) };
}

/** Shows the last outcome if it belongs to `task`. */
export function BackupOutcomeNotice({ task }: { task: BackupTask }): ReactElement | null {
  const { t } = useTranslation();
  const outcome = useAppStore('backup', (state) => state.outcome);
  if (outcome?.task !== task) return null;
  const kind = outcome.status === 'done' ? 'success' : 'error';
  return <Notice kind={kind} {...describeOutcome(t, outcome)} />;
}
