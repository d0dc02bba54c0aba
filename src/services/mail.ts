import { setStringAsync } from 'expo-clipboard';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { NetworkService } from './network';
import { reportError } from './reportError';

export interface MailContent {
  subject: string;
  body: string;
}

export interface MailService {
  recipient: string;
  isAvailable(): Promise<boolean>;
  /** Resolves when the composer closes. No platform reports delivery. */
  compose(content: MailContent): Promise<unknown>;
  copyText(text: string): Promise<unknown>;
}

export type MailOutcome = 'composed' | 'copied' | 'offline' | 'failed';

export function createMailService(recipient: string): MailService {
  return {
    recipient,
    isAvailable: isAvailableAsync,
    compose: (content) => composeAsync({ recipients: [recipient], ...content }),
    copyText: setStringAsync,
  };
}

/** Opens the mail composer, or copies the message when the device has no mail app. */
export async function sendMail(
  mail: MailService,
  network: NetworkService,
  content: MailContent,
): Promise<MailOutcome> {
  try {
    if (await network.isOffline()) return 'offline';
    if (await mail.isAvailable()) {
      await mail.compose(content);
      return 'composed';
    }
    await mail.copyText([mail.recipient, content.subject, content.body].join('\n\n'));
    return 'copied';
  } catch (error) {
    reportError('Handing over the mail failed', error);
    return 'failed';
  }
}
