import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { SupportRequest } from '../../domain/supportRequest';
import { useFormatter } from '../../hooks/useFormatter';
import { joinFacts } from '../../i18n/joinFacts';
import { LIBRARY_VERSION } from '../../library/library';
import type { MailContent } from '../../services/mail';
import { APP_VERSION } from './appVersion';

/** Returns the mail for `request`. The preview and the composer both show this value. */
export function useSupportMail(request: SupportRequest): MailContent {
  const { t } = useTranslation();
  const { localeTag, units } = useFormatter();
  const appDetails = joinFacts([
    t('settings.support.details', { appVersion: APP_VERSION, libraryVersion: LIBRARY_VERSION }),
    `${Platform.OS} ${Platform.Version}`,
    localeTag,
    t(`settings.units.${units}`),
  ]);
  const category = t(`settings.support.categories.${request.category}.label`);
  const paragraphs = [request.message.trim(), request.includesAppDetails && appDetails];
  return {
    subject: t('settings.support.subject', { category }),
    body: paragraphs.filter(Boolean).join('\n\n'),
  };
}
