import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { SessionRecord } from '../../domain/session';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { RecoveryPrompt } from './RecoveryPrompt';
import { UnsavedSessionCard } from './UnsavedSessionCard';

/** Every way that a session ends without a summary: interrupted, not saved, or empty. */
export function SessionEndScreen({ navigation }: RootScreenProps<'SessionEnd'>): ReactElement {
  const phase = useAppStore('recording', (state) => state.phase);
  const hasUnsavedSession = ['interrupted', 'saving', 'saveFailed'].includes(phase.status);
  usePreventRemove(hasUnsavedSession, () => undefined);

  useEffect(() => {
    if (phase.status === 'idle') navigation.goBack();
    if (phase.status === 'live') navigation.replace(phase.kind === 'run' ? 'LiveRun' : 'LiveBeep');
    if (phase.status === 'saved') {
      navigation.replace('SessionSummary', { sessionId: phase.record.session.id });
    }
  }, [navigation, phase]);

  switch (phase.status) {
    case 'interrupted':
      return <RecoveryPrompt checkpoint={phase.checkpoint} />;
    case 'saving':
    case 'saveFailed':
      return <SaveRetry record={phase.record} isSaving={phase.status === 'saving'} />;
    case 'empty':
      return <NothingSaved onClose={() => navigation.goBack()} />;
    case 'idle':
    case 'live':
    case 'saved':
      return <Screen>{null}</Screen>;
  }
}

function SaveRetry({
  record,
  isSaving,
}: {
  record: SessionRecord;
  isSaving: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const saveSession = useAppStore('recording', (state) => state.saveSession);
  const label = t(isSaving ? 'common.sessionEnd.saving' : 'common.retry');
  return (
    <Screen
      footer={<Button label={label} isBusy={isSaving} onPress={() => void saveSession(record)} />}
    >
      <CenteredContent>
        <UnsavedSessionCard session={record.session} />
        {!isSaving && (
          <Notice
            kind="error"
            title={t('common.sessionEnd.saveFailedTitle')}
            message={t('common.sessionEnd.saveFailedMessage')}
          />
        )}
      </CenteredContent>
    </Screen>
  );
}

function NothingSaved({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.done')} onPress={onClose} />}>
      <CenteredContent>
        <EmptyState
          illustration={<IconTile name="stopwatch-outline" tone="neutral" />}
          title={t('common.sessionEnd.emptyTitle')}
          message={t('common.sessionEnd.emptyMessage')}
        />
      </CenteredContent>
    </Screen>
  );
}
