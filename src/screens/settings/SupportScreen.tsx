import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { GroupLabel } from '../../components/Heading';
import { ToggleRow } from '../../components/ListRow';
import { MailOutcomeNotice } from '../../components/MailOutcomeNotice';
import { Footnote } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import {
  MAX_SUPPORT_MESSAGE_LENGTH,
  SUPPORT_CATEGORIES,
  supportRequestSchema,
  type SupportRequest,
} from '../../domain/supportRequest';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useMailSender } from '../../hooks/useMailSender';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { MailPreview } from './MailPreview';
import { useSupportMail } from './useSupportMail';

export function SupportScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  useScreenTitle(t('settings.support.title'));
  const { control, handleSubmit, setValue, formState } = useForm<SupportRequest>({
    resolver: zodResolver(supportRequestSchema),
    defaultValues: { category: 'question', message: '', includesAppDetails: true },
  });
  const [category, message, includesAppDetails] = useWatch({
    control,
    name: ['category', 'message', 'includesAppDetails'],
  });
  const content = useSupportMail({ category, message, includesAppDetails });
  const { sendContent, outcome, isHandedOver } = useMailSender(message);
  useDiscardGuard(message.trim() !== '' && !isHandedOver);

  const submitRequest = handleSubmit(async () => {
    Keyboard.dismiss();
    await sendContent(content);
  });

  const messageError = formState.errors.message;
  const errorKey = messageError?.type === 'too_big' ? 'tooLong' : 'required';
  const maxLength = formatNumber(MAX_SUPPORT_MESSAGE_LENGTH);

  const footer = (
    <>
      {outcome && <MailOutcomeNotice outcome={outcome} />}
      <Button
        label={t('common.mail.open')}
        icon="mail-outline"
        isBusy={formState.isSubmitting}
        onPress={() => void submitRequest()}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <Row role="radiogroup" aria-label={t('settings.support.topic')}>
        {SUPPORT_CATEGORIES.map((value) => (
          <Chip
            key={value}
            label={t(`settings.support.categories.${value}.label`)}
            isSelected={value === category}
            onPress={() => setValue('category', value)}
          />
        ))}
      </Row>
      <Card>
        <Controller
          control={control}
          name="message"
          render={({ field }) => (
            <TextField
              ref={field.ref}
              label={t('settings.support.message')}
              hint={t(`settings.support.categories.${category}.hint`)}
              error={messageError && t(`settings.support.errors.${errorKey}`, { maxLength })}
              multiline
              value={field.value}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
            />
          )}
        />
      </Card>
      <RowCard>
        <ToggleRow
          title={t('settings.support.includeDetails')}
          subtitle={t('settings.support.includeDetailsHint')}
          isOn={includesAppDetails}
          onChange={(isOn) => setValue('includesAppDetails', isOn)}
        />
      </RowCard>
      <GroupLabel title={t('settings.support.preview')} />
      <MailPreview content={content} />
      <Footnote text={t('settings.support.privacy')} />
    </Screen>
  );
}
