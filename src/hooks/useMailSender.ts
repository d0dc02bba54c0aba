import { useState } from 'react';

import { sendMail, type MailContent, type MailOutcome } from '../services/mail';
import { useServices } from './useServices';

interface MailSender {
  sendContent: (content: MailContent) => Promise<void>;
  /** The result of the last attempt. Null once the draft has been edited since. */
  outcome: MailOutcome | null;
  /** True when the draft is in the mail app or the clipboard, so that leaving loses nothing. */
  isHandedOver: boolean;
}

/** `draftText` is all that the user has typed for the mail. */
export function useMailSender(draftText = ''): MailSender {
  const { mail, network } = useServices();
  const [attempt, setAttempt] = useState<{ draftText: string; outcome: MailOutcome } | null>(null);
  const outcome = attempt?.draftText === draftText ? attempt.outcome : null;
  return {
    outcome,
    isHandedOver: outcome === 'composed' || outcome === 'copied',
    async sendContent(content) {
      setAttempt({ draftText, outcome: await sendMail(mail, network, content) });
    },
  };
}
