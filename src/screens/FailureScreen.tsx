import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CenteredContent } from '../components/CenteredContent';
import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/Icon';
import { MailOutcomeNotice } from '../components/MailOutcomeNotice';
import { Screen } from '../components/Screen';
import { useMailSender } from '../hooks/useMailSender';

interface FailureScreenProps {
  failure: 'storage' | 'newerData' | 'render';
  onRetry: () => void;
}

/** Replaces the navigator when the stored data cannot be opened or a screen fails to render. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { sendContent, outcome } = useMailSender();
  const title = t(`common.failure.${failure}.title`);
  const mailContent = {
    subject: t('common.failure.mailSubject', { title }),
    body: t('common.failure.mailBody'),
  };
  return (
    <Screen
      footer={
        <>
          <Button label={t('common.retry')} onPress={onRetry} />
          <Button
            label={t('common.failure.support')}
            variant="secondary"
            onPress={() => void sendContent(mailContent)}
          />
        </>
      }
    >
      <CenteredContent>
        <EmptyState
          illustration={<IconTile name="alert-circle" tone="primary" />}
          title={title}
          message={t(`common.failure.${failure}.message`)}
        />
        {outcome && <MailOutcomeNotice outcome={outcome} />}
      </CenteredContent>
    </Screen>
  );
}
