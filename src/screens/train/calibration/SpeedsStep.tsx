import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { GroupLabel, PageHeading } from '../../../components/Heading';
import { Footnote } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { StepperField } from '../../../components/StepperField';
import { CALIBRATION_POINT_RANGE } from '../../../domain/calibration';
import { parseDecimal } from '../../../domain/decimal';
import { createSpeedsFormSchema } from '../../../domain/guide/calibrationForms';
import {
  SPEED_INCREMENT,
  suggestNextSpeed,
  suggestSpeeds,
} from '../../../domain/guide/suggestedSpeeds';
import { getSpeedRange } from '../../../domain/practiceForm';
import { convertSpeedFromKmh, convertSpeedToKmh } from '../../../domain/units';
import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';
import { getRhythmProtocol } from '../../../library/requirements';
import { CurrentCalibrationCard } from './CurrentCalibrationCard';

interface SpeedsStepProps {
  /** The user's earlier choice, or null for suggestions around the goal. */
  initialSpeedsKmh: number[] | null;
  onChosen: (speedsKmh: number[]) => void;
}

export function SpeedsStep({ initialSpeedsKmh, onChosen }: SpeedsStepProps): ReactElement {
  const { t } = useTranslation();
  const { units, formatInput, formatPace } = useFormatter();
  const goal = useAppStore('userData', (state) => state.activeGoal);
  const calibration = useAppStore('userData', (state) => state.calibration);
  const beginCalibration = useAppStore('calibration', (state) => state.beginCalibration);

  const range = getSpeedRange(units);
  const unit = t(`common.units.${units}.speed`);
  const protocol = getRhythmProtocol(goal);
  const initialSpeeds =
    initialSpeedsKmh?.map((speedKmh) => convertSpeedFromKmh(speedKmh, units)) ??
    suggestSpeeds(protocol, goal?.targetLevel ?? null, units);
  const { control, formState, getValues, handleSubmit } = useForm({
    resolver: zodResolver(createSpeedsFormSchema(units)),
    defaultValues: { speeds: initialSpeeds.map((speed) => ({ text: formatInput(speed) })) },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'speeds' });

  const submitSpeeds = handleSubmit(async (speedsKmh) => {
    onChosen(speedsKmh);
    await beginCalibration(speedsKmh);
  });

  function addSpeed(): void {
    const speeds = getValues('speeds').flatMap(({ text }) => parseDecimal(text) ?? []);
    append({ text: formatInput(suggestNextSpeed(speeds, units)) }, { shouldFocus: false });
  }

  function describeError(message: string | undefined): string {
    if (message === 'duplicate') return t('guide.calibration.speeds.duplicate');
    const limits = { min: formatInput(range.min), max: formatInput(range.max), unit };
    return t('guide.calibration.speeds.outOfRange', limits);
  }

  function formatHint(text: string): string {
    const speed = parseDecimal(text) ?? 0;
    return joinFacts([
      unit,
      speed >= range.min && formatPace(convertSpeedToKmh(speed, units)).text,
    ]);
  }

  return (
    <Screen
      footer={
        <Button
          label={t('guide.calibration.speeds.next')}
          isBusy={formState.isSubmitting}
          onPress={submitSpeeds}
        />
      }
    >
      <PageHeading
        variant="heading"
        title={t('guide.calibration.speeds.heading')}
        subtitle={t('guide.calibration.speeds.introduction')}
      />
      {calibration && <CurrentCalibrationCard calibration={calibration} />}
      <GroupLabel title={t('guide.calibration.speeds.title')} />
      <RowCard>
        {fields.map(({ id }, index) => (
          <Controller
            key={id}
            control={control}
            name={`speeds.${index}.text`}
            render={({ field, fieldState }) => (
              <StepperField
                ref={field.ref}
                label={t('guide.calibration.speeds.label', { number: index + 1 })}
                hint={formatHint(field.value)}
                value={field.value}
                onChangeText={field.onChange}
                range={range}
                step={SPEED_INCREMENT}
                error={fieldState.error && describeError(fieldState.error.message)}
              />
            )}
          />
        ))}
        <Row isSpread>
          {fields.length < CALIBRATION_POINT_RANGE.max && (
            <Button
              label={t('guide.calibration.speeds.add')}
              icon="add"
              variant="plain"
              size="compact"
              onPress={addSpeed}
            />
          )}
          {fields.length > CALIBRATION_POINT_RANGE.min && (
            <Button
              label={t('guide.calibration.speeds.remove')}
              variant="plain"
              size="compact"
              onPress={() => remove(fields.length - 1)}
            />
          )}
        </Row>
      </RowCard>
      <Footnote text={t('guide.calibration.speeds.note')} />
      <Footnote text={t('guide.calibration.speeds.permissions')} />
    </Screen>
  );
}
