import type { DialogService } from '../../src/services/dialog';
import type { MailContent, MailService } from '../../src/services/mail';
import type { Faults } from './faults';

export const DEV_SUPPORT_EMAIL = 'support@turnline.example';

export interface FakeMail extends MailService {
  drafts: MailContent[];
  copiedTexts: string[];
}

/** Shows each draft in a dialog in place of the system composer. Nothing is sent. */
export function createFakeMail(dialog: DialogService, faults: Faults): FakeMail {
  const drafts: MailContent[] = [];
  const copiedTexts: string[] = [];
  return {
    drafts,
    copiedTexts,
    recipient: DEV_SUPPORT_EMAIL,
    isAvailable: async () => !faults.has('noMailApp'),
    async compose(content) {
      drafts.push(content);
      dialog.alert({
        title: content.subject,
        message: `To: ${DEV_SUPPORT_EMAIL}\n\n${content.body}`,
        closeLabel: 'Close composer',
      });
    },
    copyText: async (text) => copiedTexts.push(text),
  };
}
