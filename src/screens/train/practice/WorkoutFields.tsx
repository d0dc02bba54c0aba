import type { ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowCard } from '../../../components/Card';
import { StepperField } from '../../../components/StepperField';
import {
  getSpeedRange,
  parseSpeedKmh,
  type PracticeFormContext,
  type PracticeFormInput,
  type PracticeFormOutput,
} from '../../../domain/practiceForm';
import { findStageForSpeed, getStage } from '../../../domain/protocol';
import { convertSpeedFromKmh } from '../../../domain/units';
import { PHASE_RANGE_S, REPEAT_RANGE } from '../../../domain/workout';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinFacts } from '../../../i18n/joinFacts';

const INTEGER_FIELDS = [
  { name: 'workS', labelKey: 'work', errorKey: 'duration', range: PHASE_RANGE_S, step: 10 },
  { name: 'recoveryS', labelKey: 'recovery', errorKey: 'duration', range: PHASE_RANGE_S, step: 10 },
  { name: 'repeats', labelKey: 'repeats', errorKey: 'repeats', range: REPEAT_RANGE, step: 1 },
] as const;

interface WorkoutFieldsProps {
  control: Control<PracticeFormInput, unknown, PracticeFormOutput>;
  context: PracticeFormContext;
  mode: PracticeFormInput['mode'];
}

export function WorkoutFields(props: WorkoutFieldsProps): ReactElement {
  const { t } = useTranslation();
  const fields = INTEGER_FIELDS.filter(({ name }) => name === 'workS' || props.mode !== 'steady');
  return (
    <RowCard>
      <SpeedField {...props} />
      {fields.map(({ name, labelKey, errorKey, range, step }) => (
        <Controller
          key={name}
          control={props.control}
          name={name}
          render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
            <StepperField
              ref={ref}
              label={t(`practice.${labelKey}`)}
              hint={name === 'repeats' ? undefined : t('practice.seconds')}
              value={value}
              onChangeText={onChange}
              range={range}
              step={step}
              error={error && t(`practice.errors.${errorKey}`, range)}
            />
          )}
        />
      ))}
    </RowCard>
  );
}

function SpeedField({ control, context, mode }: WorkoutFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput, formatPace, units } = useFormatter();
  const range = getSpeedRange(units);
  const unit = t(`common.units.${units}.speed`);

  function describeSpeed(text: string): string {
    const speedKmh = parseSpeedKmh(text, context);
    if (speedKmh === null) return unit;
    const stage = mode === 'beepRhythm' ? findStageForSpeed(context.protocol, speedKmh) : null;
    const equivalent = stage
      ? t('common.level', { level: stage.level })
      : formatPace(speedKmh).text;
    return joinFacts([unit, equivalent]);
  }

  function describeError(message: string | undefined): string {
    if (message === 'speedBelowLevelOne') {
      const min = formatInput(convertSpeedFromKmh(getStage(context.protocol, 1).speedKmh, units));
      return t('practice.errors.speedBelowLevelOne', { min, unit });
    }
    const limits = { min: formatInput(range.min), max: formatInput(range.max) };
    return t('practice.errors.speed', { ...limits, unit });
  }

  return (
    <Controller
      control={control}
      name="speed"
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <StepperField
          ref={ref}
          label={t('practice.speed')}
          hint={describeSpeed(value)}
          value={value}
          onChangeText={onChange}
          range={range}
          step={units === 'metric' ? 0.5 : 0.25}
          error={error && describeError(error.message)}
        />
      )}
    />
  );
}
