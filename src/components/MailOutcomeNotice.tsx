import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../hooks/useServices';
import type { MailOutcome } from '../services/mail';
import { Notice } from './Notice';

const NOTICE_KINDS = {
  composed: 'success',
  copied: 'success',
  offline: 'error',
  failed: 'error',
} as const;

export function MailOutcomeNotice({ outcome }: { outcome: MailOutcome }): ReactElement {
  const { t } = useTranslation();
  const { recipient } = useServices().mail;
  return (
    <Notice
      kind={NOTICE_KINDS[outcome]}
      title={t(`common.mail.${outcome}.title`)}
      message={t(`common.mail.${outcome}.message`, { recipient })}
    />
  );
}
