import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Row } from '../../components/Row';
import { useServices } from '../../hooks/useServices';
import type { MailContent } from '../../services/mail';

function HeaderLine({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="label" selectable>
        {value}
      </AppText>
    </Row>
  );
}

export function MailPreview({ content }: { content: MailContent }): ReactElement {
  const { t } = useTranslation();
  const { recipient } = useServices().mail;
  return (
    <Card>
      <HeaderLine label={t('settings.support.recipient')} value={recipient} />
      <HeaderLine label={t('settings.support.subjectLabel')} value={content.subject} />
      <Divider />
      <AppText color={content.body ? 'text' : 'textSecondary'} selectable>
        {content.body || t('settings.support.emptyPreview')}
      </AppText>
    </Card>
  );
}
