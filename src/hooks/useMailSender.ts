import { useState } from 'react';

import { sendMail, type MailContent, type MailOutcome } from '../services/mail';
import { useServices } from './useServices';

interface MailSender {
  send: (content: MailContent) => Promise<void>;
  /** The result of the last attempt, for `MailOutcomeNotice`. */
  outcome: MailOutcome | null;
}

export function useMailSender(): MailSender {
  const { mail, network } = useServices();
  const [outcome, setOutcome] = useState<MailOutcome | null>(null);
  return { outcome, send: async (content) => setOutcome(await sendMail(mail, network, content)) };
}
