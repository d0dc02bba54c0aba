import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CenteredContent } from '../../components/CenteredContent';
import { PageHeading } from '../../components/Heading';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import type { Checkpoint } from '../../domain/checkpoint';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirm } from '../../hooks/useConfirm';
import { reportError } from '../../services/reportError';
import { UnsavedSessionCard } from './UnsavedSessionCard';

/** Offers to resume, save or discard a session that a kill or an audio stall interrupted. */
export function RecoveryPrompt({ checkpoint }: { checkpoint: Checkpoint }): ReactElement {
  const { t } = useTranslation();
  const askConfirmation = useConfirm();
  const { session, track } = checkpoint;
  const isTest = session.kind === 'formalTest';
  const storeName = session.kind === 'run' ? 'run' : 'beep';
  const recoverSession = useAppStore(storeName, (state) => state.recoverSession);
  const saveSession = useAppStore('recording', (state) => state.saveSession);
  const abandonSession = useAppStore('recording', (state) => state.abandonSession);
  const [resumeStatus, setResumeStatus] = useState<'idle' | 'resuming' | 'failed'>('idle');
  const isResuming = resumeStatus === 'resuming';

  function resumeSession(): void {
    setResumeStatus('resuming');
    recoverSession(checkpoint).catch((error: unknown) => {
      reportError(`Resuming session ${session.id} failed`, error);
      setResumeStatus('failed');
    });
  }

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('common.sessionEnd.discardTitle'),
      message: t('common.sessionEnd.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
    });
    if (isConfirmed) await abandonSession(session.id, 'idle');
  }

  const footer = (
    <>
      <Button
        label={t(isTest ? 'common.sessionEnd.resumeAsPractice' : 'common.sessionEnd.resume')}
        variant={isTest ? 'secondary' : 'primary'}
        isBusy={isResuming}
        onPress={resumeSession}
      />
      <Button
        label={t('common.sessionEnd.savePartial')}
        variant={isTest ? 'primary' : 'secondary'}
        isDisabled={isResuming}
        onPress={() => void saveSession({ session: { ...session, interrupted: true }, track })}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <CenteredContent>
        <PageHeading
          variant="heading"
          title={t(`common.sessionEnd.title.${session.kind}`)}
          subtitle={t(isTest ? 'common.sessionEnd.testMessage' : 'common.sessionEnd.message')}
        />
        <UnsavedSessionCard session={session} />
        {resumeStatus === 'failed' && (
          <Notice
            kind="error"
            title={t('common.sessionEnd.resumeFailedTitle')}
            message={t('common.sessionEnd.resumeFailedMessage')}
          />
        )}
        <Button
          label={t('common.sessionEnd.discard')}
          variant="plain"
          isDisabled={isResuming}
          onPress={() => void confirmAndDiscard()}
        />
      </CenteredContent>
    </Screen>
  );
}
