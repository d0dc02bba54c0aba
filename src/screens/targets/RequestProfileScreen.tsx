import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { MailOutcomeNotice } from '../../components/MailOutcomeNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { testTypeSchema } from '../../domain/profile';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useMailSender } from '../../hooks/useMailSender';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { getRegion } from '../../i18n/locale';
import { getCountryName } from '../../i18n/profileText';
import type { TabScreenProps } from '../../navigation/routes';

const MAX_FIELD_LENGTH = 500;
const REQUIRED_FIELDS = ['organization', 'role', 'country'] as const;

const textSchema = z.string().trim().max(MAX_FIELD_LENGTH);
const requestSchema = z.object({
  organization: textSchema.min(1),
  role: textSchema.min(1),
  country: textSchema.min(1),
  testType: testTypeSchema,
  source: textSchema,
});
type ProfileRequest = z.infer<typeof requestSchema>;

export function RequestProfileScreen({ route }: TabScreenProps<'RequestProfile'>): ReactElement {
  const { t } = useTranslation();
  const deviceRegion = getRegion(useFormatter().localeTag);
  const country = route.params?.country ?? deviceRegion;
  const { control, handleSubmit, formState } = useForm<ProfileRequest>({
    resolver: zodResolver(requestSchema),
    defaultValues: {
      organization: route.params?.query?.trim() ?? '',
      role: '',
      country: country ? getCountryName(country, t) : '',
      testType: 'beep',
      source: '',
    },
  });
  const { sendContent, outcome, isHandedOver } = useMailSender(
    JSON.stringify(useWatch({ control })),
  );
  const tooLongMessage = t('targets.requestForm.errors.tooLong', { max: MAX_FIELD_LENGTH });
  useScreenTitle(t('targets.requestForm.title'));
  useDiscardGuard(formState.isDirty && !isHandedOver);

  const submitRequest = handleSubmit((request) => {
    const lines = [
      ...REQUIRED_FIELDS.map((name) => `${t(`targets.requestForm.${name}`)}: ${request[name]}`),
      `${t('targets.requestForm.testType')}: ${t(`targets.testType.${request.testType}`)}`,
      request.source && `${t('targets.requestForm.sourceLine')}: ${request.source}`,
    ];
    return sendContent({
      subject: t('targets.requestForm.subject', { organization: request.organization }),
      body: lines.filter(Boolean).join('\n'),
    });
  });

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
      <AppText color="textSecondary">{t('targets.requestForm.intro')}</AppText>
      <Card>
        {REQUIRED_FIELDS.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
              <TextField
                ref={ref}
                label={t(`targets.requestForm.${name}`)}
                value={value}
                onChangeText={onChange}
                error={
                  error?.type === 'too_big'
                    ? tooLongMessage
                    : error && t(`targets.requestForm.errors.${name}`)
                }
              />
            )}
          />
        ))}
        <AppText variant="label">{t('targets.requestForm.testType')}</AppText>
        <Controller
          control={control}
          name="testType"
          render={({ field: { value, onChange } }) => (
            <Row role="radiogroup" aria-label={t('targets.requestForm.testType')}>
              {testTypeSchema.options.map((testType) => (
                <Chip
                  key={testType}
                  label={t(`targets.testType.${testType}`)}
                  isSelected={testType === value}
                  onPress={() => onChange(testType)}
                />
              ))}
            </Row>
          )}
        />
        <Controller
          control={control}
          name="source"
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <TextField
              ref={ref}
              label={t('targets.requestForm.source')}
              hint={t('targets.requestForm.sourceHint')}
              value={value}
              onChangeText={onChange}
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              error={error && tooLongMessage}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
